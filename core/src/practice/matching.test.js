import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDistinct, createWords, forEachSeed } from '../../testing/practice.js';
import { createMatchingBoard, selectMatchingWords } from './matching.js';

const NEW_WORDS = createWords('new', 10, { isNew: true });

test('too few known words are padded to six with new ones', () => {
  const known = createWords('known', 4);
  assert.deepEqual(selectMatchingWords([...NEW_WORDS, ...known]), [
    ...known,
    ...NEW_WORDS.slice(0, 2),
  ]);
});

test('with enough known words no new one is used', () => {
  const known = createWords('known', 9);
  assert.deepEqual(selectMatchingWords([...NEW_WORDS, ...known]), known);
});

test('consecutive boards share no word when there are ten', () => {
  forEachSeed((random) => {
    const first = createMatchingBoard(NEW_WORDS, null, random);
    const second = createMatchingBoard(NEW_WORDS, first, random);
    assert.equal(countDistinct([...first.wordIds, ...second.wordIds]), 10);
  });
});
