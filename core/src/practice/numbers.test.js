import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDistinct, forEachSeed } from '../../testing/practice.js';
import { SPOKEN_PARTS } from '../spelling/pieces.js';
import { createNumberPhrase, createNumbersRound, NUMBER_RANGES, parseNumber } from './numbers.js';

const CLIPS = Object.fromEntries(Object.keys(SPOKEN_PARTS).map((part) => [part, part]));

function forEachRound(assertion) {
  for (const rangeName of Object.keys(NUMBER_RANGES)) {
    forEachSeed((random) => assertion(createNumbersRound(rangeName, CLIPS, random)));
  }
}

test('a number parses with any thousands separator or currency suffix', () => {
  const inputs = ['1200', ' 1,200 ', '1.200', '1\u00a0200', '1’200', '１２００', '1200.', '1200L'];
  for (const input of [...inputs, '1 200 lekë', '1200 leke\u0308.', '1200 LEK']) {
    assert.equal(parseNumber(input), 1200, input);
  }
});

test('text that is not an integer parses to null', () => {
  for (const input of ['', 'lekë', '1.5', '12,00', '-3', '1e3', 'dy']) {
    assert.equal(parseNumber(input), null, input);
  }
});

test('a round asks ten different numbers', () => {
  forEachRound((items) => assert.equal(countDistinct(items.map((item) => item.promptText)), 10));
});

test('the clips of an item say exactly its text', () => {
  forEachRound((items) => {
    for (const { audioFile, phrase } of items) assert.equal(audioFile.join(' '), phrase.albanian);
  });
});

test('a multiple-choice item has three distinct options that include the answer', () => {
  forEachRound((items) => {
    for (const { options, answer } of items.filter((item) => item.type === 'pickNumber')) {
      assert.equal(countDistinct(options), 3);
      assert.ok(options.includes(answer[0]));
    }
  });
});

test('a price names its currency in both languages', () => {
  const { albanian, english } = createNumberPhrase(1200, CLIPS, true);
  assert.deepEqual([albanian, english], ['një mijë e dyqind lekë', '1,200 lekë']);
});

test('a number has no audio when one of its clips is missing', () => {
  assert.equal(createNumberPhrase(1200, { ...CLIPS, mijë: null }).audioFile, null);
});
