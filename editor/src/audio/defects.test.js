import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTone } from '../../testing/audioSignals.js';
import { findClipDefect } from './defects.js';
import { encodeMp3 } from './mp3.js';

const SPEECH = 'Dúa një káfe, ju lútem.';
const validClip = await encodeMp3(createTone({ seconds: 1.5 }));

const TONES_BY_DEFECT = {
  silent: { seconds: 1.5, amplitude: 0.001 },
  clipped: { seconds: 1.5, amplitude: 3 },
  'far too short': { seconds: 0.2 },
  'far too long': { seconds: 8 },
};
for (const [defect, options] of Object.entries(TONES_BY_DEFECT)) {
  test(`detects a clip that is ${defect}`, async () => {
    const bytes = await encodeMp3(createTone(options));
    assert.match(await findClipDefect(bytes, SPEECH), new RegExp(`^is ${defect}`));
  });
}

test('detects an empty file', async () => {
  assert.match(await findClipDefect(Buffer.alloc(0), SPEECH), /^is corrupt/);
});

test('detects a truncated file', async () => {
  assert.match(await findClipDefect(validClip.subarray(0, -10), SPEECH), /^is corrupt/);
});

test('a truncated file does not affect the next clip', async () => {
  await findClipDefect(validClip.subarray(0, -10), SPEECH);
  assert.equal(await findClipDefect(validClip, SPEECH), null);
});
