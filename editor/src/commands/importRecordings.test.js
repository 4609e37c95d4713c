import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { createTone, encodeWav } from '../../testing/audioSignals.js';
import { runEditor } from '../../testing/runEditor.js';
import { createSampleCourse, SENTENCE_KEY } from '../../testing/sampleCourse.js';
import { formatRecordingName } from '../audio/recordingNames.js';

test('an unusable file is reported and does not stop the import', () => {
  const course = createSampleCourse();
  const wav = encodeWav([createTone({ seconds: 0.8 })]);
  const usableName = formatRecordingName({ text: 'Dua çaj.', key: SENTENCE_KEY });
  const directory = createTempDirectory({ 'audio1.wav': wav, [usableName]: wav });

  const { status, stderr } = runEditor([
    '--course',
    course.directory,
    'import-recordings',
    directory,
  ]);
  assert.equal(stderr, 'audio1.wav: its name is not one from the script\n');
  assert.equal(status, 1);
  assert.deepEqual(course.store.recorded.keys(), [SENTENCE_KEY]);
});
