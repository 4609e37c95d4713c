import { addDays, HOUR, localDate, timeOn } from '../time.js';

const FREE_HEARTS = 5;
const DAILY_HEARTS = 200;
const REFILL_TIME = 4 * HOUR;

/**
 * The free hearts and a subscriber's daily ones are counted apart, so that gaining or losing
 * access needs no conversion.
 */
export const FULL_HEARTS = { missing: 0, waitingSince: null, spentToday: 0, spentOn: null };

function refillFree({ missing, waitingSince }, now) {
  // After the clock is set back, the wait is still no more than one refill.
  const since = Math.min(waitingSince ?? now, now);
  const regained = Math.floor((now - since) / REFILL_TIME);
  return regained >= missing
    ? { missing: 0, waitingSince: null }
    : { missing: missing - regained, waitingSince: since + regained * REFILL_TIME };
}

const refillDaily = ({ spentToday, spentOn }, date) =>
  spentOn === null || date > spentOn
    ? { spentToday: 0, spentOn: null }
    : { spentToday, spentOn: date };

/** The hearts with every refill up to now taken in. */
export const refillHearts = (hearts, { now, zone }) => ({
  ...refillFree(hearts, now),
  ...refillDaily(hearts, localDate(now, zone)),
});

/** @returns {{ count: number, max: number, nextAt: ?number }} `nextAt` is the next refill, if any */
export function heartsLeft(hearts, fullAccess, moment) {
  const { missing, waitingSince, spentToday, spentOn } = refillHearts(hearts, moment);
  if (fullAccess) {
    const nextAt = spentOn && timeOn(addDays(spentOn, 1), '00:00', moment.zone);
    return { count: DAILY_HEARTS - spentToday, max: DAILY_HEARTS, nextAt };
  }
  const nextAt = missing ? waitingSince + REFILL_TIME : null;
  return { count: FREE_HEARTS - missing, max: FREE_HEARTS, nextAt };
}

export function spendHeart(hearts, fullAccess, moment) {
  const current = refillHearts(hearts, moment);
  if (fullAccess) {
    const spentToday = Math.min(DAILY_HEARTS, current.spentToday + 1);
    return { ...current, spentToday, spentOn: localDate(moment.now, moment.zone) };
  }
  const missing = Math.min(FREE_HEARTS, current.missing + 1);
  return { ...current, missing, waitingSince: current.waitingSince ?? moment.now };
}
