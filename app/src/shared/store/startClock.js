import { MINUTE } from '@fole/core';
import { AppState } from 'react-native';
import { settleToday, tick } from './thunks/clock';

/**
 * Moves the store's clock on at each whole minute, of which midnight is one, and on returning to
 * the app, since timers stand still in the background.
 * @returns {() => void} stops the clock
 */
export function startClock(store) {
  let timer;
  function advance() {
    clearTimeout(timer);
    timer = setTimeout(advance, MINUTE - (Date.now() % MINUTE));
    store.dispatch(tick());
  }
  const foreground = AppState.addEventListener('change', (status) => {
    if (status === 'active') advance();
  });
  advance();
  store.dispatch(settleToday());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
