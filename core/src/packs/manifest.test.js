import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PACK_FORMAT } from './format.js';
import { findNewFiles, requiresNewerApp, supersedesBundled } from './manifest.js';

const BEFORE_BUILD = '2027-03-09T12:00:00Z';
const AFTER_BUILD = '2027-03-11T12:00:00Z';
const bundled = { checksum: 'bundled', builtAt: '2027-03-10T12:00:00Z' };

const createPublished = (overrides) => ({
  checksum: 'published',
  publishedAt: AFTER_BUILD,
  packs: [{ format: PACK_FORMAT }],
  replaces: [],
  ...overrides,
});

test('a manifest published after the build supersedes the bundled one', () => {
  assert.equal(supersedesBundled(createPublished(), bundled), true);
});

test('a manifest published before the build does not supersede the bundled one', () => {
  assert.equal(supersedesBundled(createPublished({ publishedAt: BEFORE_BUILD }), bundled), false);
});

test('a manifest supersedes a later build of the manifest that it replaced', () => {
  const published = createPublished({ publishedAt: BEFORE_BUILD, replaces: [bundled.checksum] });
  assert.equal(supersedesBundled(published, bundled), true);
});

test('a manifest does not supersede itself', () => {
  assert.equal(supersedesBundled(createPublished({ checksum: bundled.checksum }), bundled), false);
});

test('an unpublished manifest does not supersede the bundled one', () => {
  const previousBundled = { checksum: 'previous', builtAt: BEFORE_BUILD, packs: [] };
  assert.equal(supersedesBundled(previousBundled, bundled), false);
});

test('one pack in another format disqualifies the whole manifest', () => {
  for (const format of [PACK_FORMAT - 1, PACK_FORMAT + 1]) {
    const published = createPublished({ packs: [{ format: PACK_FORMAT }, { format }] });
    assert.equal(supersedesBundled(published, bundled), false);
  }
});

test('only a newer format requires a newer app', () => {
  assert.equal(requiresNewerApp({ packs: [{ format: PACK_FORMAT + 1 }] }), true);
  assert.equal(requiresNewerApp({ packs: [{ format: PACK_FORMAT - 1 }] }), false);
});

test('a file is new by its checksum, not by its path', () => {
  const previousManifest = { packs: [{ files: [{ path: 'a', checksum: '1' }] }] };
  const movedFile = { path: 'b', checksum: '1' };
  const editedFile = { path: 'a', checksum: '2' };
  assert.deepEqual(findNewFiles([movedFile, editedFile], previousManifest), [editedFile]);
});
