import {
  allRecords,
  EMPTY_PROGRESS,
  recordOf,
  replaceRecords,
  sameRecord,
  withRecords,
} from '@fole/core';
import { createAction } from '@reduxjs/toolkit';
import { ownerChanged } from '../actions';

/** `unsynced` has the layout of `records`, with `true` for each that the server has yet to get. */
export const NO_PROGRESS = { records: EMPTY_PROGRESS, unsynced: EMPTY_PROGRESS, cursor: null };

const asUnsynced = (records) => ({
  records,
  unsynced: Object.fromEntries(Object.keys(records).map((key) => [key, true])),
});

/** Takes `{ records, unsynced?, cursor? }`. A record not named in `unsynced` is on the server. */
export const recordsMerged = createAction('progress/recordsMerged');

/** Records that were changed on this device. */
export const recordsChanged = (records) => recordsMerged(asUnsynced(records));

/**
 * Merges records in. One counts as synced only if the server is known to hold its merged value,
 * so acknowledging a record that has changed since it was sent leaves it waiting.
 */
export function joinProgress(progress, { records, unsynced = {}, cursor = progress.cursor }) {
  const merged = withRecords(progress.records, records);
  const flags = Object.keys(records).map((key) => {
    const value = recordOf(merged, key);
    const wasSynced =
      value === recordOf(progress.records, key) && !recordOf(progress.unsynced, key);
    const synced = wasSynced || (!unsynced[key] && sameRecord(value, records[key]));
    return [key, synced ? undefined : true];
  });
  const next = { records: merged, unsynced: replaceRecords(progress.unsynced, flags), cursor };
  return Object.keys(next).every((name) => next[name] === progress[name]) ? progress : next;
}

// A plain reducer, because Immer would walk and freeze every record of a long history.
export function progressReducer(progress = NO_PROGRESS, action) {
  if (recordsMerged.match(action)) return joinProgress(progress, action.payload);
  if (ownerChanged.match(action)) {
    const { saved = NO_PROGRESS, carried } = action.payload;
    return carried ? joinProgress(saved, asUnsynced(allRecords(progress.records))) : saved;
  }
  return progress;
}
