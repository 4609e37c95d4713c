const endsOn = (db) => db.raw(`to_char(roster.ends_on, 'YYYY-MM-DD') as "endsOn"`);

/** @returns {Promise<{email: string, endsOn: string|null}[]>} */
export const list = (db) => db('roster').orderBy('email').select('email', endsOn(db));

/** @returns {Promise<{claimed: boolean, listed: boolean, endsOn: string|null}|undefined>} */
export const standingOf = (db, accountId) =>
  db('accounts')
    .leftJoin('roster', 'roster.email', 'accounts.email')
    .where('accounts.id', accountId)
    .first('claimed_student as claimed', db.raw('roster.email is not null as listed'), endsOn(db));

/** Makes these students the whole roster, in one step. */
export const replace = (db, students) =>
  db.transaction(async (transaction) => {
    await transaction.raw('lock table roster in exclusive mode');
    await transaction('roster').delete();
    await transaction.raw(
      `insert into roster (email, ends_on)
       select * from jsonb_to_recordset(?) as student (email text, "endsOn" date)`,
      [JSON.stringify(students)],
    );
  });
