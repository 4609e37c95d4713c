import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { SPOKEN_PARTS } from '@fole/core';
import { Command } from 'commander';
import {
  createSampleCourse,
  SENTENCE_KEY,
  STORY_LINE_KEY,
  UNIT_FILE,
} from '../../testing/sampleCourse.js';
import { clipKey } from '../audio/clipStore.js';
import { registerVoiceCommand } from './voice.js';

const TONE_ENGINE_URL = new URL('../../testing/toneEngine.js', import.meta.url).href;
const EXISTING_CLIP = Buffer.from('existing clip');

let course;
let output;

beforeEach(() => {
  course = createSampleCourse();
  output = '';
  for (const method of ['log', 'error']) {
    mock.method(console, method, (line) => (output += `${line}\n`));
  }
});

afterEach(() => {
  mock.restoreAll();
  process.exitCode = 0;
});

function runVoice(args = [UNIT_FILE], engineUrl = TONE_ENGINE_URL) {
  const program = new Command().setOptionValue('course', course.directory);
  registerVoiceCommand(program, engineUrl);
  return program.parseAsync(['voice', '--jobs', '1', ...args], { from: 'user' });
}

test('voices words, sentences, story lines, and number and clock parts', async () => {
  await runVoice([]);
  const wordKeys = ['dúa', ...Object.values(SPOKEN_PARTS)].map((speech) =>
    clipKey({ voice: 'teacher', speech }),
  );
  const expectedKeys = [SENTENCE_KEY, STORY_LINE_KEY, ...wordKeys];
  const missingKeys = expectedKeys.filter((key) => !course.store.has(key));
  assert.deepEqual(missingKeys, []);
});

test('reports progress during a long run', async () => {
  await runVoice([]);
  assert.match(output, /^100 of \d+, about \d+ min left$/m);
});

test('a second run makes only the missing clips', async () => {
  await runVoice();
  course.store.synthetic.remove(SENTENCE_KEY);
  await runVoice();
  assert.match(output, /Voicing 1 of 5 clips/);
});

test('removes the synthetic clip of a changed line', async () => {
  course.store.synthetic.write(SENTENCE_KEY, EXISTING_CLIP);
  course.replaceText('Dua çaj.', 'Nuk dua.');
  await runVoice();
  assert.equal(course.store.has(SENTENCE_KEY), false);
});

test('keeps unused clips while the text has a fault', async () => {
  course.store.synthetic.write(SENTENCE_KEY, EXISTING_CLIP);
  course.replaceText('Dua çaj.', 'Dua çajj.');
  await runVoice();
  assert.equal(course.store.has(SENTENCE_KEY), true);
});

test('keeps the recording of a changed line', async () => {
  course.store.recorded.write(SENTENCE_KEY, EXISTING_CLIP);
  course.replaceText('Dua çaj.', 'Nuk dua.');
  await runVoice();
  assert.deepEqual(course.store.read(SENTENCE_KEY), EXISTING_CLIP);
});

test('--remake --voice replaces the clips of that voice only', async () => {
  course.store.synthetic.write(SENTENCE_KEY, EXISTING_CLIP);
  course.store.synthetic.write(STORY_LINE_KEY, EXISTING_CLIP);
  await runVoice(['--remake', '--voice', 'Ema']);
  assert.notDeepEqual(course.store.read(STORY_LINE_KEY), EXISTING_CLIP);
  assert.deepEqual(course.store.read(SENTENCE_KEY), EXISTING_CLIP);
});

test('--remake does not replace a recording', async () => {
  course.store.recorded.write(SENTENCE_KEY, EXISTING_CLIP);
  await runVoice(['--remake', UNIT_FILE]);
  assert.deepEqual(course.store.read(SENTENCE_KEY), EXISTING_CLIP);
});

test('fails with the file and line of a defective clip', async () => {
  course.replaceText('voice: ema', 'voice: silent', 'characters.yaml');
  await runVoice();
  assert.match(output, /01\.yaml:\d+: "Nuk dua çaj!" was not voiced: it is silent/);
  assert.equal(process.exitCode, 1);
});

test('--remake removes nothing when the engine is not installed', async () => {
  course.store.synthetic.write(SENTENCE_KEY, EXISTING_CLIP);
  const missingEngineUrl = new URL('./missingEngine.js', import.meta.url).href;
  await assert.rejects(runVoice(['--remake'], missingEngineUrl), /npm ci --prefix editor\/engine/);
  assert.deepEqual(course.store.read(SENTENCE_KEY), EXISTING_CLIP);
});
