import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { createTone } from '../../testing/audioSignals.js';
import { clipKey, openClipStore } from './clipStore.js';
import { findAudioFaults } from './findAudioFaults.js';
import { encodeMp3 } from './mp3.js';

const UTTERANCE = { voice: 'teacher', speech: 'çaj', text: 'çaj', file: 'units/01.yaml', line: 7 };

async function findFaultsForClip(audio) {
  const courseDir = createTempDirectory();
  openClipStore(courseDir).synthetic.write(clipKey(UTTERANCE), await encodeMp3(audio));
  return findAudioFaults([UTTERANCE], courseDir);
}

test('a valid clip has no fault', async () => {
  assert.deepEqual(await findFaultsForClip(createTone({ seconds: 0.5 })), []);
});

test('a missing clip is reported with its file and line', async () => {
  assert.deepEqual(await findAudioFaults([UTTERANCE], createTempDirectory()), [
    { file: 'units/01.yaml', line: 7, cause: '"çaj" has no clip: run the voice command' },
  ]);
});

test('a defective clip is reported with its defect and path', async () => {
  const [{ cause }] = await findFaultsForClip(createTone({ seconds: 0.5, amplitude: 0 }));
  assert.match(cause, new RegExp(`"çaj" is silent.*${clipKey(UTTERANCE)}\\.mp3`));
});
