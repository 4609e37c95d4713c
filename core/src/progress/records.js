// Progress is a set of keyed records, held as shelf → bucket → key → value. A change copies only
// its own small bucket, so its cost does not grow with the learner's history, and whoever saves or
// summarises progress can tell by identity which buckets are untouched.

import { kindOf, subjectOf } from './format.js';
import { mergeRecord, sameRecord } from './merge.js';

export const EMPTY_PROGRESS = { cards: {}, days: {}, course: {}, profile: {} };

function spread(key, buckets) {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 131 + key.charCodeAt(index)) % 65_521;
  }
  return String(hash % buckets);
}

/** The `[shelf, bucket]` of a key. Saved state is laid out by it, so it must not change. */
export function addressOf(key) {
  switch (kindOf(key)) {
    case 'card':
      return ['cards', spread(key, 128)];
    case 'day':
    case 'earned':
    case 'freeze':
      return ['days', subjectOf(key).slice(0, 'YYYY-MM'.length)];
    case 'choice':
    case 'bought':
      return ['profile', kindOf(key)];
    default:
      return ['course', spread(key, 16)];
  }
}

export function recordOf(progress, key) {
  const [shelf, bucket] = addressOf(key);
  return progress[shelf][bucket]?.[key];
}

/** Sets `[key, value]` entries without merging; `undefined` removes. Copies each bucket once. */
export function replaceRecords(progress, entries) {
  let next = progress;
  for (const [key, value] of entries) {
    const [shelf, bucket] = addressOf(key);
    if (next[shelf][bucket]?.[key] === value) continue;
    if (next === progress) next = { ...progress };
    if (next[shelf] === progress[shelf]) next[shelf] = { ...progress[shelf] };
    if (next[shelf][bucket] === progress[shelf][bucket]) {
      next[shelf][bucket] = { ...progress[shelf][bucket] };
    }
    if (value === undefined) delete next[shelf][bucket][key];
    else next[shelf][bucket][key] = value;
  }
  return next;
}

/** Merges `{ key: value }` records in. Returns the same object when they add nothing. */
export function withRecords(progress, records) {
  const changed = Object.entries(records).flatMap(([key, value]) => {
    const held = recordOf(progress, key);
    const merged = mergeRecord(key, held, value);
    return sameRecord(held, merged) ? [] : [[key, merged]];
  });
  return replaceRecords(progress, changed);
}

/** Every record, as `{ key: value }`. */
export const allRecords = (progress) =>
  Object.assign({}, ...Object.values(progress).flatMap((shelf) => Object.values(shelf)));

/** Remembers what `summarise` says of each bucket or shelf, which is safe as neither is mutated. */
export function remembered(summarise) {
  const summaries = new WeakMap();
  return (part) => {
    if (!summaries.has(part)) summaries.set(part, summarise(part));
    return summaries.get(part);
  };
}
