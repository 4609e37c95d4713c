import { marksOn } from '../progress/days.js';
import { addDays, localDate, timeOn } from '../time.js';

const DAYS_AHEAD = 30;

/**
 * When to remind over the next 30 days: at `clockTime` ('HH:mm') on each date whose goal is not
 * met. Each is a notification of its own, so that skipping today never cancels tomorrow.
 */
export function reminderTimes(progress, clockTime, { now, zone }) {
  const today = localDate(now, zone);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, index) => addDays(today, index))
    .filter((date) => !marksOn(progress, date).includes('met'))
    .map((date) => timeOn(date, clockTime, zone))
    .filter((time) => time > now)
    .slice(0, DAYS_AHEAD);
}
