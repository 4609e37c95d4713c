import { preparedQuery } from '../config/database.js';

const byTokenHash = preparedQuery(
  'session',
  'select account_id from sessions where token_hash = :tokenHash',
);

export const findAccountId = async (db, tokenHash) =>
  (await byTokenHash(db, { tokenHash }))[0]?.account_id;

export const create = (db, tokenHash, accountId) =>
  db('sessions').insert({ token_hash: tokenHash, account_id: accountId });

export const remove = (db, tokenHash) => db('sessions').where({ token_hash: tokenHash }).delete();
