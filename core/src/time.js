// A time is milliseconds since 1970, and a date is 'YYYY-MM-DD'. A zone is a function from a time
// to its UTC offset in minutes, which needs no Intl support on a phone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The zone that this device is set to. */
export const deviceZone = (time) => -new Date(time).getTimezoneOffset();

export const utcDate = (time) => new Date(time).toISOString().slice(0, 10);

export const localDate = (time, zone) => utcDate(time + zone(time) * MINUTE);

export const addDays = (date, count) => utcDate(Date.parse(date) + count * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The Monday on or before a date. */
export const weekOf = (date) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/** The Monday that starts the UTC week of a time. */
export const utcWeek = (time) => weekOf(utcDate(time));

export const weekEndsAt = (time) => Date.parse(utcWeek(time)) + 7 * DAY;

/**
 * When the wall clock shows `clockTime` ('HH:mm') on a date. A time that a clock change repeats
 * is its first showing, and one that it skips comes as much later.
 */
export function timeOn(date, clockTime, zone) {
  const wall = Date.parse(`${date}T${clockTime}:00Z`);
  const candidates = [wall - DAY, wall + DAY].map((time) => wall - zone(time) * MINUTE);
  return candidates.find((time) => time + zone(time) * MINUTE === wall) ?? candidates[0];
}
