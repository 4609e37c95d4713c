import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from '../../testing/learner.js';
import { countDistinct, createWord, forEachSeed } from '../../testing/practice.js';
import { createSoundsRound } from './sounds.js';

function createContrasts(pairCount) {
  const createVoicedWord = (text) => createWord(text, text, { audioFile: `sounds#${text}` });
  const pairs = range(pairCount).map((index) => [`r${index}`, `rr${index}`].map(createVoicedWord));
  return [{ tip: 'Roll it.', pairs }];
}

test('the answer is the word that is played', () => {
  forEachSeed((random) => {
    for (const { audioFile, answer } of createSoundsRound(createContrasts(3), random)) {
      assert.equal(audioFile, `sounds#${answer[0]}`);
    }
  });
});

test('with many pairs a round asks ten different ones', () => {
  forEachSeed((random) => {
    const items = createSoundsRound(createContrasts(30), random);
    assert.equal(countDistinct(items.map((item) => item.pair)), 10);
  });
});

test('with few pairs each is asked twice', () => {
  forEachSeed((random) => assert.equal(createSoundsRound(createContrasts(3), random).length, 6));
});
