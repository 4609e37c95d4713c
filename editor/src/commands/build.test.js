import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { packPaths } from '@fole/core';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { runEditor } from '../../testing/runEditor.js';

const COURSE_DIRECTORY = fileURLToPath(new URL('../../../course', import.meta.url));

function copyCourseWithoutAudio() {
  const directory = createTempDirectory();
  const filter = (path) => basename(path) !== 'audio';
  cpSync(COURSE_DIRECTORY, directory, { recursive: true, filter });
  return directory;
}

function runBuild(courseDirectory) {
  const outputDirectory = createTempDirectory();
  const result = runEditor(['--course', courseDirectory, 'build', '--out', outputDirectory]);
  return { ...result, outputDirectory };
}

test('build accepts a course with no audio', () => {
  const { status, stderr, outputDirectory } = runBuild(copyCourseWithoutAudio());
  assert.equal(status, 0, stderr);
  const [word] = JSON.parse(readFileSync(join(outputDirectory, packPaths.lexicon)));
  assert.equal(word.audioFile, null);
});

test('build rejects a unit with no story, and writes nothing', () => {
  const courseDirectory = copyCourseWithoutAudio();
  const unitPath = join(courseDirectory, 'units/72.yaml');
  writeFileSync(unitPath, readFileSync(unitPath, 'utf8').replace(/^story:\n( .*\n)+/m, ''));

  const { status, stderr, outputDirectory } = runBuild(courseDirectory);
  assert.equal(status, 1);
  assert.match(stderr, /72\.yaml:\d+: .*story/);
  assert.deepEqual(readdirSync(outputDirectory), []);
});
