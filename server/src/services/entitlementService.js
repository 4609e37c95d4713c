import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import * as accounts from '../models/accounts.js';
import * as purchases from '../models/purchases.js';
import * as roster from '../models/roster.js';
import { Refusal } from '../utils/Refusal.js';
import { askStore } from './purchaseVerifier.js';

const STUDENT_DAYS = 30;
const FREE = { status: 'free', expiresAt: null, source: 'store' };

/** What the roster grants now: 30 days from each check, up to the end of the student's last day. */
function schoolGrant({ listed, endsOn }, now) {
  const ends = [addHours(now, listed ? STUDENT_DAYS * 24 : 0)];
  if (endsOn) ends.push(new Date(`${endsOn}T23:59:59.999Z`));
  const expiresAt = min(ends);
  return { status: expiresAt > now ? 'student' : 'expired', expiresAt, source: 'school' };
}

/** Only an account's first purchase may be a free week. A later one counts from its first charge. */
function storeGrant({ status, expiresAt }, isFirst, now) {
  const isLive = status !== 'expired' && expiresAt > now && (status !== 'trial' || isFirst);
  return isLive
    ? { status, expiresAt, source: 'store' }
    : { status: 'expired', expiresAt: min([expiresAt, now]), source: 'store' };
}

async function entitlementFrom({ db, clock }, accountId, held) {
  const now = clock();
  const standing = await roster.standingOf(db, accountId);
  const grants = held
    .map((purchase, index) => storeGrant(purchase, index === 0, now))
    .sort((a, b) => b.expiresAt - a.expiresAt);
  const school = standing?.claimed ? [schoolGrant(standing, now)] : [];
  const live = [...school, ...grants].find(({ status }) => status !== 'expired');
  return { ...(live ?? grants[0] ?? school[0] ?? FREE), freeWeekAvailable: held.length === 0 };
}

const storeUnavailable = (cause) =>
  new Refusal(
    503,
    'store_unavailable',
    'The store isn’t answering. Your purchase is safe, and Fole will check again.',
    { cause },
  );

async function recheck({ db, purchaseVerifier, logger }, accountId, purchase) {
  if (!purchaseVerifier) return purchase;
  let confirmation;
  try {
    confirmation = await askStore(purchaseVerifier, purchase.receipt);
  } catch (error) {
    logger.warn({ err: error }, 'store_unavailable');
    return { ...purchase, unchecked: true };
  }
  const current = { ...purchase, ...(confirmation ?? { status: 'expired' }), id: purchase.id };
  await purchases.save(db, accountId, current);
  return current;
}

/** The account's access now, checked afresh against the store and the roster. */
export async function getEntitlement(context, accountId) {
  const stored = await purchases.listFor(context.db, accountId);
  const held = await Promise.all(stored.map((purchase) => recheck(context, accountId, purchase)));
  const entitlement = await entitlementFrom(context, accountId, held);
  // "Expired" ends the app's offline trust, so it is not said of a purchase that may have renewed.
  const mayHaveRenewed = held.some(({ unchecked, status }) => unchecked && status !== 'expired');
  if (entitlement.status === 'expired' && mayHaveRenewed) throw storeUnavailable();
  return entitlement;
}

/** The account's access by the store's last answer, for calls too frequent to ask it each time. */
export const getStoredEntitlement = async (context, accountId) =>
  entitlementFrom(context, accountId, await purchases.listFor(context.db, accountId));

/** Ties a purchase to the account, once the store has confirmed it. */
export async function confirmPurchase(context, accountId, receipt) {
  const { db, purchaseVerifier } = context;
  const confirmation =
    purchaseVerifier &&
    (await askStore(purchaseVerifier, receipt).catch((cause) => {
      throw storeUnavailable(cause);
    }));
  if (!confirmation) {
    throw new Refusal(422, 'purchase_unconfirmed', 'The store did not confirm this purchase.');
  }
  if (!(await purchases.save(db, accountId, { ...confirmation, receipt }))) {
    const message = 'This subscription belongs to another Fole account. Sign in to that one.';
    throw new Refusal(409, 'purchase_taken', message);
  }
  return getStoredEntitlement(context, accountId);
}

export async function claimStudentAccess(context, accountId) {
  const standing = await roster.standingOf(context.db, accountId);
  if (!standing?.listed) {
    const message =
      'This address isn’t on the school’s student list. Ask the school to add it, or sign in with the address they have.';
    throw new Refusal(403, 'not_on_roster', message);
  }
  if (schoolGrant(standing, context.clock()).status === 'expired') {
    const message = 'Your time at the school has ended. Ask the school to extend it.';
    throw new Refusal(403, 'enrolment_ended', message);
  }
  await accounts.markStudent(context.db, accountId);
  return getStoredEntitlement(context, accountId);
}
