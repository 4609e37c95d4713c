import { test } from 'node:test';
import { assertNear } from '../../testing/assertNear.js';
import { concatenateAudio, createTone, getDuration } from '../../testing/audioSignals.js';
import { trimSilence } from './trimSilence.js';

const speech = createTone({ seconds: 0.5 });
const silence = createTone({ seconds: 0.5, amplitude: 0 });
const getTrimmedDuration = (...parts) => getDuration(trimSilence(concatenateAudio(...parts)));

test('removes leading and trailing silence', () => {
  assertNear(getTrimmedDuration(silence, speech, silence), 0.5, 0.04);
});

test('keeps a pause between words', () => {
  assertNear(getTrimmedDuration(silence, speech, silence, speech), 1.5, 0.04);
});

test('removes a click before the speech', () => {
  const click = createTone({ seconds: 0.02, amplitude: 0.9 });
  assertNear(getTrimmedDuration(click, silence, speech), 0.5, 0.04);
});

test('keeps a weak initial fricative in audio that has no silence', () => {
  const fricative = createTone({ seconds: 0.1, amplitude: 0.01 });
  assertNear(getTrimmedDuration(fricative, speech), 0.6, 0.001);
});

test('removes background noise except for a short margin', () => {
  const noise = createTone({ seconds: 2, amplitude: 0.01 });
  assertNear(getTrimmedDuration(noise, speech, noise), 0.75, 0.04);
});
