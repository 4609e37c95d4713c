import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import * as accounts from '../models/accounts.js';
import * as sessions from '../models/sessions.js';
import * as signInCodes from '../models/signInCodes.js';
import { Refusal } from '../utils/Refusal.js';
import { digest, newInviteCode, newSignInCode, newToken, slowDigest } from '../utils/secrets.js';
import { signInMail } from './signInMail.js';

const CODE_MINUTES = 10;
const RESEND_SECONDS = 60;
const MAX_TRIES = 5;

const usedUp = () =>
  new Refusal(429, 'code_used_up', 'Too many incorrect codes. Please request a new code.');

const expired = () =>
  new Refusal(401, 'code_expired', 'That code has expired. Please request a new code.');

async function tooSoon(db, email, now) {
  const { resendAt = now } = (await signInCodes.find(db, email)) ?? {};
  const seconds = Math.max(1, Math.ceil((resendAt - now) / 1000));
  const message = `A code was just sent. You can request another in ${seconds} s.`;
  return new Refusal(429, 'code_just_sent', message, { retryAfterSeconds: seconds });
}

async function mailCode({ mailer, limits }, { email, caller, code }) {
  await limits.codesFromCaller.take(caller);
  await limits.codesToAddress.take(email);
  try {
    await mailer.send({ to: email, ...signInMail(code, CODE_MINUTES) });
  } catch (cause) {
    await limits.codesToAddress.giveBack(email);
    const message = 'We couldn’t send the e-mail. Check the address, or try again in a moment.';
    throw new Refusal(503, 'mail_unavailable', message, { cause });
  }
}

/** Mails a new code. The old one keeps working unless the new one really went out. */
export async function sendCode(context, { email, caller }) {
  const { db, limits, clock } = context;
  const now = clock();
  const resendAt = addSeconds(now, RESEND_SECONDS);
  await limits.codesFromCaller.check(caller);
  await limits.wrongCodes.check(email);
  if (!(await signInCodes.reserveSend(db, email, { now, resendAt }))) {
    throw await tooSoon(db, email, now);
  }

  const code = newSignInCode();
  const salt = newToken();
  const codeHash = await slowDigest(code, salt);
  try {
    await mailCode(context, { email, caller, code });
  } catch (error) {
    await signInCodes.releaseSend(db, email, now);
    throw error;
  }
  const expiresAt = addMinutes(now, CODE_MINUTES);
  await signInCodes.replace(db, email, { codeHash, salt, expiresAt, resendAt });
  return { expiresInSeconds: CODE_MINUTES * 60, resendInSeconds: RESEND_SECONDS };
}

/** Trades a right code for a token, making the account on its first sign-in. */
export async function redeemCode({ db, limits, clock }, { email, code }) {
  await limits.wrongCodes.check(email);
  const stored = await signInCodes.takeTry(db, email, { now: clock(), maxTries: MAX_TRIES });
  if (!stored) throw (await signInCodes.find(db, email))?.tries >= MAX_TRIES ? usedUp() : expired();

  await limits.wrongCodes.take(email);
  if ((await slowDigest(code, stored.salt)) !== stored.codeHash) {
    const triesLeft = MAX_TRIES - stored.tries;
    if (triesLeft === 0) throw usedUp();
    const message = `Incorrect code. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
    throw new Refusal(401, 'incorrect_code', message, { triesLeft });
  }
  await limits.wrongCodes.giveBack(email);

  return db.transaction(async (transaction) => {
    if (!(await signInCodes.redeem(transaction, email, stored.codeHash))) throw expired();
    const account = await accounts.findOrCreate(transaction, email, newInviteCode());
    const token = newToken();
    await sessions.create(transaction, digest(token), account.id);
    return { token, account };
  });
}

export const accountIdOf = ({ db }, token) => sessions.findAccountId(db, digest(token));

export const signOut = ({ db }, token) => sessions.remove(db, digest(token));
