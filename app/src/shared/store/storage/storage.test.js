import { allRecords } from '@fole/core';
import { buildTenYearRecords } from '@fole/core/testing/learner';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as app from '../index';
import { recordsChanged } from '../slices/progress';
import { onOtherTabWrite } from './otherTabs';
import { readState } from './read';
import { startSaving } from './startSaving';

jest.mock('./otherTabs');

const lesson = (lessonId) => app.finishLesson({ lessonId, mistakes: 0 });
const signInAs = (id) => app.signIn({ user: { id } });
const saved = () => new Promise((resolve) => setTimeout(resolve));
const written = () => AsyncStorage.multiSet.mock.calls.flatMap(([pairs]) => pairs);
const folders = async () => {
  await saved();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('fole/progress/'));
  return [...new Set(keys.map((key) => key.split('/')[2]))];
};

/** Starts the app on whatever has been saved. */
async function launch() {
  await saved();
  const store = app.createStore(await readState());
  startSaving(store);
  return { ...store, select: (selector, id) => selector(store.getState(), id) };
}

beforeEach(async () => {
  await saved();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('closing the app mid-lesson loses nothing', async () => {
  const before = await launch();
  before.dispatch(app.finishPlacement({ reason: 'roots', score: 5 }));
  before.dispatch(app.recordAnswer({ wordIds: ['w'], correct: false, inLesson: true }));
  before.dispatch(app.pauseLesson({ lessonId: 'a', session: { queue: [3, 4, 2] } }));
  const after = await launch();
  expect({ ...after.getState(), runtime: null }).toEqual({ ...before.getState(), runtime: null });
  expect(after.select(app.selectHearts).count).toBe(4);

  after.dispatch(lesson('a'));
  expect((await launch()).select(app.selectPausedLesson, 'a')).toBeNull();
});

test('state saved in version 1 opens', async () => {
  await AsyncStorage.multiSet([
    ['fole/device/settings', '{"version":1,"value":{"theme":"dark"}}'],
    [
      'fole/progress/guest/course/3',
      '{"version":1,"value":{"records":{"lesson/a":{"stars":2,"attempts":1,"at":1}},"unsynced":{}}}',
    ],
    [
      'fole/progress/guest/cards/90',
      '{"version":1,"value":{"records":{"card/w":{"ease":2.6,"intervalDays":1,"dueAt":2,"lapses":0,"correctStreak":1,"reviewedAt":1}},"unsynced":{}}}',
    ],
  ]);
  const { select } = await launch();
  expect(select(app.selectSettings)).toMatchObject({ theme: 'dark', voiceOn: true });
  expect([select(app.selectLessonStars, 'a'), select(app.selectCard, 'w').ease]).toEqual([2, 2.6]);
});

test('ten years are saved in small values, and an answer then writes just one', async () => {
  const records = buildTenYearRecords('2026-03-04');
  (await launch()).dispatch(recordsChanged(records));
  const { dispatch, select } = await launch();
  expect(Math.max(...written().map(([, text]) => text.length))).toBeLessThan(10_000);
  expect(Object.keys(allRecords(select(app.selectProgress)))).toHaveLength(
    Object.keys(records).length,
  );

  jest.clearAllMocks();
  dispatch(app.answerFlashcard({ wordId: 'w7', correct: true }));
  await saved();
  expect(written()).toHaveLength(1);
});

test('a failed save shows, and is made good by a retry', async () => {
  const { dispatch, select } = await launch();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  dispatch(lesson('a'));
  await saved();
  expect(select(app.selectSaveFailed)).toBe(true);
  dispatch(app.retrySave());
  expect((await launch()).select(app.selectLessonStars, 'a')).toBe(3);
  expect(select(app.selectSaveFailed)).toBe(false);
});

test('a value that could pass 1 MB is not written, and holds nothing else up', async () => {
  const { dispatch, select } = await launch();
  dispatch(app.pauseLesson({ lessonId: 'a', session: 'ë'.repeat(600_000) }));
  dispatch(app.changeSettings({ speed: 1.5 }));
  await saved();
  expect(written().map(([key]) => key)).toEqual(['fole/device/settings']);
  expect(select(app.selectSaveFailed)).toBe(true);
});

test('two tabs that know nothing of each other keep both their work', async () => {
  const [left, right] = [await launch(), await launch()];
  left.dispatch(lesson('a'));
  left.dispatch(app.changeSettings({ theme: 'dark' }));
  await saved();
  right.dispatch(lesson('b'));
  right.dispatch(app.changeSettings({ speed: 1.5 }));
  const { select } = await launch();
  expect([select(app.selectTotalStars), select(app.selectTotalXp)]).toEqual([6, 30]);
  expect(select(app.selectSettings)).toMatchObject({ theme: 'dark', speed: 1.5 });
});

test('a tab follows the other’s progress, settings and sign-in, and writes none of it back', async () => {
  const [left, right] = [await launch(), await launch()];
  const [tellRight] = onOtherTabWrite.mock.lastCall;
  async function relay() {
    await saved();
    const keys = written().map(([key]) => key);
    AsyncStorage.multiSet.mockClear();
    for (const key of keys) await tellRight(key);
    await saved();
    expect(written()).toEqual([]);
  }
  left.dispatch(lesson('a'));
  left.dispatch(app.changeSettings({ theme: 'dark' }));
  await relay();
  expect([right.select(app.selectTotalXp), right.select(app.selectSettings).theme]).toEqual([
    15,
    'dark',
  ]);
  await left.dispatch(signInAs('ana'));
  await relay();
  expect([right.select(app.selectTotalXp), right.select(app.selectUser).id]).toEqual([15, 'ana']);
});

describe('owners', () => {
  let dispatch;
  let select;
  beforeEach(async () => {
    ({ dispatch, select } = await launch());
    dispatch(lesson('a'));
    await saved();
  });

  test('a guest’s progress goes to the first account only, and waits for it unsynced', async () => {
    await dispatch(signInAs('ana'));
    expect(await folders()).toEqual(['user-ana']);
    dispatch(app.signOut());
    expect(select(app.selectTotalXp)).toBe(0);

    const later = await launch();
    await later.dispatch(signInAs('ben'));
    expect(later.dispatch(app.takeSyncBatch()).records).toEqual({});
    later.dispatch(app.signOut());
    later.dispatch(lesson('b'));
    await later.dispatch(signInAs('ana'));
    expect(later.select(app.selectTotalXp)).toBe(30);
    expect(later.dispatch(app.takeSyncBatch()).records).toHaveProperty('lesson/a');
  });

  test('an expired sign-in keeps its progress on show, and from the next account', async () => {
    await dispatch(signInAs('ana'));
    dispatch(app.sessionExpired());
    expect([select(app.selectSessionExpired), select(app.selectTotalXp)]).toEqual([true, 15]);
    await dispatch(signInAs('ben'));
    expect([select(app.selectUser).id, select(app.selectTotalXp)]).toEqual(['ben', 0]);
  });

  test('the guest’s copy stays until the account’s is saved', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
    await dispatch(signInAs('ana'));
    expect((await launch()).select(app.selectTotalXp)).toBe(15);
    expect(await folders()).toEqual(['guest']);
  });

  test('progress kept from a deleted account is a guest’s, all of it to be sent again', async () => {
    await dispatch(signInAs('ana'));
    const batch = dispatch(app.takeSyncBatch());
    dispatch(app.applySync(batch, { records: {}, cursor: 9 }));
    await saved();
    dispatch(app.keepAsGuest());
    expect((await launch()).dispatch(app.takeSyncBatch())).toEqual({ ...batch, ownerId: null });
    expect(await folders()).toEqual([expect.stringMatching(/^guest-/)]);
  });

  test('clearing removes the progress and starts a new device id', async () => {
    const { deviceId } = select((state) => state.runtime);
    dispatch(app.clearProgress());
    expect(await folders()).toEqual([]);
    expect(select((state) => state.runtime.deviceId)).not.toBe(deviceId);
  });
});
