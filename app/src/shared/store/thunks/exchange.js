import { allRecords, parseProgressFile, recordOf, writeProgressFile } from '@fole/core';
import { selectProgress } from '../selectors';
import { recordsChanged, recordsMerged } from '../slices/progress';
import { planOutdated } from '../slices/today';
import { settleToday, timed } from './clock';

/** Dispatches a merge of progress made elsewhere, which may complete or outdate today's plan. */
const takeIn = timed((merge, { dispatch, getState, progress }) => {
  dispatch(merge);
  const { cards, course } = selectProgress(getState());
  if (cards !== progress.cards || course !== progress.course) dispatch(planOutdated());
  dispatch(settleToday());
});

/** Up to `limit` records that the server lacks, with the cursor to send beside them. */
export const takeSyncBatch =
  (limit = Infinity) =>
  (dispatch, getState) => {
    const { owner, progress } = getState();
    const keys = Object.keys(allRecords(progress.unsynced));
    const entries = keys.slice(0, limit).map((key) => [key, recordOf(progress.records, key)]);
    return {
      ownerId: owner.userId,
      cursor: progress.cursor,
      records: Object.fromEntries(entries),
      more: keys.length > limit,
    };
  };

/** Acknowledges a batch and merges the server's reply, unless the owner has changed meanwhile. */
export const applySync =
  (batch, { records = {}, cursor }) =>
  (dispatch, getState) => {
    if (batch.ownerId === null || batch.ownerId !== getState().owner.userId) return;
    dispatch(recordsMerged({ records: batch.records }));
    dispatch(takeIn(recordsMerged({ records, cursor })));
  };

/** Returns the text of a progress file. */
export const exportProgress = () => (dispatch, getState) =>
  writeProgressFile(selectProgress(getState()));

/** Merges a progress file in whole or not at all. `count` is how many records it added to. */
export const importProgress = timed((text, { dispatch, getState, progress, moment }) => {
  const file = parseProgressFile(text, moment.now);
  if (!file.ok) return file;
  dispatch(takeIn(recordsChanged(file.records)));
  const merged = selectProgress(getState());
  const changed = (key) => recordOf(merged, key) !== recordOf(progress, key);
  return { ok: true, count: Object.keys(file.records).filter(changed).length };
});
