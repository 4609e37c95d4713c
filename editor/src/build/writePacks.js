import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { listManifestFiles, MANIFEST_PATH } from '@fole/core';

/** A module through which the bundler finds the files. Each is required only when it is read. */
const renderAssetModule = (files) =>
  [
    `export const bundledManifest = () => require('./${MANIFEST_PATH}');`,
    'export const bundledFiles = {',
    ...files.map(({ path }) => `  '${path}': () => require('./${path}'),`),
    '};\n',
  ].join('\n');

/** Leaves an unchanged file alone, so that a running bundler does not reload it. */
function writeIfChanged(path, bytes) {
  if (existsSync(path) && readFileSync(path).equals(Buffer.from(bytes))) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

/** Writes the packs that ship inside the app: all of them for phones, the free files for the web. */
export function writePacks({ manifest, contents }, outputDirectory) {
  const manifestPath = join(outputDirectory, MANIFEST_PATH);
  const previous = existsSync(manifestPath)
    ? JSON.parse(readFileSync(manifestPath))
    : { packs: [] };
  const builtAt = previous.checksum === manifest.checksum ? previous.builtAt : new Date();
  const files = listManifestFiles(manifest);
  const freeFiles = files.filter((file) => file.free);

  for (const [path, bytes] of contents) writeIfChanged(join(outputDirectory, path), bytes);
  writeIfChanged(manifestPath, JSON.stringify({ builtAt, ...manifest }));
  writeIfChanged(join(outputDirectory, 'index.js'), renderAssetModule(files));
  writeIfChanged(join(outputDirectory, 'index.web.js'), renderAssetModule(freeFiles));
  for (const { path } of listManifestFiles(previous)) {
    if (!contents.has(path)) rmSync(join(outputDirectory, path), { force: true });
  }
}
