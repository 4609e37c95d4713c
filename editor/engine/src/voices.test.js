import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'yaml';
import { getWordsPerMinute, VOICES } from './voices.js';

test('every character of the course has its own voice', () => {
  const source = readFileSync(new URL('../../../course/characters.yaml', import.meta.url), 'utf8');
  const characterVoices = parse(source).map(({ voice }) => voice);
  assert.deepEqual(characterVoices.toSorted(), Object.keys(VOICES).toSorted());
});

test('a word is spoken more slowly than a long sentence', () => {
  const wordRate = getWordsPerMinute(VOICES.teacher, 'ʧˈaj.');
  const sentenceRate = getWordsPerMinute(VOICES.teacher, 'dɔ tə pˈi ɲə ʧˈaj mɛ tˈy.');
  assert.ok(wordRate < sentenceRate);
});
