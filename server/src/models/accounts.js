const PROFILE = ['id', 'email', 'display_name as displayName'];

export async function findOrCreate(db, email, inviteCode) {
  const [account] = await db('accounts')
    .insert({ email, invite_code: inviteCode })
    .onConflict('email')
    .merge(['email'])
    .returning(PROFILE);
  return account;
}

export const find = (db, id) => db('accounts').where({ id }).first(PROFILE);

export const findByInviteCode = (db, inviteCode) =>
  db('accounts').where({ invite_code: inviteCode }).first(PROFILE);

/** Holds these accounts until the transaction ends, always in one order. */
export const lock = (transaction, ids) =>
  transaction('accounts').whereIn('id', ids).orderBy('id').forNoKeyUpdate().select('id');

const update = (db, id, columns) => db('accounts').where({ id }).update(columns);

export const setDisplayName = (db, id, name) => update(db, id, { display_name: name });

export const setInviteCode = (db, id, code) => update(db, id, { invite_code: code });

export const setQuestWeek = (db, id, week) => update(db, id, { quest_week: week });

export const markStudent = (db, id) => update(db, id, { claimed_student: true });

/** Everything else that the account holds goes with it, by cascade. */
export const remove = (db, id) =>
  db.raw(
    `with gone as (delete from accounts where id = ? returning email)
     delete from sign_in_codes where email in (select email from gone)`,
    [id],
  );
