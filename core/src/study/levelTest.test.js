import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from '../../testing/learner.js';
import { seededRandom } from '../random.js';
import { answerLevelTest, levelTestItem, startLevelTest, unitIndexForScore } from './levelTest.js';

const BANDS = ['earlyA1', 'lateA1', 'a2'];
const bank = Object.fromEntries(BANDS.map((band) => [band, range(20).map((id) => ({ band, id }))]));

function sit(knows, seed = 'a') {
  let state = startLevelTest(bank, seededRandom(seed));
  const asked = [];
  for (let item; (item = levelTestItem(state)); asked.push(item)) {
    state = answerLevelTest(state, knows(item, asked.length));
  }
  return { asked, unit: unitIndexForScore(state.score) };
}

test('scores map to units 1, 7, 25 and 49', () => {
  assert.deepEqual(range(13).map(unitIndexForScore), [1, 1, 1, 1, 1, 7, 7, 7, 7, 25, 25, 49, 49]);
});

test('12 different items place a learner just after the bands that they know', () => {
  const sittings = range(4).map((known) => sit((item) => BANDS.indexOf(item.band) < known));
  assert.deepEqual(
    sittings.map(({ unit }) => unit),
    [1, 7, 25, 49],
  );
  assert.ok(sittings.every(({ asked }) => new Set(asked).size === 12));
});

test('a miss never steps down, and a retake asks other items', () => {
  const missesOnce = (item, position) => position !== 6;
  const { asked } = sit(missesOnce);
  assert.equal(asked.map((item) => BANDS.indexOf(item.band)).join(''), '000001111122');
  assert.notDeepEqual(sit(missesOnce, 'b').asked, asked);
});
