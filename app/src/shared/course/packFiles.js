import { getActiveCourse } from './activeCourse';
import { computeChecksum } from './checksum';
import { deleteStoredFile, openStoredFile, storeAndOpenFile } from './fileStore';
import { openAsset } from './openAsset';

let downloadFile;

/** Sets the function that downloads a file which is neither stored nor bundled. */
export function setFileDownloader(downloader) {
  downloadFile = downloader;
}

/** Undefined if the file is not stored. A corrupt file is deleted, so that it is downloaded again. */
async function openVerifiedFile(checksum) {
  const storedFile = await openStoredFile(checksum);
  if (!storedFile) return undefined;
  const bytes = new Uint8Array(await storedFile.arrayBuffer());
  if ((await computeChecksum(bytes)) === checksum) return storedFile;
  await deleteStoredFile(checksum);
  return undefined;
}

/**
 * Opens a file of the active course from the first source that works: storage, bundle or API.
 * @returns {Promise<Blob>} on phones, an expo-file-system File
 */
export async function openPackFile(path) {
  const file = (await getActiveCourse()).files.get(path);
  if (!file) throw new Error(`The active manifest has no file at path ${path}.`);

  const storedFile = await openVerifiedFile(file.checksum).catch(() => undefined);
  if (storedFile) return storedFile;
  if (file.requireAsset) {
    const bundledFile = await openAsset(file.requireAsset()).catch(() => undefined);
    if (bundledFile) return bundledFile;
  }
  return storeAndOpenFile(file.checksum, await downloadFile(file));
}
