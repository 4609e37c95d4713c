import { allRecords, recordOf } from '@fole/core';
import { applySync, takeSyncBatch } from '../store';
import { serverTold } from './syncSlice';

const BATCH = 500;

/** A server that was restored from a backup has lost records that it once acknowledged. */
async function resendSynced({ api, store }) {
  const { records, unsynced } = store.getState().progress;
  const synced = Object.entries(allRecords(records)).filter(([key]) => !recordOf(unsynced, key));
  let cursor = null;
  while (synced.length > 0) {
    ({ cursor } = await api('PUT /progress', {
      cursor,
      records: Object.fromEntries(synced.splice(0, BATCH)),
    }));
  }
}

/**
 * Sends what changed here and takes in what changed elsewhere, until both sides have it all.
 * @param {Map<string, string>} setAside Records that the server refused, with its reasons. They
 *   stay on the device, and are left out so that they cannot hold up the rest.
 */
export async function exchangeProgress({ api, store }, setAside) {
  let isDone = false;
  while (!isDone) {
    const waiting = store.dispatch(takeSyncBatch(BATCH + setAside.size));
    const sendable = Object.entries(waiting.records).filter(([key]) => !setAside.has(key));
    const records = Object.fromEntries(sendable.slice(0, BATCH));
    const utcOffset = store.getState().runtime.offset;
    try {
      const reply = await api('PUT /progress', { records, cursor: waiting.cursor, utcOffset });
      store.dispatch(applySync({ ...waiting, records }, reply));
      if (sendable.length > 0) store.dispatch(serverTold());
      isDone = !reply.more && sendable.length < BATCH;
    } catch (error) {
      if (error.code === 'invalid_records') {
        for (const { key, reason } of error.details.rejected) setAside.set(key, reason);
      } else if (error.code === 'unknown_cursor') {
        await resendSynced({ api, store });
        store.dispatch(applySync({ ...waiting, records: {} }, { cursor: null }));
      } else {
        throw error;
      }
    }
  }
}
