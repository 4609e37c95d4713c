import { getContentType, listManifestFiles, sumFileSizes } from '@fole/core';
import {
  findLatestManifest,
  getLatestContentIds,
  insertManifest,
  lockManifests,
} from '@fole/server/src/models/manifests.js';
import {
  deleteFilesUnusedSince,
  listChecksumsUsedBy,
  upsertPublishedFile,
} from '@fole/server/src/models/publishedFiles.js';
import { serializeFileList } from '../build/packCourse.js';
import { assertIdsPreserved, collectContentIds } from './contentIds.js';

// A device that has not updated yet may still request a file of an earlier revision.
const RETAINED_REVISION_COUNT = 5;

/** Every pack file, and each pack's file list. */
function listUploads({ manifest, contents }) {
  const files = listManifestFiles(manifest).map((file) => ({
    ...file,
    contentType: getContentType(file.path),
    bytes: contents.get(file.path),
  }));
  const fileLists = manifest.packs.map((pack) => ({
    path: pack.name,
    checksum: pack.checksum,
    free: true,
    contentType: 'application/json',
    bytes: serializeFileList(pack.files),
  }));
  return [...files, ...fileLists];
}

/** `pack` without its file list, and with its version incremented if it changed. */
function assignVersion({ files, ...pack }, previousPacks) {
  const previous = previousPacks.find(({ name }) => name === pack.name) ?? { version: 0 };
  const isChanged = pack.checksum !== previous.checksum || pack.format !== previous.format;
  const version = isChanged ? previous.version + 1 : previous.version;
  return { ...pack, version, size: sumFileSizes(files), isChanged };
}

/**
 * Publishes the result of `packCourse` in one transaction.
 * @param {object} [options]
 * @param {string[]} [options.retiredIds] ids that may be dropped
 * @param {Record<string, string>} [options.releaseIds] ids that shipped inside the app
 * @returns {Promise<{packs: object[], newFiles: object[]}>} each pack with `version` and
 *   `isChanged`, and the uploads that the previous revision did not have
 */
export function publishPacks(db, packedCourse, { retiredIds = [], releaseIds } = {}) {
  const { manifest, contents } = packedCourse;
  return db.transaction(async (transaction) => {
    await lockManifests(transaction);
    const contentIds = await collectContentIds((path) => JSON.parse(contents.get(path)));
    const previousIds = { ...releaseIds, ...(await getLatestContentIds(transaction)) };
    assertIdsPreserved({ previousIds, currentIds: contentIds, retiredIds });

    const previous = (await findLatestManifest(transaction)) ?? { revision: 0, packs: [] };
    const packs = manifest.packs.map((pack) => assignVersion(pack, previous.packs));
    if (manifest.checksum === previous.checksum) return { packs, newFiles: [] };

    const revision = previous.revision + 1;
    const previousChecksums = new Set(await listChecksumsUsedBy(transaction, previous.revision));
    const uploads = listUploads(packedCourse);
    for (const upload of uploads) await upsertPublishedFile(transaction, upload, revision);
    await deleteFilesUnusedSince(transaction, revision - RETAINED_REVISION_COUNT + 1);
    await insertManifest(transaction, {
      revision,
      checksum: manifest.checksum,
      packs: packs.map(({ isChanged, ...pack }) => pack),
      contentIds,
    });
    return { packs, newFiles: uploads.filter(({ checksum }) => !previousChecksums.has(checksum)) };
  });
}
