import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { readSheet } from 'read-excel-file/node';
import { runEditor } from '../../testing/runEditor.js';
import { createSampleCourse, STORY_LINE_KEY } from '../../testing/sampleCourse.js';

async function listUnrecordedLines(course, voice) {
  const filePath = join(createTempDirectory(), 'script.xlsx');
  const { status, stderr } = runEditor([
    '--course',
    course.directory,
    'script',
    filePath,
    '--voice',
    voice,
  ]);
  assert.equal(status, 0, stderr);
  const [header, ...rows] = await readSheet(filePath);
  return rows.map((row) => row[header.indexOf('Say')]);
}

test('a recorded line is not listed', async () => {
  const course = createSampleCourse();
  course.store.recorded.write(STORY_LINE_KEY, 'recording');
  assert.deepEqual(await listUnrecordedLines(course, 'ema'), []);
});

test('a recorded line is listed again when its text changes', async () => {
  const course = createSampleCourse();
  course.store.recorded.write(STORY_LINE_KEY, 'recording');
  course.replaceText('Nuk dua çaj!', 'Nuk dua!');
  assert.deepEqual(await listUnrecordedLines(course, 'ema'), ['Nuk dua!']);
});
