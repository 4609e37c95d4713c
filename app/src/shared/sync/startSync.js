import { MINUTE } from '@fole/core';
import { selectHasUnsynced, selectSessionExpired } from '../store';
import { createJob } from './createJob';
import { exchangeProgress } from './exchangeProgress';
import { selectQueue } from './friendsSlice';
import { refreshEntitlement } from './refreshEntitlement';
import { sendFriendActions } from './sendFriendActions';
import {
  selectSyncRequests,
  syncFailed,
  syncFinished,
  syncRequested,
  syncStarted,
} from './syncSlice';
import { subscribeToSyncTriggers } from './syncTriggers';

const AFTER_ACTIVITY_MS = 500;
// Cards change with every answer, so on their own they wait for the round to end.
const AFTER_ANSWER_MS = MINUTE;

/**
 * Keeps one account's progress, entitlement and Friends queue in step with the server, behind the
 * screens. Each has a job of its own, so that trouble with one never holds up another.
 * @param {{api: Function, store: object, billing: object|null, warn: (message: string) => void}} session
 * @returns {() => void} stops it
 */
export function startSync(session) {
  const { store, warn } = session;
  const setAside = new Map();

  const progress = createJob(async () => {
    store.dispatch(syncStarted());
    await exchangeProgress(session, setAside).catch((error) => {
      if (error.kind !== 'signedOut') store.dispatch(syncFailed(error.message));
      throw error;
    });
    store.dispatch(syncFinished([...setAside.values()]));
  });
  const friends = createJob(() => sendFriendActions(session));
  const jobs = [progress, friends, createJob(() => refreshEntitlement(session))];

  function runAll() {
    setAside.clear();
    for (const job of jobs) job.runNow();
  }

  let seen = store.getState();
  function onChange() {
    const [before, state] = [seen, store.getState()];
    seen = state;
    const changed = (select) => select(before) !== select(state);
    const shelfChanged = (shelf) => changed(({ progress: { unsynced } }) => unsynced[shelf]);

    if (changed(selectSyncRequests)) runAll();
    if (changed(selectQueue)) friends.runWithin(0);
    if (changed(selectSessionExpired)) warn('You were signed out. Sign in again to keep syncing.');
    if (!selectHasUnsynced(state)) return;
    if (['days', 'course', 'profile'].some(shelfChanged)) progress.runWithin(AFTER_ACTIVITY_MS);
    else if (shelfChanged('cards')) progress.runWithin(AFTER_ANSWER_MS);
  }

  const stops = [
    store.subscribe(onChange),
    subscribeToSyncTriggers(() => store.dispatch(syncRequested())),
    ...jobs.map((job) => job.stop),
  ];
  runAll();
  return () => stops.forEach((stop) => stop());
}
