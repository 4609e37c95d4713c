import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const MANIFEST = 'manifest.fole';

/** A module through which the bundler finds the files. Each is required only when it is read. */
const assetModule = (files) =>
  [
    `export const bundledManifest = () => require('./${MANIFEST}');`,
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
export function writePacks({ packs, contents }, outDir) {
  const manifestPath = join(outDir, MANIFEST);
  const previous = existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath)).packs : [];
  const files = packs.flatMap((pack) => pack.files);

  for (const [path, bytes] of contents) writeIfChanged(join(outDir, path), bytes);
  writeIfChanged(manifestPath, JSON.stringify({ packs }));
  writeIfChanged(join(outDir, 'index.js'), assetModule(files));
  writeIfChanged(join(outDir, 'index.web.js'), assetModule(files.filter((file) => file.free)));
  for (const { path } of previous.flatMap((pack) => pack.files)) {
    if (!contents.has(path)) rmSync(join(outDir, path), { force: true });
  }
}
