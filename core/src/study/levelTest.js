import { sample } from '../random.js';

export const LEVEL_TEST_LENGTH = 12;
export const LEVEL_TEST_BANDS = ['earlyA1', 'lateA1', 'a2'];
export const LATE_A1_UNIT = 7;

// A band is asked until its score is reached, which proves the units before the next start.
// The test never steps down after a miss, as that would pull every score to the middle.
const STEPS = [
  { below: 5, band: 'earlyA1', unitIndex: 1 },
  { below: 9, band: 'lateA1', unitIndex: LATE_A1_UNIT },
  { below: 11, band: 'a2', unitIndex: 25 },
  { below: Infinity, band: 'a2', unitIndex: 49 },
];

const stepFor = (score) => STEPS.find((step) => score < step.below);

export const unitIndexForScore = (score) => stepFor(score).unitIndex;

/** @param {{ earlyA1: object[], lateA1: object[], a2: object[] }} bank */
export const startLevelTest = (bank, random) => ({
  asked: 0,
  score: 0,
  waiting: Object.fromEntries(
    LEVEL_TEST_BANDS.map((band) => [band, sample(bank[band], LEVEL_TEST_LENGTH, random)]),
  ),
});

/** The item to ask now, or null when the test is over. */
export const levelTestItem = ({ asked, score, waiting }) =>
  asked < LEVEL_TEST_LENGTH ? (waiting[stepFor(score).band][0] ?? null) : null;

/** "I don't know" is an answer that is not correct. */
export function answerLevelTest(test, correct) {
  if (!levelTestItem(test)) return test;
  const { band } = stepFor(test.score);
  return {
    asked: test.asked + 1,
    score: test.score + (correct ? 1 : 0),
    waiting: { ...test.waiting, [band]: test.waiting[band].slice(1) },
  };
}
