import pMap from 'p-map';
import { INSTALLED_MANIFEST_NAME } from '../activeCourse';
import { deleteStoredFile, listStoredNames, storeFile } from '../fileStore';
import { ASSETS_ARE_LOCAL } from '../openAsset';
import { PackError } from '../PackError';

// Leaves most of a browser's six connections per host to the screens.
const DOWNLOAD_CONCURRENCY = 2;

const isLocalAsset = (file) => ASSETS_ARE_LOCAL && Boolean(file.requireAsset);

/** A downloaded file is stored under its checksum. */
export async function listStoredChecksums() {
  const names = await listStoredNames();
  return names.filter((name) => name !== INSTALLED_MANIFEST_NAME);
}

export function throwStorageError(cause) {
  throw new PackError('storage', `Pack storage failed: ${cause.message}`, { cause });
}

/** The files of `course` that must be stored for a learner with this access to study offline. */
export const listRequiredFiles = (course, { fullAccess }) =>
  [...course.files.values()].filter((file) => (file.free || fullAccess) && !isLocalAsset(file));

/** The subset of `files` that is not stored. */
export async function findMissingFiles(files) {
  const storedChecksums = new Set(await listStoredChecksums().catch(throwStorageError));
  return files.filter((file) => !storedChecksums.has(file.checksum));
}

/** Fetches and stores `files` in order, and rejects at the first failure. */
export function fetchAndStoreFiles(files, fetchFile, onFileStored) {
  async function fetchAndStoreFile(file) {
    await storeFile(file.checksum, await fetchFile(file)).catch(throwStorageError);
    onFileStored?.(file);
  }
  return pMap(files, fetchAndStoreFile, { concurrency: DOWNLOAD_CONCURRENCY });
}

/** Deletes the stored files that none of `courses` needs. Paid files outlast an entitlement. */
export async function deleteUnusedFiles(courses) {
  const usedFiles = courses.flatMap((course) => listRequiredFiles(course, { fullAccess: true }));
  const usedChecksums = new Set(usedFiles.map((file) => file.checksum));
  for (const checksum of await listStoredChecksums()) {
    if (!usedChecksums.has(checksum)) await deleteStoredFile(checksum);
  }
}
