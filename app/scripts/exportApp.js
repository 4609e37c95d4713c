import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './runExpo.js';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

async function listSourceMaps(directory) {
  const names = await readdir(directory, { recursive: true });
  return names.filter((name) => name.endsWith('.map')).map((name) => path.join(directory, name));
}

/** A source map lists every bundled module by its path from the repository root. */
async function assertNoDevSources(sourceMapPaths) {
  const sources = new Set();
  for (const sourceMapPath of sourceMapPaths) {
    const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    for (const source of sourceMap.sources) sources.add(source);
  }
  if (!sources.has('/app/index.js')) throw new Error('No source map lists /app/index.js.');
  const devSources = [...sources].filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The release contains modules from dev/: ${devSources.join(', ')}`);
  }
}

/** Exports the release entry into `outputDirectory`. Rejects if it bundles anything from dev/. */
export async function exportApp(platforms, outputDirectory, env) {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  const outputArgs = [
    '--no-bytecode',
    '--source-maps',
    'external',
    '--output-dir',
    outputDirectory,
  ];
  await runExpo(APP_DIRECTORY, ['export', ...platformArgs, ...outputArgs], env);

  const sourceMapPaths = await listSourceMaps(outputDirectory);
  await assertNoDevSources(sourceMapPaths);
  await Promise.all(sourceMapPaths.map((sourceMapPath) => rm(sourceMapPath)));
}
