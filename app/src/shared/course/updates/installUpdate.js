import { findNewFiles, supersedesBundled } from '@fole/core';
import { createCourse, writeInstalledManifest } from '../activeCourse';
import {
  deleteUnusedFiles,
  fetchAndStoreFiles,
  findMissingFiles,
  listRequiredFiles,
  throwStorageError,
} from './storedFiles';

/** `GET /packs` omits file lists. Each list is a free file whose checksum is the pack's. */
async function getFileList({ name, checksum }, knownPacks, fetchFile) {
  const knownPack = knownPacks.find((pack) => pack.checksum === checksum);
  if (knownPack) return knownPack.files;
  const bytes = await fetchFile({ path: name, checksum, free: true });
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** The published course, or the bundled one if that is at least as new. */
async function resolveLatestCourse(publishedManifest, { manifest, bundledManifest }, fetchFile) {
  if (!supersedesBundled(publishedManifest, bundledManifest)) {
    return createCourse(bundledManifest, bundledManifest);
  }
  const knownPacks = [...manifest.packs, ...bundledManifest.packs];
  const packs = [];
  for (const pack of publishedManifest.packs) {
    packs.push({ ...pack, files: await getFileList(pack, knownPacks, fetchFile) });
  }
  return createCourse({ ...publishedManifest, packs }, bundledManifest);
}

/**
 * Stores every accessible file that changed since `installedCourse`, then installs the latest
 * manifest. If it rejects, the installed manifest is unchanged.
 * @returns {Promise<import('../activeCourse').Course>} the course that is now installed
 */
export async function installUpdate({
  publishedManifest,
  installedCourse,
  activeCourse,
  fullAccess,
  fetchFile,
}) {
  const latestCourse = await resolveLatestCourse(publishedManifest, installedCourse, fetchFile);
  // Files of `latestCourse` from an interrupted attempt are kept, so the download resumes.
  await deleteUnusedFiles([latestCourse, installedCourse, activeCourse]).catch(throwStorageError);
  if (latestCourse.manifest.checksum === installedCourse.manifest.checksum) return installedCourse;

  const requiredFiles = listRequiredFiles(latestCourse, { fullAccess });
  const changedFiles = findNewFiles(requiredFiles, installedCourse.manifest);
  await fetchAndStoreFiles(await findMissingFiles(changedFiles), fetchFile);
  await writeInstalledManifest(latestCourse.manifest).catch(throwStorageError);
  return latestCourse;
}
