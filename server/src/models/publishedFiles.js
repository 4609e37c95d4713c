/** @returns {Promise<{free: boolean, contentType: string}|undefined>} */
export const findPublishedFile = (db, checksum) =>
  db('pack_files').where({ checksum }).first('free', 'content_type as contentType');

export async function readPublishedFile(db, checksum) {
  const row = await db('pack_files').where({ checksum }).first('bytes');
  return row.bytes;
}

/** Records that `revision` uses the file. `bytes` is uploaded only if `checksum` is new. */
export async function upsertPublishedFile(db, { checksum, free, contentType, bytes }, revision) {
  const columns = { free, last_revision: revision };
  const updatedRowCount = await db('pack_files').where({ checksum }).update(columns);
  if (updatedRowCount > 0) return;
  await db('pack_files').insert({ ...columns, checksum, content_type: contentType, bytes });
}

/** Deletes the files that neither `revision` nor any later revision uses. */
export const deleteFilesUnusedSince = (db, revision) =>
  db('pack_files').where('last_revision', '<', revision).delete();

/** The checksums of the files of `latestRevision`. */
export const listChecksumsUsedBy = (db, latestRevision) =>
  db('pack_files').where({ last_revision: latestRevision }).pluck('checksum');
