import { DAY } from './time.js';

const OPEN_STATUSES = ['trial', 'active', 'grace', 'student'];
const OFFLINE_TRUST = 7 * DAY;
// The `unit` mode is limited by `canOpen` on its unit instead.
const FREE_MODES = [
  'review',
  'flashcards',
  'weakest',
  'listening',
  'words',
  'sounds',
  'phrases',
  'unit',
];

/**
 * The status that a cached entitlement has now. It is trusted for 7 days past its end, since a
 * renewal cannot be seen offline, but the server's "expired" holds at once.
 */
export function entitlementStatus(entitlement, now) {
  const { status = 'free', expiresAt } = entitlement ?? {};
  const lapsed = expiresAt && now > new Date(expiresAt).getTime() + OFFLINE_TRUST;
  return lapsed && OPEN_STATUSES.includes(status) ? 'expired' : status;
}

export const hasFullAccess = (entitlement, now) =>
  OPEN_STATUSES.includes(entitlementStatus(entitlement, now));

/** Whether a unit (with its story and practice) or a place opens. Access is the only lock. */
export const canOpen = (content, fullAccess) => content.free || fullAccess;

export const canPractise = (mode, fullAccess) => FREE_MODES.includes(mode) || fullAccess;
