import { hasSupportedFormat, listManifestFiles, supersedesBundled } from '@fole/core';
import { bundledFiles, bundledManifest as requireManifestAsset } from '../../../packs';
import { openStoredFile, storeFile } from './fileStore';
import { ASSETS_ARE_LOCAL, openAsset } from './openAsset';

/**
 * One version of the course.
 * @typedef {object} Course
 * @property {object} manifest
 * @property {object} bundledManifest The manifest that the app was built with.
 * @property {Map<string, object>} files The files of `manifest` by path. A file whose bytes are
 *   also in the app's bundle has `requireAsset`.
 */

// Stored with the files that it lists, so that a backup never restores one without the other.
export const INSTALLED_MANIFEST_NAME = 'manifest';

let activeCoursePromise;

/** @returns {Course} */
export function createCourse(manifest, bundledManifest) {
  const assetsByChecksum = new Map(
    listManifestFiles(bundledManifest).map(({ checksum, path }) => [checksum, bundledFiles[path]]),
  );
  const files = new Map();
  for (const file of listManifestFiles(manifest)) {
    files.set(file.path, { ...file, requireAsset: assetsByChecksum.get(file.checksum) });
  }
  return { manifest, bundledManifest, files };
}

/** Installs every pack of `manifest` in one write, so that a crash cannot mix two versions. */
export const writeInstalledManifest = (manifest) =>
  storeFile(INSTALLED_MANIFEST_NAME, JSON.stringify(manifest));

/** Null if the manifest is missing, unreadable or in another format. The next update rewrites it. */
async function readInstalledManifest() {
  try {
    const file = await openStoredFile(INSTALLED_MANIFEST_NAME);
    if (!file) return null;
    const manifest = JSON.parse(await file.text());
    return hasSupportedFormat(manifest) ? manifest : null;
  } catch {
    return null;
  }
}

/** The course that the app starts with. */
export async function loadInstalledCourse() {
  const bundled = JSON.parse(await (await openAsset(requireManifestAsset())).text());
  const installed = await readInstalledManifest();
  // A new release of the website may start offline, before its course files are downloaded. So a
  // browser keeps the installed manifest until the updater replaces it.
  const keepsInstalled = installed && (!ASSETS_ARE_LOCAL || supersedesBundled(installed, bundled));
  return createCourse(keepsInstalled ? installed : bundled, bundled);
}

/** @returns {Promise<Course>} the course that screens read */
export function getActiveCourse() {
  activeCoursePromise ??= loadInstalledCourse().catch((error) => {
    activeCoursePromise = undefined;
    throw error;
  });
  return activeCoursePromise;
}

export function setActiveCourse(course) {
  activeCoursePromise = Promise.resolve(course);
}
