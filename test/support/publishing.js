import { readFileSync } from 'node:fs';
import { MANIFEST_PATH } from '@fole/core';
import { packFiles } from '@fole/editor/src/build/packCourse.js';
import { publishPacks } from '@fole/editor/src/publish/publishPacks.js';
import { getPackFileUrl, readPack } from './course.js';

/**
 * Publishes the built packs with `oldText` replaced by `newText` in the file at `path`.
 * @returns {Promise<string>} the checksum of the edited file
 */
export async function publishTextEdit(backend, { path, oldText, newText }) {
  const files = readPack(MANIFEST_PATH).packs.flatMap((pack) =>
    pack.files.map((file) => ({
      ...file,
      pack: pack.name,
      bytes: readFileSync(getPackFileUrl(file.path)),
    })),
  );
  const editedFile = files.find((file) => file.path === path);
  const json = String(editedFile.bytes);
  editedFile.bytes = Buffer.from(json.replaceAll(JSON.stringify(oldText), JSON.stringify(newText)));

  const { newFiles } = await publishPacks(backend.db, packFiles(files));
  return newFiles.find((file) => file.path === path).checksum;
}
