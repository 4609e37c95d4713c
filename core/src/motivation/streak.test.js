import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  at,
  DAILY_PLAN,
  datesFrom,
  LOS_ANGELES,
  metOn,
  noon,
  progressWith,
  savings,
  study,
} from '../../testing/learner.js';
import { EMPTY_PROGRESS, withRecords } from '../progress/records.js';
import { localDate } from '../time.js';
import { purchaseFreeze } from './shop.js';
import { coverMissedDates, learnerStreak, streakTier } from './streak.js';

const studiedAt = (...moments) =>
  moments.reduce((progress, moment) => study(progress, DAILY_PLAN, moment), EMPTY_PROGRESS);
const currentAt = (progress, { now, zone }) =>
  learnerStreak(progress, localDate(now, zone)).current;

const THREE_DAYS = progressWith(metOn(datesFrom('2026-03-01', 3)), savings(500));
const buyFreeze = (progress, date) =>
  withRecords(progress, purchaseFreeze(progress, noon(date)).changes);
const openOn = (progress, date) => withRecords(progress, coverMissedDates(progress, date));
function standing(progress, date) {
  const { current, freezesOwned } = learnerStreak(openOn(progress, date), date);
  return { current, freezesOwned };
}

test('a streak lives through the next date, then shows 0, and 1 at the next met goal', () => {
  assert.equal(learnerStreak(THREE_DAYS, '2026-03-04').current, 3);
  assert.deepEqual(learnerStreak(THREE_DAYS, '2026-03-05'), {
    current: 0,
    longest: 3,
    lastActiveDate: '2026-03-03',
    freezesOwned: 0,
  });
  assert.equal(currentAt(study(THREE_DAYS, DAILY_PLAN, noon('2026-03-05')), noon('2026-03-05')), 1);
});

test('it counts local dates across midnight, the new year and both clock changes', () => {
  for (const times of [
    ['2025-12-31T23:59+01:00', '2026-01-01T00:00+01:00', '2026-01-02T23:59+01:00'],
    ['2026-03-28T23:59+01:00', '2026-03-29T03:00+02:00', '2026-03-30T00:00+02:00'],
    ['2026-10-24T00:00+02:00', '2026-10-25T23:59+01:00', '2026-10-26T00:00+01:00'],
  ]) {
    const moments = times.map((time) => at(time));
    assert.equal(currentAt(studiedAt(...moments), moments[2]), 3);
  }
});

test('a flight from Tirana to Los Angeles neither undoes a date nor counts it twice', () => {
  const tirana = [at('2026-03-04T20:00+01:00'), at('2026-03-05T00:30+01:00')];
  const [backInYesterday, sameDate, nextDate] = ['04T17:00', '05T17:00', '06T17:00'].map((time) =>
    at(`2026-03-${time}-08:00`, LOS_ANGELES),
  );
  assert.equal(currentAt(studiedAt(tirana[1]), backInYesterday), 1);
  assert.equal(currentAt(studiedAt(...tirana, backInYesterday, sameDate), sameDate), 2);
  assert.equal(currentAt(studiedAt(...tirana, nextDate), nextDate), 3);
});

test('a clock set back, or far ahead and back again, undoes nothing', () => {
  assert.equal(learnerStreak(THREE_DAYS, '2026-03-01').current, 3);
  const strayed = study(THREE_DAYS, DAILY_PLAN, noon('2031-01-01'));
  assert.equal(currentAt(study(strayed, DAILY_PLAN, noon('2026-03-04')), noon('2026-03-04')), 4);
  assert.equal(learnerStreak(strayed, '2026-04-01').current, 0);
});

test('a freeze covers one missed date without adding to the count, and at most 2 are held', () => {
  const two = buyFreeze(buyFreeze(THREE_DAYS, '2026-03-03'), '2026-03-03');
  assert.equal(purchaseFreeze(two, noon('2026-03-03')).reason, 'full');
  assert.deepEqual(standing(two, '2026-03-04'), { current: 3, freezesOwned: 2 });
  assert.deepEqual(standing(two, '2026-03-05'), { current: 3, freezesOwned: 1 });
  assert.deepEqual(standing(two, '2026-03-06'), { current: 3, freezesOwned: 0 });
  assert.equal(currentAt(study(two, DAILY_PLAN, noon('2026-03-06')), noon('2026-03-06')), 4);
});

test('freezes are kept when they cannot save the streak, and a late one does not revive it', () => {
  assert.deepEqual(standing(buyFreeze(THREE_DAYS, '2026-03-03'), '2026-03-06'), {
    current: 0,
    freezesOwned: 1,
  });
  assert.deepEqual(standing(buyFreeze(THREE_DAYS, '2026-03-05'), '2026-03-05'), {
    current: 0,
    freezesOwned: 1,
  });
});

test('a freeze comes back when another device had met that date', () => {
  const frozen = openOn(buyFreeze(THREE_DAYS, '2026-03-03'), '2026-03-05');
  assert.deepEqual(standing(withRecords(frozen, metOn(['2026-03-04'])), '2026-03-05'), {
    current: 4,
    freezesOwned: 1,
  });
});

test('day records give the same streak in any order', () => {
  const progress = progressWith(metOn(['2026-03-04', '2026-03-01', '2026-03-02']), {
    'day/2026-03-03': ['frozen'],
    'day/2026-03-02': ['frozen'],
  });
  assert.deepEqual(learnerStreak(progress, '2026-03-04'), {
    current: 3,
    longest: 3,
    lastActiveDate: '2026-03-04',
    freezesOwned: 0,
  });
});

test('the streak screen changes at 1, 7, 30 and 100 days', () => {
  assert.deepEqual(
    [0, 1, 6, 7, 29, 30, 99, 100, 400].map(streakTier),
    [0, 1, 1, 7, 7, 30, 30, 100, 100],
  );
});
