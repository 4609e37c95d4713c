import { isObject } from '@fole/core';

const VERSION = 1;

export const sliceKey = (name) => `fole/device/${name}`;
export const folderPrefix = (folder) => `fole/progress/${folder}/`;
export const cursorKey = (folder) => `${folderPrefix(folder)}cursor`;
export const bucketKey = (folder, shelf, bucket) => `${folderPrefix(folder)}${shelf}/${bucket}`;
export const damagedKey = (key) => `fole/damaged/${key}`;

/** The `{ folder, shelf, bucket }` of a key that holds records, else null. */
export function parseBucketKey(key) {
  const [, , folder, shelf, bucket] = key.split('/');
  return bucket && key === bucketKey(folder, shelf, bucket) ? { folder, shelf, bucket } : null;
}

/** One bucket of the progress slice, as it is stored. */
export const bucketOf = ({ records, unsynced }, { shelf, bucket }) => ({
  records: records[shelf]?.[bucket] ?? {},
  unsynced: unsynced[shelf]?.[bucket] ?? {},
});

export const encode = (value) => JSON.stringify({ version: VERSION, value });

const unreadable = (key, reason) =>
  Object.assign(new Error(`The saved value ${key} is ${reason}`), { reason });

/** Throws an error whose `reason` is 'damaged', or 'newer' when a later release wrote the text. */
export function decode(key, text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    throw unreadable(key, 'damaged');
  }
  if (stored?.version > VERSION) throw unreadable(key, 'newer');
  const value = stored?.value;
  const parts = parseBucketKey(key) ? [value?.records, value?.unsynced] : [value];
  if (stored?.version !== VERSION || !parts.every(isObject)) throw unreadable(key, 'damaged');
  return value;
}
