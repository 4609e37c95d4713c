const selectNewestFirst = (db) => db('manifests').orderBy('revision', 'desc');

/** The latest manifest, whose packs have no file lists. Undefined before the first publish. */
export const findLatestManifest = (db) =>
  selectNewestFirst(db).first('revision', 'checksum', 'published_at as publishedAt', 'packs');

export const listChecksumsBefore = (db, revision, limit) =>
  selectNewestFirst(db).where('revision', '<', revision).limit(limit).pluck('checksum');

/** The content ids of the latest manifest, each mapped to a description. */
export async function getLatestContentIds(db) {
  const row = await selectNewestFirst(db).first('content_ids as contentIds');
  return row?.contentIds ?? {};
}

/** Blocks other publishers until `transaction` ends. Readers are not blocked. */
export const lockManifests = (transaction) =>
  transaction.raw('lock table manifests in exclusive mode');

export const insertManifest = (db, { revision, checksum, packs, contentIds }) =>
  db('manifests').insert({
    revision,
    checksum,
    packs: JSON.stringify(packs),
    content_ids: JSON.stringify(contentIds),
  });
