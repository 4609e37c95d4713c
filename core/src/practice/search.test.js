import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWord } from '../../testing/practice.js';
import { searchWords } from './search.js';

const WORDS = [
  createWord('shtëpiake', 'housewife'),
  createWord('shtëpi', 'house; home', { spellings: ['shtëpi', 'shtëpia', 'shtëpinë'] }),
  createWord('jam', 'I am', { spellings: ['jam', 'është'] }),
  createWord('ha', 'I eat'),
  createWord('çaj', 'tea'),
  createWord('me', 'with'),
  createWord('më', 'more'),
];

const findHeadwords = (query) => searchWords(WORDS, query).map(({ word }) => word.albanian);

test('case, spacing, punctuation and diacritics are ignored', () => {
  for (const query of ['çaj', ' CAJ ', 'c\u0327aj', '“Çaj!”']) {
    assert.deepEqual(findHeadwords(query), ['çaj'], query);
  }
});

test('an inflected form finds its headword and is reported', () => {
  const [{ word, form }] = searchWords(WORDS, 'eshte');
  assert.deepEqual([word.albanian, form], ['jam', 'është']);
});

test('an English query ignores a leading article or "to"', () => {
  assert.deepEqual(['a home', 'to eat'].flatMap(findHeadwords), ['shtëpi', 'ha']);
});

test('a whole word ranks above a prefix', () => {
  for (const query of ['house', 'shtepi']) {
    assert.deepEqual(findHeadwords(query), ['shtëpi', 'shtëpiake'], query);
  }
});

test('the exact spelling ranks above one that differs in diacritics', () => {
  assert.deepEqual(findHeadwords('më'), ['më', 'me']);
});

test('a query of only punctuation finds nothing', () => {
  assert.deepEqual(findHeadwords('.*('), []);
});
