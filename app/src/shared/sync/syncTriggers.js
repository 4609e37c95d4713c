import { MINUTE } from '@fole/core';
import { AppState } from 'react-native';
import { subscribeToReconnect } from './connection';

const POLL_INTERVAL_MS = 15 * MINUTE;

/**
 * Calls `listener` on reconnect, on a move to the foreground or background, and at an interval.
 * @returns {() => void} the unsubscribe function
 */
export function subscribeToSyncTriggers(listener) {
  const unsubscribeFromReconnect = subscribeToReconnect(listener);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener();
  });
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => {
    unsubscribeFromReconnect();
    appStateSubscription.remove();
    clearInterval(intervalId);
  };
}
