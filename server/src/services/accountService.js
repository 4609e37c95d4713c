import * as accounts from '../models/accounts.js';
import { signedOut } from '../utils/Refusal.js';

export async function getAccount({ db }, accountId) {
  const account = await accounts.find(db, accountId);
  if (!account) throw signedOut();
  return account;
}

export async function rename(context, accountId, displayName) {
  await accounts.setDisplayName(context.db, accountId, displayName);
  return getAccount(context, accountId);
}

export const deleteAccount = ({ db }, accountId) => accounts.remove(db, accountId);
