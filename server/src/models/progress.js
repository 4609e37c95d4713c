import { preparedQuery } from '../config/database.js';

const snapshot = preparedQuery(
  'progress snapshot',
  `select revision, summary,
     (select json_object_agg(key, value) from progress_records
       where account_id = a.id and key = any(:keys)) as stored,
     (select json_agg(page) from (
        select key, value, revision from progress_records
         where account_id = a.id and revision > :cursor
         order by revision limit :limit) page) as newer
   from accounts a where id = :accountId`,
);

const advance = preparedQuery(
  'progress advance',
  `with account as (
     update accounts set revision = revision + :count, summary = :summary
      where id = :accountId and revision = :revision returning id
   ), written as (
     insert into progress_records (account_id, key, value, revision)
     select id, key, value, :revision + ordinality from account, jsonb_each(:records) with ordinality
     on conflict (account_id, key) do update set value = excluded.value, revision = excluded.revision
   )
   select id from account`,
);

/**
 * One consistent view of the account: its revision and summary, the records stored under `keys`,
 * and the first `limit` records that changed after `cursor`.
 */
export async function read(db, accountId, { keys, cursor, limit }) {
  const [row] = await snapshot(db, { accountId, keys, cursor, limit });
  return row && { ...row, stored: row.stored ?? {}, newer: row.newer ?? [] };
}

/** Writes the records and summary together. False when the account has moved on from `revision`. */
export async function write(db, accountId, { revision, records, summary }) {
  const rows = await advance(db, {
    accountId,
    revision,
    count: Object.keys(records).length,
    records: JSON.stringify(records),
    summary: JSON.stringify(summary),
  });
  return rows.length > 0;
}

/** Every day record of the account, by key. */
export async function readDays(db, accountId) {
  const rows = await db('progress_records')
    .where({ account_id: accountId })
    .whereLike('key', 'day/%')
    .select('key', 'value');
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}
