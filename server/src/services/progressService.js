import { mergeRecord, recordFault, sameRecord } from '@fole/core';
import * as accounts from '../models/accounts.js';
import * as progress from '../models/progress.js';
import { Refusal, signedOut } from '../utils/Refusal.js';
import { summaryAfter } from './summary.js';

export const RECORDS_PER_CALL = 1000;
const RECORDS_PER_ACCOUNT = 200_000;

function refuseFaults(records, now) {
  const rejected = Object.entries(records)
    .map(([key, value]) => ({ key, reason: recordFault(key, value, now) }))
    .filter(({ reason }) => reason);
  if (rejected.length === 0) return;
  throw new Refusal(422, 'invalid_records', rejected[0].reason, { rejected });
}

const differingFrom = (known, records) =>
  Object.fromEntries(
    Object.entries(records).filter(
      ([key, value]) => !(key in known && sameRecord(value, known[key])),
    ),
  );

/** One read, and one write if there is news. Null when another sync wrote in between. */
async function trySync(db, accountId, { records, cursor, utcOffset, now }) {
  const keys = Object.keys(records);
  const view = await progress.read(db, accountId, { keys, cursor, limit: RECORDS_PER_CALL });
  if (!view) throw signedOut();
  const { revision, stored, newer } = view;
  if (cursor > revision) {
    const message = 'cursor: the server has no such point. Send every record again, without it.';
    throw new Refusal(409, 'unknown_cursor', message);
  }

  const merged = Object.fromEntries(
    keys.map((key) => [key, mergeRecord(key, stored[key], records[key])]),
  );
  const changed = differingFrom(stored, merged);
  const count = Object.keys(changed).length;
  if (count > 0) {
    const readDays = () => progress.readDays(db, accountId);
    const summary = await summaryAfter(view.summary, { changed, stored, utcOffset, now, readDays });
    if (summary.recordCount > RECORDS_PER_ACCOUNT) {
      throw new Refusal(
        422,
        'account_full',
        `An account holds at most ${RECORDS_PER_ACCOUNT} records.`,
      );
    }
    if (!(await progress.write(db, accountId, { revision, records: changed, summary })))
      return null;
  }

  const reached = newer.at(-1)?.revision ?? revision;
  const more = reached < revision;
  const news = Object.fromEntries(newer.map(({ key, value }) => [key, value]));
  return {
    records: differingFrom(records, { ...news, ...merged }),
    cursor: more ? reached : revision + count,
    more,
  };
}

/** Merges what the app sent, and answers with what it lacks. */
export async function syncProgress({ db, clock }, accountId, { records, cursor, utcOffset }) {
  const request = { records, cursor: cursor ?? 0, utcOffset, now: clock().getTime() };
  refuseFaults(records, request.now);
  // Two devices rarely sync in the same instant, so only the one that lost pays for a lock.
  return (
    (await trySync(db, accountId, request)) ??
    db.transaction(async (transaction) => {
      await accounts.lock(transaction, [accountId]);
      return trySync(transaction, accountId, request);
    })
  );
}
