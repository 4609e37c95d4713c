import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  answerItem,
  currentItem,
  earnsLightning,
  getRoundScore,
  isRoundOver,
  resumeRound,
  roundMistakes,
  startRound,
} from './round.js';

const roundOf = (length, type = 'listen') =>
  startRound(Array.from({ length }, (_, id) => ({ id, type })));
const after = (round, answers) => answers.reduce((state, right) => answerItem(state, right), round);

test('a mistake returns three items later, or last when fewer are left', () => {
  assert.deepEqual(after(roundOf(7), [true, false]).queue, [2, 3, 4, 1, 5, 6]);
  assert.deepEqual(after(roundOf(3), [false]).queue, [1, 2, 0]);
});

test('in a test a mistake does not return', () => {
  assert.ok(isRoundOver(answerItem(roundOf(1), false, { requeue: false })));
});

test('a typed item missed twice returns as tiles', () => {
  assert.equal(currentItem(after(roundOf(1, 'type'), [false])).type, 'type');
  assert.equal(currentItem(after(roundOf(1, 'type'), [false, false])).type, 'build');
});

test('lightning strikes at 5, 10 and 15 in a row, and a miss starts the count again', () => {
  const strikes = (answers) =>
    answers.flatMap((_, at) =>
      earnsLightning(after(roundOf(20), answers.slice(0, at + 1))) ? [at + 1] : [],
    );
  assert.deepEqual(strikes(Array(20).fill(true)), [5, 10, 15]);
  assert.deepEqual(strikes(Array(12).fill(true).with(4, false)), [10]);
});

test('a round ends exactly when every item has been answered rightly, saved or not', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 16 }),
      fc.array(fc.boolean(), { size: 'medium' }),
      (length, answers) => {
        let round = roundOf(length);
        const solved = [];
        let turn = 0;
        for (; !isRoundOver(round); turn += 1) {
          const right = answers[turn] ?? true;
          if (right) solved.push(currentItem(round).id);
          round = JSON.parse(JSON.stringify(answerItem(round, right)));
        }
        assert.deepEqual(
          solved.toSorted((a, b) => a - b),
          [...Array(length).keys()],
        );
        assert.equal(roundMistakes(round), turn - length);
      },
    ),
    { seed: 36 },
  );
});

test('the score counts only items that were correct at the first attempt', () => {
  assert.equal(getRoundScore(after(roundOf(4), [false, true, true, true, true])), 75);
});

const PAUSED = after(roundOf(4), [true, false]);
const listQueuedIds = ({ queue, items }) => queue.map((index) => items[index].id);
const resumeWithIds = (ids) =>
  resumeRound(
    PAUSED,
    ids.map((id) => ({ id })),
  );

test('a round resumes unchanged when its items are unchanged', () => {
  assert.deepEqual(resumeRound(PAUSED, PAUSED.items), PAUSED);
});

test('a resumed round asks the updated version of an item', () => {
  const items = PAUSED.items.map((item) => ({ ...item, promptText: 'updated' }));
  assert.equal(currentItem(resumeRound(PAUSED, items)).promptText, 'updated');
});

test('a resumed round drops removed items', () => {
  assert.deepEqual(listQueuedIds(resumeWithIds([0, 1, 3])), [3, 1]);
});

test('a resumed round queues added items in lesson order', () => {
  assert.deepEqual(listQueuedIds(resumeWithIds([0, 1, 'added', 2, 3])), [1, 'added', 2, 3]);
});

test('a resumed round keeps each mistake with its item', () => {
  assert.deepEqual(resumeWithIds([1, 2, 3]).misses, [1, 0, 0]);
});

test('a resumed round asks its last item when every pending one was removed', () => {
  assert.deepEqual(listQueuedIds(resumeWithIds([0])), [0]);
});
