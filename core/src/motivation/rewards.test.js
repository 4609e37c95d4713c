import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  at,
  DAILY_PLAN,
  datesFrom,
  LOS_ANGELES,
  noon,
  PERFECT_LESSON,
  progressWith,
  study,
} from '../../testing/learner.js';
import * as core from '../index.js';

const { EMPTY_PROGRESS, finishActivity, withRecords } = core;
const DATE = '2026-03-05';
const FULL_DAY = [...DAILY_PLAN, PERFECT_LESSON, { kind: 'story', storyId: 's' }];

const resultOf = (progress, activity, moment = noon(DATE)) =>
  finishActivity(progress, activity, moment).result;

test('a lesson gives stars by its mistakes, a lek a star, and 10 XP with 5 more when perfect', () => {
  const rewards = [0, 1, 2, 3].map((mistakes) => {
    const { stars, leke, xp } = resultOf(EMPTY_PROGRESS, { ...PERFECT_LESSON, mistakes });
    return `${stars} ${leke} ${xp}`;
  });
  assert.deepEqual(rewards, ['3 3 15', '2 2 10', '2 2 10', '1 1 10']);
});

test('a replay pays again, and stars, mastery and the matching score keep their best', () => {
  const round = (mistakes, masteryPct, matchingScore) => [
    { ...PERFECT_LESSON, mistakes },
    { kind: 'talk', placeId: 1, masteryPct },
    { kind: 'practice', matchingScore },
    { kind: 'story', storyId: 's' },
  ];
  const progress = study(EMPTY_PROGRESS, [...round(0, 80, 14), ...round(5, 20, 9)], noon(DATE));
  assert.equal(core.totalXp(progress), 15 + 10 + 6 * 5);
  assert.deepEqual(core.lessonResult(progress, 'l1-1'), {
    stars: 3,
    attempts: 2,
    at: noon(DATE).now,
  });
  assert.deepEqual(
    [core.placeMastery(progress, 1), core.matchingBest(progress), core.isStoryRead(progress, 's')],
    [80, 14, true],
  );
  const isBest = (matchingScore) => resultOf(progress, { kind: 'practice', matchingScore }).newBest;
  assert.deepEqual([14, 15].map(isBest), [false, true]);
});

test('the daily plan meets the default goal, and pays and grows the streak once', () => {
  const last = resultOf(study(EMPTY_PROGRESS, DAILY_PLAN.slice(0, 2), noon(DATE)), {
    kind: 'review',
  });
  assert.deepEqual([last.leke, last.planLeke], [0, 5]);
  assert.deepEqual(last.goal, { xp: 20, goal: 20, met: true });
  assert.deepEqual(last.streak, { current: 1, grew: true });
  const again = resultOf(study(EMPTY_PROGRESS, DAILY_PLAN, noon(DATE)), { kind: 'review' });
  assert.deepEqual([again.planLeke, again.streak.grew], [0, false]);
});

test('every date has three quests that a new free learner can do, for 10 lekë each', () => {
  const offered = new Set();
  for (const date of datesFrom('2026-03-01', 40)) {
    const progress = study(EMPTY_PROGRESS, FULL_DAY, noon(date));
    assert.equal(core.lekeBalance(progress), 2 + 3 + 5 + 30);
    for (const quest of core.questsOn(progress, date)) offered.add(quest.id);
  }
  assert.equal(offered.size, 9);
});

test('a date pays its plan and quests once, after a flight, a clock change or on two devices', () => {
  for (const [first, second] of [
    [at('2026-03-05T06:00+01:00'), at('2026-03-05T20:00-08:00', LOS_ANGELES)],
    [at('2026-03-29T00:00+01:00'), at('2026-03-29T23:59+02:00')],
    [at('2026-10-25T00:00+02:00'), at('2026-10-25T23:59+01:00')],
    [at('2026-03-05T20:00+01:00'), at('2026-03-05T08:00+01:00')],
  ]) {
    const phone = study(EMPTY_PROGRESS, FULL_DAY, first);
    const laptop = study(EMPTY_PROGRESS, FULL_DAY, { ...second, deviceId: 'laptop' });
    assert.equal(core.lekeBalance(study(phone, FULL_DAY, second)), 45);
    assert.equal(
      core.lekeBalance(progressWith(core.allRecords(phone), core.allRecords(laptop))),
      45,
    );
  }
});

test('quests start again at midnight', () => {
  const evening = study(EMPTY_PROGRESS, FULL_DAY, at('2026-03-04T23:59+01:00'));
  assert.ok(core.questsOn(evening, DATE).every((quest) => quest.count === 0));
  assert.equal(core.lekeBalance(study(evening, FULL_DAY, at('2026-03-05T00:00+01:00'))), 80);
});

test('a lower goal can be met at once, and a higher one never undoes a met date', () => {
  const setGoal = (progress, xp) => {
    const changed = withRecords(progress, core.choose(progress, 'goal', xp, noon(DATE)));
    return withRecords(changed, core.settleDay(changed, DATE));
  };
  const progress = study(EMPTY_PROGRESS, [PERFECT_LESSON], noon(DATE));
  assert.equal(core.goalOn(progress, DATE).met, false);
  assert.deepEqual(core.goalOn(setGoal(setGoal(progress, 10), 50), DATE), {
    xp: 15,
    goal: 50,
    met: true,
  });
});
