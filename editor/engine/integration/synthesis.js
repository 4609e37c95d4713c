// These tests need eSpeak NG, so only this package's own `npm test` runs them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine } from '../src/index.js';
import { VOICES } from '../src/voices.js';

const engine = await createEngine();

const tracePhonemes = (phonemes) =>
  engine
    .synthesisePhonemes(phonemes, 'teacher')
    .trace.map(({ symbol }) => symbol)
    .filter(Boolean);

test('each of the 29 consonants is synthesised as a distinct phoneme', () => {
  const symbols = [...'pbtdkɡʦʣʧʤcɟfvθðszʃʒhmnɲlɫɾrj'].map(
    (consonant) => tracePhonemes(`${consonant}ˈi.`)[0],
  );
  assert.equal(
    symbols.join(' '),
    'p b t d k ɡ ts dz tʃ dʒ tɕ dʑ f v θ ð s z ʃ ʒ h m n ɲ l ll ɾ r j',
  );
});

test('each of the 7 vowels is synthesised as a distinct phoneme', () => {
  const symbols = [...'aɛəiɔuy'].map((vowel) => tracePhonemes(`${vowel}tˈa.`)[0]);
  assert.equal(symbols.join(''), 'aɛəiɔuy');
});

test('only the marked vowel is stressed', () => {
  assert.equal(tracePhonemes('nə ʃtəpˈi.').join(''), 'nəʃtəpˈi');
});

test('every phrase of a line is synthesised', () => {
  assert.equal(tracePhonemes('pˈɔ, kˈu? tˈi↗? jˈɔ!').join(''), 'pˈɔkˈutˈijˈɔ');
});

test('a voiced stop after a pause has voicing before its release', () => {
  const { samples, sampleRate, trace } = engine.synthesisePhonemes('dˈy.', 'teacher');
  const closure = samples.subarray(0, Math.round((trace[0].startMs / 1000) * sampleRate));
  assert.ok(closure.some((sample) => sample > 0.01));
});

for (const voice of Object.keys(VOICES)) {
  test(`the voice "${voice}" is audible and has headroom`, () => {
    const { samples } = engine.synthesisePhonemes('sˈa ʃˈumə!', voice);
    const peak = Math.max(...samples.map(Math.abs));
    assert.ok(peak > 0.1 && peak < 0.9, `peak amplitude is ${peak}`);
  });
}

test('rejects an undefined voice', () => {
  assert.throws(() => engine.synthesisePhonemes('pˈɔ.', 'unknown'), /"unknown" is not defined/);
});
