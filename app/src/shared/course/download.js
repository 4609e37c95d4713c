import { MINUTE } from '@fole/core';
import { apiAddress } from '../api/address';
import { selectUserId } from '../api/api';
import { tokens } from '../api/tokens';
import { selectFullAccess } from '../store';
import { computeChecksum } from './checksum';
import { PackError } from './PackError';

// Long enough for the largest file on a slow connection.
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;

async function fetchBytes(url, options) {
  try {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    const response = await fetch(url, { ...options, signal });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new PackError('network', `GET ${url} failed: ${cause.message}`, { cause });
  }
}

/** The bytes at `url`. Rejects with a PackError unless their SHA-256 is `expectedChecksum`. */
export async function fetchVerifiedBytes(url, expectedChecksum, options) {
  const bytes = await fetchBytes(url, options);
  const checksum = await computeChecksum(bytes);
  if (checksum !== expectedChecksum) {
    throw new PackError('checksum', `${url} has checksum ${checksum}, not ${expectedChecksum}.`);
  }
  return bytes;
}

/** Returns `downloadFile(file)`, which fetches a pack file from the API at `apiUrl`. */
export function createFileDownloader(apiUrl, store) {
  async function getHeaders({ path, free }) {
    if (free) return {};
    const state = store.getState();
    const userId = selectUserId(state);
    if (!userId || !selectFullAccess(state)) {
      throw new PackError('network', `${path} requires a signed-in account with full access.`);
    }
    return { Authorization: `Bearer ${await tokens.read(userId)}` };
  }

  return async function downloadFile(file) {
    if (!apiUrl) throw new PackError('network', `Cannot download ${file.path}: apiUrl is not set.`);
    const url = `${apiAddress(apiUrl)}/packs/files/${file.checksum}`;
    const headers = await getHeaders(file);
    return fetchVerifiedBytes(url, file.checksum, { headers, cache: 'no-store' });
  };
}
