// The packs built with the release. They include paid files, so `packsDirectory` is never served
// statically.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listManifestFiles, MANIFEST_PATH } from '@fole/core';

export const readReleaseFile = (packsDirectory, path) => readFile(join(packsDirectory, path));

/** The parsed JSON file at `path`. Undefined if no release has been built. */
export async function readReleaseJson(packsDirectory, path) {
  try {
    return JSON.parse(await readReleaseFile(packsDirectory, path));
  } catch (error) {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  }
}

/** @returns {Promise<{path: string, free: boolean}|undefined>} */
export async function findReleaseFile(packsDirectory, checksum) {
  const manifest = await readReleaseJson(packsDirectory, MANIFEST_PATH);
  return manifest && listManifestFiles(manifest).find((file) => file.checksum === checksum);
}
