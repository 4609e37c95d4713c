// The few figures that friends see. They are kept up on each write, so that reading them costs
// the same after ten years as on the first day.
import { addDays, DAY, dayOfRecord, MINUTE, utcDate, utcWeek, xpOfRecord } from '@fole/core';

/**
 * @typedef {object} Summary
 * @property {number} [utcOffset] minutes east of UTC, to tell when the learner's day ends
 * @property {number} [recordCount]
 * @property {Record<string, number>} [weeks] XP by UTC week, from the week of the last write on
 * @property {{count: number, until: string}} [streak] the latest run of met or frozen dates
 * @property {{from: string, until: string}} [metRun] the latest run of met dates
 */

function countedDay(key, value) {
  const day = value === undefined ? null : dayOfRecord(key, value);
  return day?.met || day?.frozen ? day : null;
}

/** The dates that these records newly meet or freeze, in order. */
const newDays = (records, stored = {}) =>
  Object.keys(records)
    .filter((key) => countedDay(key, records[key])?.met !== countedDay(key, stored[key])?.met)
    .sort()
    .map((key) => countedDay(key, records[key]));

function afterDay({ streak, metRun }, { date, met }) {
  const eve = addDays(date, -1);
  return {
    streak: { count: (streak?.until === eve ? streak.count : 0) + (met ? 1 : 0), until: date },
    metRun: met ? { from: metRun?.until === eve ? metRun.from : date, until: date } : metRun,
  };
}

function weeksAfter(weeks, { changed, stored, now }) {
  const totals = { ...weeks };
  for (const [key, value] of Object.entries(changed)) {
    const earned = xpOfRecord(key, value);
    if (!earned) continue;
    const counted = key in stored ? xpOfRecord(key, stored[key]).xp : 0;
    totals[earned.week] = (totals[earned.week] ?? 0) + earned.xp - counted;
  }
  const thisWeek = utcWeek(now);
  return Object.fromEntries(Object.entries(totals).filter(([week]) => week >= thisWeek));
}

/**
 * The summary once the `changed` records have replaced the `stored` ones. History is read, through
 * `readDays`, only when a date arrives after a later one.
 * @param {Summary} summary
 * @returns {Promise<Summary>}
 */
export async function summaryAfter(summary, { changed, stored, utcOffset, now, readDays }) {
  const days = newDays(changed, stored);
  const isLate = days.length > 0 && summary.streak && days[0].date <= summary.streak.until;
  const { streak, metRun } = isLate
    ? newDays({ ...(await readDays()), ...changed }).reduce(afterDay, {})
    : days.reduce(afterDay, summary);
  const added = Object.keys(changed).filter((key) => !(key in stored));
  return {
    utcOffset: utcOffset ?? summary.utcOffset,
    recordCount: (summary.recordCount ?? 0) + added.length,
    weeks: weeksAfter(summary.weeks, { changed, stored, now }),
    streak,
    metRun,
  };
}

/** A run lives until its owner has let a whole day of their own go by. */
const isLive = (run, { utcOffset = 0 }, now) =>
  Boolean(run) && run.until >= utcDate(now + utcOffset * MINUTE - DAY);

export const currentStreak = (summary, now) =>
  isLive(summary.streak, summary, now) ? summary.streak.count : 0;

export const xpInWeek = (summary, week) => summary.weeks?.[week] ?? 0;

/** The run of dates on which both met their goal. */
export function streakTogether(one, other, now) {
  if (!isLive(one.metRun, one, now) || !isLive(other.metRun, other, now)) return 0;
  const from = Math.max(Date.parse(one.metRun.from), Date.parse(other.metRun.from));
  const until = Math.min(Date.parse(one.metRun.until), Date.parse(other.metRun.until));
  return Math.max(0, (until - from) / DAY + 1);
}
