const openCache = () => caches.open('fole-course');
const getCacheKey = (checksum) => `/course/${checksum}`;

export async function listStoredChecksums() {
  const cache = await openCache();
  const requests = await cache.keys();
  return requests.map(({ url }) => url.split('/').at(-1));
}

/** The downloaded file with this `checksum` as a Blob, or undefined. */
export async function openStoredFile(checksum) {
  const cache = await openCache();
  const response = await cache.match(getCacheKey(checksum));
  return response?.blob();
}

export async function storeFile(checksum, bytes) {
  const cache = await openCache();
  await cache.put(getCacheKey(checksum), new Response(bytes));
}

/** Succeeds even over the storage quota, so that a lesson still opens online. */
export async function storeAndOpenFile(checksum, bytes) {
  await Promise.allSettled([storeFile(checksum, bytes)]);
  return new Blob([bytes]);
}

export async function deleteStoredFile(checksum) {
  const cache = await openCache();
  await cache.delete(getCacheKey(checksum));
}
