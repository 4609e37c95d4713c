const openCache = () => caches.open('fole-course');
const getCacheKey = (name) => `/course/${name}`;

export async function listStoredNames() {
  const cache = await openCache();
  const requests = await cache.keys();
  return requests.map(({ url }) => url.split('/').at(-1));
}

/** The stored file with this `name` as a Blob, or undefined. */
export async function openStoredFile(name) {
  const cache = await openCache();
  const response = await cache.match(getCacheKey(name));
  return response?.blob();
}

export async function storeFile(name, bytes) {
  const cache = await openCache();
  await cache.put(getCacheKey(name), new Response(bytes));
}

/** Succeeds even over the storage quota, so that a lesson still opens online. */
export async function storeAndOpenFile(name, bytes) {
  await Promise.allSettled([storeFile(name, bytes)]);
  return new Blob([bytes]);
}

export async function deleteStoredFile(name) {
  const cache = await openCache();
  await cache.delete(getCacheKey(name));
}
