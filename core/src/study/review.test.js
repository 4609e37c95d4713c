import assert from 'node:assert/strict';
import { test } from 'node:test';
import { progressWith, range } from '../../testing/learner.js';
import { EMPTY_PROGRESS, withRecords } from '../progress/records.js';
import { seededRandom } from '../random.js';
import { DAY, MINUTE } from '../time.js';
import {
  addCards,
  cardOf,
  cardStrength,
  dueCount,
  dueWords,
  getNextDueAt,
  gradeCards,
  gradeFlashcard,
  omitCards,
  previewInterval,
  weakestWords,
} from './review.js';

const NOW = Date.parse('2026-03-04T12:00Z');

const flip = (answers, progress = EMPTY_PROGRESS, wordId = 'w') =>
  answers.reduce(
    (current, correct) => withRecords(current, gradeFlashcard(current, { wordId, correct }, NOW)),
    progress,
  );
const cardAfter = (answers) => cardOf(flip(answers), 'w');

test('a right answer multiplies the interval by the ease, then raises the ease', () => {
  const { intervalDays, ease, dueAt } = cardAfter([true, true]);
  assert.deepEqual([intervalDays, ease, dueAt], [2.6, 2.7, NOW + 2.6 * DAY]);
});

test('a miss is due in 10 minutes, lowers the ease and counts a lapse', () => {
  const { ease, dueAt, lapses, correctStreak } = cardAfter([true, false]);
  assert.deepEqual([ease, dueAt, lapses, correctStreak], [2.4, NOW + 10 * MINUTE, 1, 0]);
  assert.equal(cardAfter([false, true]).intervalDays, 1);
});

test('the ease stays from 1.3 to 3, and the interval within 365 days', () => {
  const known = cardAfter(Array(30).fill(true));
  const missed = cardAfter(Array(30).fill(false));
  assert.deepEqual([known.ease, known.intervalDays, missed.ease], [3, 365, 1.3]);
  assert.deepEqual([null, missed, cardAfter([true]), known].map(cardStrength), [0, 1, 2, 4]);
});

test('outside flashcards a right answer grows only a due card, and a miss always counts', () => {
  const progress = flip([true]);
  const grade = (correct, now) =>
    gradeCards(progress, { wordIds: ['w', 'w'], correct }, now)['card/w'];
  assert.equal(grade(true, NOW + MINUTE), undefined);
  assert.equal(grade(true, NOW + DAY).intervalDays, 2.6);
  assert.equal(grade(false, NOW + MINUTE).lapses, 1);
});

test('lessons make cards of their words, and adding a word never resets its card', () => {
  const answer = { wordIds: ['w'], correct: true };
  assert.ok(gradeCards(EMPTY_PROGRESS, { ...answer, inLesson: true }, NOW)['card/w']);
  assert.deepEqual(gradeCards(EMPTY_PROGRESS, answer, NOW), {});
  assert.deepEqual(Object.keys(addCards(flip([true]), ['w', 'new'], NOW)), ['card/new']);
});

test('a review still counts after the clock is set back', () => {
  const progress = flip([true]);
  const missed = gradeFlashcard(progress, { wordId: 'w', correct: false }, NOW - DAY);
  assert.equal(cardOf(withRecords(progress, missed), 'w').dueAt, NOW - DAY + 10 * MINUTE);
});

test('a round takes at most 20 due cards, missed ones first', () => {
  const progress = flip([false], progressWith(addCards(EMPTY_PROGRESS, range(50), NOW - DAY)));
  assert.equal(dueCount(progress, NOW), 50);
  assert.equal(dueCount(progress, NOW + 10 * MINUTE), 51);
  const round = dueWords(progress, NOW + 10 * MINUTE);
  assert.deepEqual([round.length, round[0]], [20, 'w']);
});

test('weakest words keep the worst 5 and draw 10 more from the worst 30', () => {
  const progress = range(40).reduce(
    (current, rank) => flip(Array(40 - rank).fill(false), current, rank),
    EMPTY_PROGRESS,
  );
  const draws = ['a', 'b'].map((seed) =>
    weakestWords(progress, seededRandom(seed))
      .map(Number)
      .sort((a, b) => a - b),
  );
  for (const ranks of draws) {
    assert.equal(new Set(ranks).size, 15);
    assert.deepEqual(ranks.slice(0, 5), range(5));
    assert.ok(ranks[14] < 30);
  }
  assert.notDeepEqual(draws[0], draws[1]);
});

test('the previewed interval equals the one that the answer sets', () => {
  for (const history of [[], [true, true], [true, false]]) {
    for (const correct of [true, false]) {
      const expected = cardAfter([...history, correct]).dueAt - NOW;
      assert.equal(previewInterval(cardAfter(history), correct), expected);
    }
  }
});

test('the next due time is that of the earliest card', () => {
  assert.equal(getNextDueAt(flip([false], flip([true]), 'missed')), NOW + 10 * MINUTE);
});

test('an omitted card is not due', () => {
  const progress = progressWith(addCards(EMPTY_PROGRESS, ['kept', 'omitted'], NOW));
  assert.deepEqual(dueWords(omitCards(progress, ['omitted']), NOW), ['kept']);
});
