/** Undefined when this pair already has a Bravo on that day. */
export async function create(db, { fromUserId, toUserId, day, sentAt }) {
  const [bravo] = await db('bravos')
    .insert({ from_id: fromUserId, to_id: toUserId, day, sent_at: sentAt })
    .onConflict()
    .ignore()
    .returning(['id', 'from_id as fromUserId', 'to_id as toUserId', 'sent_at as sentAt']);
  return bravo;
}

export const removeBefore = (db, day) => db('bravos').where('day', '<', day).delete();
