import { allRecords, MINUTE } from '@fole/core';
import { CATALOGUE, savings } from '@fole/core/testing/learner';
import * as app from './index';
import { recordsChanged } from './slices/progress';

const LESSON = { lessonId: 'l1-1', mistakes: 0, wordIds: ['w1'] };
const MISS = { wordIds: ['w1'], correct: false, inLesson: true };
const ACTIVE = { status: 'active', expiresAt: null, source: 'store' };

let dispatch;
let select;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 12) });
  const store = app.createStore();
  dispatch = store.dispatch;
  select = (selector, argument) => selector(store.getState(), argument);
});
afterEach(() => jest.useRealTimers());

test('onboarding keeps the reason and places the learner', () => {
  expect(select(app.selectIsOnboarded)).toBe(false);
  expect(dispatch(app.finishPlacement({ reason: 'travel', score: 9 }))).toBe(25);
  expect([select(app.selectIsOnboarded), select(app.selectReason)]).toEqual([true, 'travel']);
  expect(select(app.selectPlacementLocked, CATALOGUE)).toBe(true);
});

test('only a lesson spends hearts, and never in relaxed mode', () => {
  expect(dispatch(app.recordAnswer({ ...MISS, inLesson: false })).count).toBe(5);
  dispatch(app.changeSettings({ relaxedMode: true }));
  expect(dispatch(app.recordAnswer(MISS))).toMatchObject({ count: 5, hidden: true });
  dispatch(app.changeSettings({ relaxedMode: false }));
  const empty = [1, 2, 3, 4, 5].map(() => dispatch(app.recordAnswer(MISS)).empty);
  expect(empty).toEqual([false, false, false, false, true]);
  dispatch(app.changeSettings({ relaxedMode: true }));
  expect(select(app.selectHearts).empty).toBe(false);
});

test('access gives 200 hearts, and cards stay reviewable after it ends', async () => {
  await dispatch(app.signIn({ user: { id: 'ana' }, entitlement: ACTIVE }));
  expect(dispatch(app.recordAnswer(MISS))).toMatchObject({ count: 199, max: 200 });
  dispatch(app.entitlementReceived({ ...ACTIVE, status: 'expired' }));
  jest.advanceTimersByTime(10 * MINUTE);
  expect([select(app.selectHearts).max, dispatch(app.drawDueWords())]).toEqual([5, ['w1']]);
});

test('a lesson pays once a round, makes its cards and drops its paused copy', () => {
  dispatch(app.pauseLesson({ lessonId: 'l1-1', session: { position: 11 } }));
  const result = dispatch(app.finishLesson({ ...LESSON, roundId: 'a' }));
  expect(result).toMatchObject({ stars: 3, xp: 15, leke: 3 });
  expect(dispatch(app.finishLesson({ ...LESSON, roundId: 'a' }))).toBe(result);
  expect([select(app.selectTotalXp), select(app.selectCardCount)]).toEqual([15, 1]);
  expect(select(app.selectPausedLesson, 'l1-1')).toBeNull();
  expect(dispatch(app.finishLesson({ ...LESSON, roundId: 'b' })).streak.grew).toBe(true);
});

test('the three lessons last left keep their place', () => {
  const ids = ['a', 'b', 'c', 'a', 'd'];
  for (const lessonId of ids) {
    jest.advanceTimersByTime(1);
    dispatch(app.pauseLesson({ lessonId, session: lessonId }));
  }
  expect(ids.map((id) => select(app.selectPausedLesson, id))).toEqual(['a', null, 'c', 'a', 'd']);
});

test('an answer leaves everything that is not about cards as it was', () => {
  dispatch(app.finishLesson(LESSON));
  const selectors = [
    app.selectCourseProgress,
    app.selectQuests,
    app.selectHearts,
    app.selectWornItemIds,
  ];
  const before = selectors.map((selector) => select(selector));
  jest.advanceTimersByTime(MINUTE);
  dispatch(app.recordAnswer({ ...MISS, correct: true }));
  selectors.forEach((selector, index) => expect(select(selector)).toBe(before[index]));
});

test('an item is bought once, worn and taken off', () => {
  dispatch(recordsChanged(savings(120)));
  expect(dispatch(app.buyItem('flower-crown'))).toEqual({ ok: true });
  expect(dispatch(app.buyItem('flower-crown')).reason).toBe('owned');
  dispatch(app.buyFreeze());
  dispatch(app.equipItem('flower-crown'));
  expect([select(app.selectBalance), select(app.selectStreak).freezesOwned]).toEqual([30, 1]);
  expect(select(app.selectWornItemIds)).toEqual(['flower-crown']);
  dispatch(app.takeOff('head'));
  expect(select(app.selectWornItemIds)).toEqual([]);
});

test('meeting the goal moves the next reminder to tomorrow', () => {
  expect(dispatch(app.upcomingReminders())).toEqual([]);
  dispatch(app.changeSettings({ reminderOn: true }));
  dispatch(app.finishLesson(LESSON));
  const key = select(app.selectReminderKey);
  expect(dispatch(app.upcomingReminders())[0]).toBe(+new Date(2026, 2, 4, 19));
  dispatch(app.setDailyGoal(10));
  expect(select(app.selectReminderKey)).not.toBe(key);
  expect(dispatch(app.upcomingReminders())[0]).toBe(+new Date(2026, 2, 5, 19));
});

test('a progress file adds to what is here once, and a damaged one changes nothing', () => {
  const other = app.createStore();
  other.dispatch(app.finishLesson(LESSON));
  const text = other.dispatch(app.exportProgress());
  dispatch(app.finishReview());

  const before = select(app.selectProgress);
  expect(dispatch(app.importProgress(text.slice(0, -5))).ok).toBe(false);
  expect(select(app.selectProgress)).toBe(before);
  expect(dispatch(app.importProgress(text)).count).toBeGreaterThan(0);
  expect(dispatch(app.importProgress(text))).toEqual({ ok: true, count: 0 });
  expect(select(app.selectGoal)).toEqual({ xp: 20, goal: 20, met: true });
});

describe('sync', () => {
  beforeEach(async () => {
    dispatch(app.finishLesson(LESSON));
    await dispatch(app.signIn({ user: { id: 'ana' } }));
  });

  test('sends in batches, and does not send back what it received', () => {
    const first = dispatch(app.takeSyncBatch(2));
    expect(first).toMatchObject({ ownerId: 'ana', cursor: null, more: true });
    dispatch(app.applySync(first, { records: { 'story/s': true, 'later/kind': 1 }, cursor: 7 }));
    const second = dispatch(app.takeSyncBatch(50));
    expect(second).toMatchObject({ cursor: 7, more: false });
    expect(second.records).not.toHaveProperty('story/s');
    dispatch(app.applySync(second, { records: second.records, cursor: 8 }));
    expect(select(app.selectHasUnsynced)).toBe(false);
    expect(allRecords(select(app.selectProgress))).toEqual({
      ...first.records,
      ...second.records,
      'story/s': true,
      'later/kind': 1,
    });
  });

  test('keeps a lesson that is finished meanwhile', () => {
    dispatch(app.finishReview());
    const batch = dispatch(app.takeSyncBatch());
    dispatch(app.finishLesson({ lessonId: 'l1-2', mistakes: 1 }));
    dispatch(app.applySync(batch, { records: batch.records, cursor: 1 }));
    const { records } = dispatch(app.takeSyncBatch());
    expect(Object.keys(records).filter((key) => key.startsWith('lesson/'))).toEqual([
      'lesson/l1-2',
    ]);
    expect(Object.values(records)).toContainEqual(expect.objectContaining({ xp: 5 + 10 }));
  });

  test('drops a reply that comes after signing out', () => {
    const batch = dispatch(app.takeSyncBatch());
    dispatch(app.signOut());
    dispatch(app.applySync(batch, { records: batch.records, cursor: 1 }));
    dispatch(app.entitlementReceived(ACTIVE));
    expect([select(app.selectTotalXp), select(app.selectFullAccess)]).toEqual([0, false]);
  });
});
