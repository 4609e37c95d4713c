import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNear } from '../../testing/assertNear.js';
import { concatenateAudio, createTone } from '../../testing/audioSignals.js';
import { createClip } from './createClip.js';
import { measureLevels } from './levels.js';
import { decodeClip } from './mp3.js';

test('a clip is at -19 dBFS whatever the input level and sample rate', async () => {
  const input = fc.record({
    amplitude: fc.double({ min: 0.01, max: 0.95, noNaN: true }),
    sampleRate: fc.constantFrom(8000, 16000, 22050, 44100, 48000, 96000, 192000),
  });
  const property = fc.asyncProperty(input, async (options) => {
    const bytes = await createClip(createTone({ seconds: 0.5, ...options }), 'çaj');
    const { speechRms } = measureLevels(await decodeClip(bytes));
    assertNear(20 * Math.log10(speechRms), -19, 1);
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });
});

test('amplifying quiet speech does not clip its peaks', async () => {
  const quiet = createTone({ seconds: 0.3, amplitude: 0.02 });
  const peak = createTone({ seconds: 0.02, amplitude: 0.9 });
  const { samples } = await decodeClip(
    await createClip(concatenateAudio(quiet, peak, quiet), 'çaj'),
  );
  assert.ok(samples.every((sample) => Math.abs(sample) < 0.99));
});
