import { DEVICE_SLICES } from '../deviceSlices';
import { NO_PROGRESS } from '../slices/progress';
import { bucketKey, bucketOf, cursorKey, sliceKey } from './layout';

function changedNames(before, after) {
  if (before === after) return [];
  const removed = Object.keys(before).filter((name) => !(name in after));
  return [...Object.keys(after).filter((name) => before[name] !== after[name]), ...removed];
}

function progressChanges(before, after, folder) {
  const changes = new Map();
  for (const part of ['records', 'unsynced']) {
    for (const shelf of changedNames(before[part], after[part])) {
      for (const bucket of changedNames(before[part][shelf], after[part][shelf])) {
        changes.set(bucketKey(folder, shelf, bucket), bucketOf(after, { shelf, bucket }));
      }
    }
  }
  if (before.cursor !== after.cursor) changes.set(cursorKey(folder), { cursor: after.cursor });
  return changes;
}

/**
 * What must be saved to get from one state to the next, by storage key: whole buckets of
 * records, and only the changed fields of a slice (`undefined` for a removed one).
 */
export function changesBetween(before, after) {
  const { folder } = after.owner;
  const known = before.owner.folder === folder ? before.progress : NO_PROGRESS;
  const changes = progressChanges(known, after.progress, folder);
  for (const { name } of DEVICE_SLICES) {
    const fields = changedNames(before[name], after[name]);
    const entries = fields.map((field) => [field, after[name][field]]);
    if (entries.length) changes.set(sliceKey(name), Object.fromEntries(entries));
  }
  return changes;
}
