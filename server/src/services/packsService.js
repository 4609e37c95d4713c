import { getContentType, hasFullAccess } from '@fole/core';
import { findLatestManifest, listChecksumsBefore } from '../models/manifests.js';
import { findPublishedFile, readPublishedFile } from '../models/publishedFiles.js';
import { findReleaseFile, readReleaseFile } from '../models/releaseFiles.js';
import { Refusal } from '../utils/Refusal.js';
import { getStoredEntitlement } from './entitlementService.js';

const MAX_REPLACED_CHECKSUMS = 50;
const EMPTY_MANIFEST = { checksum: null, publishedAt: null, packs: [], replaces: [] };

/** The latest manifest. `replaces` lists the checksums of its predecessors, newest first. */
export async function getPublishedManifest({ db }) {
  const latest = await findLatestManifest(db);
  if (!latest) return EMPTY_MANIFEST;
  const { revision, ...manifest } = latest;
  return { ...manifest, replaces: await listChecksumsBefore(db, revision, MAX_REPLACED_CHECKSUMS) };
}

/**
 * Looks `checksum` up in the published packs, then in the packs built with the release.
 * @returns {Promise<{free: boolean, contentType: string, readBytes: () => Promise<Buffer>}>}
 */
export async function getPackFile({ db, packsDirectory }, checksum) {
  const publishedFile = await findPublishedFile(db, checksum);
  if (publishedFile) return { ...publishedFile, readBytes: () => readPublishedFile(db, checksum) };

  const releaseFile = await findReleaseFile(packsDirectory, checksum);
  if (!releaseFile) throw new Refusal(404, 'no_such_file', 'The course has no such file.');
  return {
    free: releaseFile.free,
    contentType: getContentType(releaseFile.path),
    readBytes: () => readReleaseFile(packsDirectory, releaseFile.path),
  };
}

export async function assertFullAccess(context, accountId) {
  const entitlement = await getStoredEntitlement(context, accountId);
  if (hasFullAccess(entitlement, context.clock().getTime())) return;
  const message = 'This part of the course needs a subscription or student access.';
  throw new Refusal(403, 'no_access', message);
}
