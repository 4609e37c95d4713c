import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { listManifestFiles, MANIFEST_PATH } from '@fole/core';
import { getAndroidResourceIdentifier } from '@react-native/assets-registry/path-support';

// An Android release build drops hyphens and extensions, and files with equal names collide.
test('every pack file has a unique Android resource name', () => {
  const manifest = JSON.parse(readFileSync(join(__dirname, '../../../packs', MANIFEST_PATH)));
  const resourceNames = listManifestFiles(manifest).map(({ path }) => {
    const { dir, name } = posix.parse(`/assets/packs/${path}`);
    return getAndroidResourceIdentifier({ httpServerLocation: dir, name });
  });
  expect(new Set(resourceNames).size).toBe(resourceNames.length);
});
