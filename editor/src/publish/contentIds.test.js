import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { createSamplePacks } from '../../testing/samplePacks.js';
import { collectContentIds, readRetiredIds } from './contentIds.js';

function parseRetiredFile(yaml) {
  const faults = [];
  const ids = readRetiredIds(createTempDirectory({ 'retired.yaml': yaml }), faults);
  return { ids, faults };
}

test('units, lessons, places and words have content ids', async () => {
  const { contents } = createSamplePacks();
  const ids = await collectContentIds((path) => JSON.parse(contents.get(path)));
  assert.deepEqual(Object.keys(ids), ['cafe', 'bank', 'cafe1', 'bank1', 'place-1', 'w1', 'w2']);
});

test('retired.yaml is optional', () => {
  assert.deepEqual(readRetiredIds(createTempDirectory(), []), []);
});

test('retired.yaml may contain only comments', () => {
  assert.deepEqual(parseRetiredFile('# none yet\n'), { ids: [], faults: [] });
});

test('retired.yaml lists one id per line', () => {
  assert.deepEqual(parseRetiredFile('- w2 # kredi\n- place-20\n').ids, ['w2', 'place-20']);
});

test('a bare place number is a fault that shows the expected spelling', () => {
  assert.match(parseRetiredFile('- 20\n').faults[0].cause, /place-20/);
});

test('a retired.yaml that is not a list is a fault', () => {
  assert.match(parseRetiredFile('w2: removed\n').faults[0].cause, /must be a list of ids/);
});
