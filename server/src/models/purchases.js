/** The account's purchases, oldest first. */
export const listFor = (db, accountId) =>
  db('purchases')
    .where({ account_id: accountId })
    .orderBy(['created_at', 'id'])
    .select('id', 'receipt', 'status', 'expires_at as expiresAt');

/** Saves what the store said. False when the purchase belongs to another account. */
export async function save(db, accountId, { id, receipt, status, expiresAt }) {
  const rows = await db('purchases')
    .insert({ id, account_id: accountId, receipt, status, expires_at: expiresAt })
    .onConflict('id')
    .merge(['receipt', 'status', 'expires_at'])
    .where('purchases.account_id', accountId)
    .returning('id');
  return rows.length > 0;
}
