import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { assertNear } from '../../testing/assertNear.js';
import { createTone, encodeWav, getDuration } from '../../testing/audioSignals.js';
import { openClipStore } from './clipStore.js';
import { importRecordings } from './importRecordings.js';
import { decodeClip, encodeMp3 } from './mp3.js';

const KEY = '0123456789ab';
const CLIPS = [{ key: KEY, speech: 'Dúa çaj.' }];
const WAV_NAME = `dua-caj-${KEY}.wav`;

const createRecording = (options) => createTone({ seconds: 0.8, paddingSeconds: 0.4, ...options });
const createWav = (options, bitDepth) => encodeWav([createRecording(options)], bitDepth);
const createStore = () => openClipStore(createTempDirectory());
const addDcOffset = (audio) => ({ ...audio, samples: audio.samples.map((sample) => sample + 0.1) });

const importFiles = (store, contentsByName) =>
  importRecordings(createTempDirectory(contentsByName), CLIPS, store);

const USABLE_FILES = {
  '8-bit WAV at 8 kHz': [WAV_NAME, createWav({ sampleRate: 8000 }, '8')],
  '16-bit WAV at 44.1 kHz': [WAV_NAME, createWav({ sampleRate: 44100 }, '16')],
  '24-bit WAV at 96 kHz': [WAV_NAME, createWav({ sampleRate: 96000 }, '24')],
  'floating-point WAV at 48 kHz': [WAV_NAME, createWav({ sampleRate: 48000 }, '32f')],
  'stereo with one silent channel': [
    WAV_NAME,
    encodeWav([createRecording({ amplitude: 0 }), createRecording()]),
  ],
  'audio with a DC offset': [WAV_NAME, encodeWav([addDcOffset(createRecording())])],
  MP3: [`${KEY}.mp3`, await encodeMp3(createRecording())],
  'an upper-case file name': [WAV_NAME.toUpperCase(), createWav()],
  'a renamed copy in a subdirectory': [`day 1/dua-caj-${KEY} (2).wav`, createWav()],
};
for (const [description, [name, contents]] of Object.entries(USABLE_FILES)) {
  test(`imports and trims ${description}`, async () => {
    const store = createStore();
    const { rejected } = await importFiles(store, { [name]: contents });
    assert.deepEqual(rejected, []);
    assertNear(getDuration(await decodeClip(store.read(KEY))), 1, 0.2);
  });
}

const UNUSABLE_FILES = {
  'another file type': [`${KEY}.m4a`, 'data', /not a WAV or MP3/],
  'a name without a key': ['take1.wav', createWav(), /not one from the script/],
  'an unknown key': ['ffffffffffff.wav', createWav(), /line has changed/],
  'an M4A file renamed to MP3': [`${KEY}.mp3`, '\0\0\0 ftypM4A ', /cannot be read/],
  'an empty file': [WAV_NAME, '', /cannot be read/],
  'a truncated header': [WAV_NAME, createWav().subarray(0, 20), /cannot be read/],
  'too low a sample rate': [WAV_NAME, createWav({ sampleRate: 4000 }), /4000 Hz/],
  silence: [WAV_NAME, createWav({ amplitude: 0 }), /silent/],
  clipping: [WAV_NAME, createWav({ amplitude: 2 }), /clipped/],
  'an excessive duration': [WAV_NAME, createWav({ seconds: 5 }), /far too long/],
};
for (const [description, [name, contents, expectedReason]] of Object.entries(UNUSABLE_FILES)) {
  test(`rejects ${description}`, async () => {
    const store = createStore();
    const { rejected } = await importFiles(store, { [name]: contents });
    assert.match(rejected[0].reason, expectedReason);
    assert.deepEqual(store.recorded.keys(), []);
  });
}

test('ignores hidden files', async () => {
  const result = await importFiles(createStore(), { '.DS_Store': '', [`._${WAV_NAME}`]: '' });
  assert.deepEqual(result, { imported: [], unchanged: [], rejected: [] });
});

test('a recording takes precedence over the synthetic clip', async () => {
  const store = createStore();
  store.synthetic.write(KEY, 'synthetic');
  await importFiles(store, { [WAV_NAME]: createWav() });
  assert.equal(store.getPath(KEY), store.recorded.getPath(KEY));
});

test('importing the same file again is not an error', async () => {
  const store = createStore();
  await importFiles(store, { [WAV_NAME]: createWav() });
  const result = await importFiles(store, { [WAV_NAME]: createWav() });
  assert.deepEqual(result, { imported: [], unchanged: [WAV_NAME], rejected: [] });
});

test('a different recording does not overwrite the first', async () => {
  const store = createStore();
  await importFiles(store, { [WAV_NAME]: createWav() });
  const original = store.read(KEY);
  const { rejected } = await importFiles(store, { [WAV_NAME]: createWav({ seconds: 1 }) });
  assert.match(rejected[0].reason, /to replace it, delete/);
  assert.deepEqual(store.read(KEY), original);
});
