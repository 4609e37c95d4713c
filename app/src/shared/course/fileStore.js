import { Directory, File, Paths } from 'expo-file-system';

// Not under Paths.cache, which the operating system may clear at any time.
const getDirectory = () => new Directory(Paths.document, 'packs');
const getFile = (name) => new File(getDirectory(), name);

export async function listStoredNames() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** The stored file with this `name`, or undefined. */
export async function openStoredFile(name) {
  const file = getFile(name);
  return file.exists ? file : undefined;
}

/** Writes a temporary file and renames it, so that an interrupted write never counts as stored. */
export async function storeFile(name, bytes) {
  getDirectory().create({ idempotent: true });
  const temporaryFile = getFile(`${name}.tmp`);
  try {
    temporaryFile.write(bytes);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  temporaryFile.moveSync(getFile(name), { overwrite: true });
}

export async function storeAndOpenFile(name, bytes) {
  await storeFile(name, bytes);
  return getFile(name);
}

export async function deleteStoredFile(name) {
  getFile(name).delete();
}
