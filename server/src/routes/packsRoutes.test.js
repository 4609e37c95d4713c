import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MANIFEST_PATH } from '@fole/core';
import { assertRefused } from '../../testing/assertRefused.js';
import { createTempDirectory } from '../../testing/tempDirectory.js';
import { startTestBackend } from '../../testing/testBackend.js';
import { insertManifest } from '../models/manifests.js';
import { upsertPublishedFile } from '../models/publishedFiles.js';

function createFile(text, { free }) {
  const bytes = Buffer.from(JSON.stringify(text));
  const checksum = createHash('sha256').update(bytes).digest('hex');
  const route = `GET /packs/files/${checksum}`;
  return { text, bytes, checksum, free, route, contentType: 'application/json' };
}

const freeFile = createFile('free', { free: true });
const paidFiles = {
  published: createFile('published', { free: false }),
  release: createFile('release', { free: false }),
};

const packsDirectory = createTempDirectory({
  'bank.fole': paidFiles.release.bytes,
  [MANIFEST_PATH]: JSON.stringify({
    packs: [{ files: [{ path: 'bank.fole', checksum: paidFiles.release.checksum, free: false }] }],
  }),
});
const backend = await startTestBackend({ settings: { packsDirectory } });
const { db } = backend;
for (const file of [freeFile, paidFiles.published]) await upsertPublishedFile(db, file, 1);

after(backend.close);
beforeEach(async () => {
  await db('manifests').delete();
});

async function signInStudent() {
  const student = await backend.signIn();
  await db('roster').insert({ email: student.email });
  await student.call('POST /student/claim');
  return student;
}

test('GET /packs lists no packs before the first publish', async () => {
  assert.deepEqual((await backend.call('GET /packs')).body.packs, []);
});

test('GET /packs returns the latest manifest and the checksums that it replaces', async () => {
  for (const revision of [1, 2]) {
    const packs = [{ name: 'a1', version: revision, checksum: `pack ${revision}` }];
    await insertManifest(db, { revision, checksum: `manifest ${revision}`, packs, contentIds: {} });
  }
  const { publishedAt, ...manifest } = (await backend.call('GET /packs')).body;
  assert.ok(Date.parse(publishedAt));
  assert.deepEqual(manifest, {
    checksum: 'manifest 2',
    packs: [{ name: 'a1', version: 2, checksum: 'pack 2' }],
    replaces: ['manifest 1'],
  });
});

test('a guest gets a free file, marked immutable', async () => {
  const { body, headers } = await backend.call(freeFile.route);
  assert.equal(body, freeFile.text);
  assert.match(headers.get('Cache-Control'), /public.*immutable/);
});

test('an unknown checksum gets 404', async () => {
  const { route } = createFile('unknown', { free: true });
  assertRefused(await backend.call(route), 404, /no such file/);
});

test('a path in place of a checksum gets 400', async () => {
  assertRefused(await backend.call('GET /packs/files/bank.fole'), 400, /SHA-256/);
});

for (const [source, { route, text }] of Object.entries(paidFiles)) {
  test(`a guest gets 401 for a paid ${source} file`, async () => {
    assertRefused(await backend.call(route), 401, /sign in/);
  });

  test(`a free account gets 403 for a paid ${source} file`, async () => {
    const learner = await backend.signIn();
    assertRefused(await learner.call(route), 403, /subscription or student access/);
  });

  test(`a student gets a paid ${source} file, marked no-store`, async () => {
    const student = await signInStudent();
    const { body, headers } = await student.call(route);
    assert.equal(body, text);
    assert.equal(headers.get('Cache-Control'), 'no-store');
  });
}

test('a student removed from the roster gets 403 at once', async () => {
  const student = await signInStudent();
  await db('roster').where({ email: student.email }).delete();
  assertRefused(await student.call(paidFiles.published.route), 403, /student access/);
});
