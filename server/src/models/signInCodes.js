// Each step is one statement, so simultaneous requests to any server copy cannot both win it.
const TABLE = 'sign_in_codes';

export const find = (db, email) =>
  db(TABLE).where({ email }).first('resend_at as resendAt', 'tries');

/** Takes the address's turn to be sent a code. False when the last one was too recent. */
export async function reserveSend(db, email, { now, resendAt }) {
  const rows = await db(TABLE)
    .insert({ email, resend_at: resendAt })
    .onConflict('email')
    .merge(['resend_at'])
    .where(`${TABLE}.resend_at`, '<=', now)
    .returning('email');
  return rows.length > 0;
}

export const releaseSend = (db, email, now) =>
  db(TABLE).where({ email }).update({ resend_at: now });

export const replace = (db, email, { codeHash, salt, expiresAt, resendAt }) =>
  db(TABLE)
    .insert({
      email,
      code_hash: codeHash,
      salt,
      tries: 0,
      expires_at: expiresAt,
      resend_at: resendAt,
    })
    .onConflict('email')
    .merge();

/** Counts a try before it is judged. Undefined when the code is missing, expired or used up. */
export async function takeTry(db, email, { now, maxTries }) {
  const [code] = await db(TABLE)
    .where({ email })
    .where('tries', '<', maxTries)
    .where('expires_at', '>', now)
    .increment('tries')
    .returning(['code_hash as codeHash', 'salt', 'tries']);
  return code;
}

/** True for the one caller that gets to use the code. */
export const redeem = async (db, email, codeHash) =>
  (await db(TABLE).where({ email, code_hash: codeHash }).delete()) > 0;

export const removeOlderThan = (db, time) => db(TABLE).where('resend_at', '<', time).delete();
