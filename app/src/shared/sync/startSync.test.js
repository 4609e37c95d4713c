import { DAY, mergeRecord, recordFault } from '@fole/core';
import NetInfo from '@react-native-community/netinfo';
import { createApi } from '../api/api';
import { ApiError, unreachable } from '../api/ApiError';
import { send } from '../api/client';
import {
  createStore,
  entitlementReceived,
  finishLesson,
  selectFullAccess,
  selectHasUnsynced,
  selectLessonStars,
  selectUser,
  signIn,
  signOut,
} from '../store';
import { recordsChanged } from '../store/slices/progress';
import { queueFriendAction, selectQueue } from './friendsSlice';
import { startSync } from './startSync';
import { selectSync, syncRequested } from './syncSlice';

jest.mock('../api/client', () => ({ send: jest.fn() }));
jest.useFakeTimers();

const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
const fail = (kind, error, details) =>
  Promise.reject(new ApiError(kind, { error, message: 'No.', ...details }));
const after = (ms, reply) => new Promise((resolve) => setTimeout(resolve, ms, reply));
const trial = () => ({ status: 'trial', expiresAt: new Date(Date.now() + DAY).toISOString() });

let store, held, server, warn, stop;

async function takeRecords({ records }) {
  const rejected = Object.entries(records)
    .map(([key, value]) => ({ key, reason: recordFault(key, value, Date.now()) }))
    .filter(({ reason }) => reason);
  if (rejected.length > 0) return fail('refused', 'invalid_records', { rejected });
  for (const [key, value] of Object.entries(records))
    held[key] = mergeRecord(key, held[key], value);
  return { records: {}, cursor: 1, more: false };
}

async function startAs(userId) {
  stop?.();
  await store.dispatch(signIn({ user: { id: userId } }));
  stop = startSync({ api: createApi({ store, userId }), store, billing: null, warn });
  await pass();
}

const finish = (lessonId) => store.dispatch(finishLesson({ lessonId, mistakes: 0 }));
const cheer = (name) => store.dispatch(queueFriendAction({ kind: 'bravo', userId: name, name }));

beforeEach(() => {
  [store, held, warn] = [createStore(), {}, jest.fn()];
  server = {
    'PUT /progress': jest.fn(takeRecords),
    'GET /entitlement': jest.fn(async () => ({ status: 'free' })),
    'POST /bravo': jest.fn(async () => ({})),
  };
  send.mockImplementation(({ route, data }) => server[route](data));
  return startAs('ana');
});
afterEach(() => stop());

test('a lesson finished during a sync is kept, and sent next', async () => {
  server['PUT /progress'].mockImplementationOnce((data) => after(5000, takeRecords(data)));
  finish('one');
  await pass();
  finish('two');
  await pass(6000);
  expect(Object.keys(held)).toEqual(expect.arrayContaining(['lesson/one', 'lesson/two']));
  expect(Object.values(held).find(({ xp }) => xp).xp).toBe(30);
  expect(selectHasUnsynced(store.getState())).toBe(false);
});

test('a record that the server refuses does not stop a long history', async () => {
  const stories = Object.fromEntries(Array.from({ length: 1200 }, (_, n) => [`story/s${n}`, true]));
  store.dispatch(recordsChanged({ 'day/2099-01-01': ['met'], ...stories }));
  await pass();
  expect(held).toEqual(stories);
  expect(selectSync(store.getState()).setAside).toEqual([expect.stringContaining('future')]);
});

test('failures back off, and reconnecting retries at once', async () => {
  server['PUT /progress'].mockClear().mockRejectedValue(unreachable());
  finish('one');
  await pass(40_000);
  expect(server['PUT /progress']).toHaveBeenCalledTimes(5);
  expect(selectSync(store.getState()).phase).toBe('failed');

  server['PUT /progress'].mockImplementation(takeRecords);
  const [tell] = NetInfo.addEventListener.mock.lastCall;
  tell({ isConnected: false });
  tell({ isConnected: true });
  await pass(10);
  expect(held['lesson/one'].stars).toBe(3);
});

test('a server that was restored from a backup gets everything again', async () => {
  finish('one');
  await pass(5000);
  held = {};
  server['PUT /progress'].mockImplementationOnce(() => fail('refused', 'unknown_cursor'));
  store.dispatch(syncRequested());
  await pass();
  expect(held['lesson/one'].stars).toBe(3);
});

test('a late reply reaches neither the next account nor a newer entitlement', async () => {
  server['GET /entitlement'].mockImplementationOnce(() => after(3000, { status: 'free' }));
  store.dispatch(syncRequested());
  await pass();
  store.dispatch(entitlementReceived(trial()));
  await pass(5000);
  expect(selectFullAccess(store.getState())).toBe(true);

  const records = { 'lesson/one': { stars: 3, attempts: 1, at: 1 } };
  server['PUT /progress'].mockImplementationOnce(() => after(3000, { records, cursor: 2 }));
  server['GET /entitlement'].mockImplementationOnce(() => after(3000, trial()));
  store.dispatch(syncRequested());
  await pass();
  await startAs('besa');
  await pass(5000);
  expect(selectLessonStars(store.getState(), 'one')).toBe(0);
  expect(selectFullAccess(store.getState())).toBe(false);
});

test('the queue keeps its order, waits as long as it is asked, and says what it drops', async () => {
  server['POST /bravo']
    .mockImplementationOnce(() => fail('busy', 'slow_down', { retryAfterSeconds: 30 }))
    .mockImplementationOnce(() => fail('refused', 'not_a_friend'))
    .mockImplementationOnce(() => fail('refused', 'bravo_already_sent'));
  cheer('Besa');
  cheer('Dren');
  await pass(29_000);
  expect(server['POST /bravo']).toHaveBeenCalledTimes(1);
  await pass(2000);
  expect(server['POST /bravo'].mock.calls.map(([{ toUserId }]) => toUserId)).toEqual([
    'Besa',
    'Besa',
    'Dren',
  ]);
  expect(warn.mock.calls).toEqual([['Your Bravo to Besa was not sent. No.']]);
  expect(selectQueue(store.getState())).toEqual([]);
});

test('after a 401 an action waits for its owner, and for nobody else', async () => {
  server['POST /bravo'].mockImplementationOnce(() => fail('signedOut', 'signed_out'));
  cheer('Dren');
  await pass();
  expect(selectUser(store.getState())).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('signed out'));

  await startAs('besa');
  expect(server['POST /bravo']).toHaveBeenCalledTimes(1);
  store.dispatch(signOut());
  await startAs('ana');
  expect(server['POST /bravo']).toHaveBeenCalledTimes(2);
});
