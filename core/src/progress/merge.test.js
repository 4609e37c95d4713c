import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  at,
  datesFrom,
  metOn,
  noon,
  PERFECT_LESSON,
  progressWith,
  savings,
  study,
  TIRANA,
  LOS_ANGELES,
} from '../../testing/learner.js';
import * as core from '../index.js';

const { allRecords, EMPTY_PROGRESS, mergeRecord, withRecords } = core;
const merged = (...sides) => progressWith(...sides.map(allRecords));

// Small ranges make ties common, which is where a merge goes wrong.
const few = fc.nat(2);
const numbers = (names, options) =>
  fc.record(Object.fromEntries(names.map((name) => [name, few])), {
    noNullPrototype: true,
    ...options,
  });
const VALUES = {
  'lesson/a': numbers(['stars', 'attempts', 'at']),
  'place/1': numbers(['mastery', 'at']),
  'card/a': numbers(['ease', 'intervalDays', 'dueAt', 'lapses', 'correctStreak', 'reviewedAt']),
  'earned/a': numbers(['xp', 'leke', 'talks'], { requiredKeys: [] }),
  'freeze/a': numbers(['count', 'leke']),
  'day/a': fc.shuffledSubarray(core.DAY_MARKS),
  'best/matching': few,
  'bought/plis': few,
  'choice/head': fc.record(
    { value: fc.constantFrom(null, 'plis'), at: few, device: fc.constantFrom('a', 'b') },
    { noNullPrototype: true },
  ),
  'from-a-later-release/a': few,
};

for (const [key, value] of Object.entries(VALUES)) {
  test(`order, grouping and repetition never change the merge of ${key}`, () => {
    const merge = (a, b) => mergeRecord(key, a, b);
    const property = fc.property(value, value, value, (a, b, c) => {
      assert.deepEqual(merge(a, b), merge(b, a));
      assert.deepEqual(merge(merge(a, b), c), merge(a, merge(b, c)));
      assert.deepEqual(merge(merge(a, b), b), merge(a, b));
      assert.deepEqual(merge(a, undefined), merge(a, a));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
}

test('three devices that study, buy and sync in any order end equal, with nothing lost or doubled', () => {
  const ACTS = {
    lesson: (progress, n, moment) =>
      core.finishActivity(progress, { kind: 'lesson', lessonId: `l${n % 2}`, mistakes: n }, moment),
    talk: (progress, n, moment) =>
      core.finishActivity(progress, { kind: 'talk', placeId: 1, masteryPct: 20 * n }, moment),
    review: (progress, n, moment) => core.finishActivity(progress, { kind: 'review' }, moment),
    card: (progress, n, { now }) => ({
      changes: core.gradeFlashcard(progress, { wordId: 'w', correct: n > 1 }, now),
    }),
    goal: (progress, n, moment) => ({
      changes: core.choose(progress, 'goal', core.DAILY_GOALS[n], moment),
    }),
    buy: (progress, n) => core.purchase(progress, core.SHOP_ITEMS[n].id),
    freeze: (progress, n, moment) => core.purchaseFreeze(progress, moment),
    sync: (progress, n, moment, devices) => ({ changes: allRecords(devices[n % 3]) }),
  };
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(ACTS)), fc.nat(3), fc.nat(9));

  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), (steps) => {
    const devices = Array(3).fill(progressWith(savings(120)));
    const bought = new Set();
    let [now, xp] = [Date.parse('2026-03-01'), 0];
    for (const [index, act, n, hours] of steps) {
      now += hours * core.HOUR;
      const moment = { now, zone: index ? TIRANA : LOS_ANGELES, deviceId: `d${index}` };
      const outcome = ACTS[act](devices[index], n, moment, devices);
      devices[index] = withRecords(devices[index], outcome.changes);
      xp += outcome.result?.xp ?? 0;
      if (act === 'buy' && outcome.ok) bought.add(core.SHOP_ITEMS[n].id);
    }
    const [a, b, c] = devices;
    const end = merged(a, b, c);
    assert.deepEqual(allRecords(merged(c, merged(b, a), c, a)), allRecords(end));
    assert.equal(core.totalXp(end), xp);
    assert.deepEqual(new Set(core.ownedItemIds(end)), bought);
    for (const [key, value] of Object.entries(allRecords(end))) {
      assert.equal(core.recordFault(key, value, now), null);
    }
    const streak = (progress) => core.learnerStreak(progress, core.localDate(now, TIRANA));
    for (const side of devices.map(streak)) {
      assert.ok(streak(end).current >= side.current && streak(end).longest >= side.longest);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a card takes its latest review and the most lapses, and a new card never resets it', () => {
  const answer = (correct, now) =>
    core.gradeFlashcard(EMPTY_PROGRESS, { wordId: 'w', correct }, now);
  const progress = progressWith(
    answer(true, 200),
    answer(false, 100),
    core.addCards(EMPTY_PROGRESS, ['w'], 300),
  );
  assert.deepEqual(core.cardOf(progress, 'w'), { ...answer(true, 200)['card/w'], lapses: 1 });
});

test('a choice takes the latest change, a tie falls to the device id, and a clock set back still counts', () => {
  const goal = (progress, xp, now, deviceId) =>
    core.choose(progress, 'goal', xp, { now, deviceId });
  const tied = progressWith(
    goal(EMPTY_PROGRESS, 30, 5, 'b'),
    goal(EMPTY_PROGRESS, 10, 5, 'a'),
    goal(EMPTY_PROGRESS, 20, 4, 'c'),
  );
  assert.equal(core.dailyGoal(tied), 30);
  assert.equal(core.dailyGoal(withRecords(tied, goal(tied, 50, 1, 'a'))), 50);
});

test('XP counts on its local date and in the UTC week in which it was earned', () => {
  const progress = study(EMPTY_PROGRESS, [PERFECT_LESSON], at('2026-03-02T00:30+01:00'));
  assert.equal(core.dayRecord(progress, '2026-03-02').xp, 15);
  assert.equal(core.recordOf(progress, 'earned/2026-03-02/2026-02-23/phone').xp, 15);
});

test('a merge does not revive a dead streak', () => {
  const progress = progressWith(metOn(datesFrom('2026-01-01', 40)), metOn(['2026-03-02']));
  const { current, longest } = core.learnerStreak(progress, '2026-03-02');
  assert.deepEqual([current, longest], [1, 40]);
});

test('a change copies only its own bucket, and no change copies nothing', () => {
  const wordIds = datesFrom('2026-01-01', 500);
  const before = study(EMPTY_PROGRESS, [{ ...PERFECT_LESSON, wordIds }], noon('2026-03-02'));
  const after = withRecords(
    before,
    core.gradeFlashcard(before, { wordId: wordIds[0], correct: true }, 1),
  );
  const copied = Object.keys(after.cards).filter(
    (name) => after.cards[name] !== before.cards[name],
  );
  assert.equal(copied.length, 1);
  assert.equal(after.days, before.days);
  assert.equal(withRecords(after, allRecords(before)), after);
});
