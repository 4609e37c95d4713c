import { sortedBy } from '../lists.js';
import { monthSummaries, monthSummary } from '../progress/days.js';
import { remembered } from '../progress/records.js';
import { addDays, daysBetween } from '../time.js';

export const MAX_FREEZES = 2;
const TIERS = [100, 30, 7, 1, 0];

// A run is an unbroken stretch of met or frozen dates. Its length counts the met ones.

function joinRuns(runs) {
  const joined = [];
  for (const run of [...runs].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = joined[joined.length - 1];
    if (last && daysBetween(last.to, run.from) <= 1) {
      last.to = run.to;
      last.length += run.length;
      last.lastMet = run.lastMet ?? last.lastMet;
    } else {
      joined.push({ ...run });
    }
  }
  return joined;
}

const runsOfDates = ({ met, frozen }) =>
  joinRuns([
    ...met.map((date) => ({ from: date, to: date, length: 1, lastMet: date })),
    ...frozen.map((date) => ({ from: date, to: date, length: 0, lastMet: null })),
  ]);

const runsInMonth = remembered((bucket) => runsOfDates(monthSummary(bucket)));
const runsOfDays = remembered((days) => joinRuns(Object.values(days).flatMap(runsInMonth)));

function streakOfRuns(runs, today) {
  // After a flight west, the date last met can be tomorrow.
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const live = runs.filter((run) => run.to >= yesterday && run.from <= tomorrow);
  const longestOf = (list) => list.reduce((most, run) => Math.max(most, run.length), 0);
  return {
    current: longestOf(live),
    longest: longestOf(runs),
    lastActiveDate: runs.reduce((date, run) => run.lastMet ?? date, null),
  };
}

/** Which streak screen a count gets: 0, 1, 7, 30 or 100. */
export const streakTier = (days) => TIERS.find((tier) => days >= tier);

/** The purchase dates of the unused freezes, oldest first. */
function unusedFreezes(progress) {
  const events = monthSummaries(progress).flatMap((month) => [
    ...month.freezesBought,
    ...month.frozen.map((date) => ({ date, count: -1 })),
  ]);
  const held = [];
  for (const { date, count } of sortedBy(events, (event) => [event.date, -event.count])) {
    // If two offline devices used one freeze twice, a later purchase does not pay for it.
    if (count < 0) held.shift();
    else held.push(...Array(count).fill(date));
  }
  return held;
}

export const freezesOwned = (progress) => Math.min(MAX_FREEZES, unusedFreezes(progress).length);

export const learnerStreak = (progress, today) => ({
  ...streakOfRuns(runsOfDays(progress.days), today),
  freezesOwned: freezesOwned(progress),
});

/**
 * The changes that spend freezes on the dates missed before today. They are spent only if that
 * saves the streak, and never on a date from before they were bought.
 */
export function coverMissedDates(progress, today) {
  const last = runsOfDays(progress.days)
    .filter((run) => run.from < today)
    .pop();
  const count = last ? daysBetween(last.to, today) - 1 : 0;
  if (count < 1 || count > freezesOwned(progress)) return {};

  const boughtOn = unusedFreezes(progress);
  const missed = Array.from({ length: count }, (_, index) => addDays(last.to, index + 1));
  if (missed.some((date, index) => date < boughtOn[index])) return {};
  return Object.fromEntries(missed.map((date) => [`day/${date}`, ['frozen']]));
}
