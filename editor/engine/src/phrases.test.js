import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toEspeakPhrases } from './phrases.js';

test('only a rising question keeps its question mark', () => {
  const texts = toEspeakPhrases('pˈɔ, kˈu? tˈi↗? jˈɔ!').map(({ text }) => text);
  assert.deepEqual(texts, ["[[p|'O]],", "[[k|'u]].", "[[t|'i]]?", "[[j|'O]]!"]);
});

test('only a phrase that starts with a voiced stop is prevoiced', () => {
  const flags = toEspeakPhrases('dˈy, tˈy, tə dˈy.').map(({ isPrevoiced }) => isPrevoiced);
  assert.deepEqual(flags, [true, false, false]);
});
