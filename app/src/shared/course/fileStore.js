import { Directory, File, Paths } from 'expo-file-system';

// Not under Paths.cache, which the operating system may clear at any time.
const getDirectory = () => new Directory(Paths.document, 'packs');
const getFile = (name) => new File(getDirectory(), name);

export async function listStoredChecksums() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** The downloaded file with this `checksum`, or undefined. */
export async function openStoredFile(checksum) {
  const file = getFile(checksum);
  return file.exists ? file : undefined;
}

/** Writes a temporary file and renames it, so that an interrupted write never counts as stored. */
export async function storeFile(checksum, bytes) {
  getDirectory().create({ idempotent: true });
  const temporaryFile = getFile(`${checksum}.tmp`);
  try {
    temporaryFile.write(bytes);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  temporaryFile.moveSync(getFile(checksum), { overwrite: true });
}

export async function storeAndOpenFile(checksum, bytes) {
  await storeFile(checksum, bytes);
  return getFile(checksum);
}

export async function deleteStoredFile(checksum) {
  getFile(checksum).delete();
}
