import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sample, seededRandom, shuffle } from './random.js';

const stream = (seed) => Array.from({ length: 100 }, seededRandom(seed));

test('a seed always gives the same numbers in [0, 1), and another seed others', () => {
  assert.deepEqual(stream('a'), stream('a'));
  assert.notDeepEqual(stream('a'), stream('b'));
  assert.ok(stream('a').every((number) => number >= 0 && number < 1));
});

test('shuffling gives every order about equally often', () => {
  const random = seededRandom('orders');
  const counts = {};
  for (let round = 0; round < 6000; round++) {
    const order = shuffle(['a', 'b', 'c'], random).join('');
    counts[order] = (counts[order] ?? 0) + 1;
  }
  assert.equal(Object.keys(counts).length, 6);
  assert.ok(Object.values(counts).every((count) => count > 880 && count < 1120));
});

test('a sample has no repeats, stops at the size of the list and leaves it alone', () => {
  const list = Object.freeze([1, 2, 3, 4]);
  assert.equal(new Set(sample(list, 3, seededRandom('a'))).size, 3);
  assert.deepEqual(sample(list, 9, seededRandom('a')).sort(), list);
});
