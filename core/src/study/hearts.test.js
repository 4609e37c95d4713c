import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, LOS_ANGELES, range } from '../../testing/learner.js';
import { HOUR } from '../time.js';
import { FULL_HEARTS, heartsLeft, refillHearts, spendHeart } from './hearts.js';

const spend = (count, fullAccess, moment, hearts = FULL_HEARTS) =>
  range(count).reduce((current) => spendHeart(current, fullAccess, moment), hearts);

test('a free learner has 5 hearts, never fewer than 0, and regains one every 4 hours', () => {
  const hearts = spend(7, false, at('2026-03-04T08:00Z'));
  const counts = ['04T11:59', '04T12:00', '04T20:00', '09T00:00'].map(
    (time) => heartsLeft(hearts, false, at(`2026-03-${time}Z`)).count,
  );
  assert.deepEqual(counts, [0, 1, 3, 5]);
});

test('a refill and a further mistake keep the time already waited', () => {
  const later = at('2026-03-04T15:00Z');
  const hearts = spend(1, false, later, spend(3, false, at('2026-03-04T08:00Z')));
  assert.deepEqual(heartsLeft(hearts, false, later), {
    count: 2,
    max: 5,
    nextAt: later.now + HOUR,
  });
});

test('the wait is 4 real hours across both clock changes', () => {
  for (const moment of [at('2026-03-29T01:00+01:00'), at('2026-10-25T01:00+02:00')]) {
    assert.equal(heartsLeft(spend(1, false, moment), false, moment).nextAt, moment.now + 4 * HOUR);
  }
});

test('a clock set back takes no heart, and does not lengthen the wait', () => {
  const back = at('2026-02-01T08:00Z');
  const hearts = refillHearts(spend(2, false, at('2026-03-04T08:00Z')), back);
  assert.equal(heartsLeft(hearts, false, back).count, 3);
  assert.equal(heartsLeft(hearts, false, at('2026-02-01T12:00Z')).count, 4);
});

test('a subscriber has 200 at once, reset at local midnight, also after a 23- or 25-hour day', () => {
  for (const [start, midnight] of [
    [at('2026-03-29T00:10+01:00'), at('2026-03-30T00:00+02:00')],
    [at('2026-10-25T00:10+02:00'), at('2026-10-26T00:00+01:00')],
  ]) {
    const hearts = spend(3, true, start, spend(5, false, start));
    assert.deepEqual(heartsLeft(hearts, true, start), {
      count: 197,
      max: 200,
      nextAt: midnight.now,
    });
    assert.equal(heartsLeft(hearts, true, { ...midnight, now: midnight.now - 1000 }).count, 197);
    assert.equal(heartsLeft(hearts, true, midnight).count, 200);
  }
});

test('flying back into yesterday refills at the new zone’s midnight', () => {
  const landed = at('2026-03-04T20:00-08:00', LOS_ANGELES);
  const hearts = refillHearts(spend(3, true, at('2026-03-05T00:30+01:00')), landed);
  assert.equal(heartsLeft(hearts, true, landed).count, 197);
  assert.equal(heartsLeft(hearts, true, at('2026-03-05T00:00-08:00', LOS_ANGELES)).count, 200);
});
