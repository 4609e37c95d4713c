import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { startTestBackend } from '@fole/server/testing/testBackend.js';
import { runEditor } from '../../testing/runEditor.js';
import { createSamplePacks, PAID_UNIT_PATH } from '../../testing/samplePacks.js';
import { publishPacks } from './publishPacks.js';

const backend = await startTestBackend();
const { db } = backend;

after(backend.close);
beforeEach(async () => {
  await db.raw('truncate manifests, pack_files');
});

const publishSample = (overrides, options) =>
  publishPacks(db, createSamplePacks(overrides), options);

const listStoredChecksums = () => db('pack_files').orderBy('checksum').pluck('checksum');

async function getVersions() {
  const { packs } = (await backend.call('GET /packs')).body;
  return Object.fromEntries(packs.map(({ name, version }) => [name, version]));
}

const FIRST_VERSIONS = { common: 1, a1: 1, a2: 1, b1: 1 };

test('only a changed pack gets a new version', async () => {
  await publishSample();
  await publishSample({ paidText: 'Dua një kredi.' });
  assert.deepEqual(await getVersions(), { ...FIRST_VERSIONS, b1: 2 });
});

test('an edit adds the edited file and the file list of its pack', async () => {
  await publishSample();
  const { newFiles } = await publishSample({ paidText: 'Dua një kredi.' });
  const newPaths = newFiles.map((file) => file.path);
  assert.deepEqual(newPaths, [PAID_UNIT_PATH, 'b1']);
});

test('publishing an unchanged course adds no revision', async () => {
  await publishSample();
  await publishSample();
  assert.deepEqual(await db('manifests').pluck('revision'), [1]);
});

test('reverting an edit publishes a new version', async () => {
  await publishSample();
  await publishSample({ paidText: 'Dua një kredi.' });
  await publishSample();
  assert.equal((await getVersions()).b1, 3);
});

test('dropping a published id is rejected', async () => {
  await publishSample();
  await assert.rejects(publishSample({ words: ['çaj'] }), /w2, the word “kredi”.*retired\.yaml/);
  assert.deepEqual(await getVersions(), FIRST_VERSIONS);
});

test('dropping an id that shipped in the release is rejected on the first publish', async () => {
  const releaseIds = { old: 'the unit “Old”' };
  await assert.rejects(publishSample({}, { releaseIds }), /may hold old/);
});

test('a retired id may be dropped', async () => {
  await publishSample();
  await publishSample({ words: ['çaj'] }, { retiredIds: ['w2'] });
  assert.equal((await getVersions()).common, 2);
});

test('reusing a retired id is rejected', async () => {
  await assert.rejects(publishSample({}, { retiredIds: ['w2'] }), /w2 is in retired\.yaml/);
});

test('a publish that fails midway is rolled back', async () => {
  await publishSample();
  const expectedChecksums = await listStoredChecksums();
  const packedCourse = createSamplePacks({ freeText: 'Dua ujë.', paidText: 'Dua para.' });
  packedCourse.contents.set(PAID_UNIT_PATH, null);

  await assert.rejects(publishPacks(db, packedCourse), /null value/);
  assert.deepEqual(await getVersions(), FIRST_VERSIONS);
  assert.deepEqual(await listStoredChecksums(), expectedChecksums);
});

test('concurrent publishes each get a version', async () => {
  await Promise.all(['a', 'b', 'c'].map((paidText) => publishSample({ paidText })));
  assert.equal((await getVersions()).b1, 3);
});

test('a replaced file is deleted once it is in none of the last five revisions', async () => {
  const { newFiles } = await publishSample();
  const { checksum } = newFiles.find((file) => file.path === PAID_UNIT_PATH);
  for (const paidText of ['2', '3', '4', '5']) await publishSample({ paidText });
  assert.equal((await listStoredChecksums()).includes(checksum), true);

  await publishSample({ paidText: '6' });
  assert.equal((await listStoredChecksums()).includes(checksum), false);
});

test('the publish command rejects a course with faults', async () => {
  const args = ['--course', createTempDirectory(), 'publish'];
  const { status, stderr } = runEditor(args, { DATABASE_URL: backend.databaseUrl });
  assert.equal(status, 1);
  assert.match(stderr, /\.yaml:1: .*Nothing was published/s);
  assert.deepEqual(await getVersions(), {});
});
