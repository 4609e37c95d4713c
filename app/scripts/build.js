// Exports the release app into dist/. Arguments go on to `expo export`, such as `--platform web`.
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './runExpo.js';

const app = path.resolve(import.meta.dirname, '..');
const dist = path.join(app, 'dist');

/** Every file that went into a bundle, from the repository's root. The maps are not shipped. */
async function takeBundledSources() {
  const files = await readdir(dist, { recursive: true });
  const sources = [];
  for (const map of files.filter((file) => file.endsWith('.map'))) {
    sources.push(...JSON.parse(await readFile(path.join(dist, map), 'utf8')).sources);
    await rm(path.join(dist, map));
  }
  return sources;
}

await runExpo(app, [
  'export',
  '--no-bytecode',
  '--source-maps',
  'external',
  ...process.argv.slice(2),
]);

const sources = await takeBundledSources();
if (!sources.includes('/app/index.js')) throw new Error('The source maps do not name the entry.');

const standIns = new Set(sources.filter((source) => source.startsWith('/dev/')));
if (standIns.size > 0) {
  await rm(dist, { recursive: true });
  throw new Error(`The release holds files from dev/: ${[...standIns].join(', ')}`);
}
console.log('The release is in app/dist, and holds nothing from dev/.');
