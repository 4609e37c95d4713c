import { PACK_FORMAT } from './format.js';

// A manifest lists the four packs of one build. Packs refer to each other's files, so a device
// always installs a whole manifest, never a single pack.

/** @returns {{path: string, checksum: string, size: number, free: boolean}[]} */
export const listManifestFiles = (manifest) => manifest.packs.flatMap((pack) => pack.files);

/** The subset of `files` whose contents are not in `previousManifest`. */
export function findNewFiles(files, previousManifest) {
  const previousChecksums = new Set(
    listManifestFiles(previousManifest).map((file) => file.checksum),
  );
  return files.filter((file) => !previousChecksums.has(file.checksum));
}

export const sumFileSizes = (files) => files.reduce((sum, file) => sum + file.size, 0);

export const hasSupportedFormat = (manifest) =>
  manifest.packs.every((pack) => pack.format === PACK_FORMAT);

export const requiresNewerApp = (manifest) =>
  manifest.packs.some((pack) => pack.format > PACK_FORMAT);

/**
 * Whether the `published` manifest is readable and newer than the app's `bundled` one. It is newer
 * if it replaced the bundled manifest on the server, or was published after that was built.
 */
export function supersedesBundled(published, bundled) {
  if (!published.publishedAt || published.checksum === bundled.checksum) return false;
  if (!hasSupportedFormat(published)) return false;
  return (
    published.replaces.includes(bundled.checksum) ||
    Date.parse(published.publishedAt) > Date.parse(bundled.builtAt)
  );
}
