import { compareRanks } from '../lists.js';
import { kindOf } from './format.js';

const union = (a, b) => [...new Set([...a, ...b])].sort();

const maxByField = (a, b) =>
  Object.fromEntries(
    union(Object.keys(a), Object.keys(b)).map((name) => [
      name,
      Math.max(a[name] ?? 0, b[name] ?? 0),
    ]),
  );

// A rank takes in everything that it decides, so that a tie means equal values.
const highest = (rankOf) => (a, b) => (compareRanks(rankOf(a), rankOf(b)) >= 0 ? a : b);

const latestReview = highest((card) => [
  card.reviewedAt,
  -card.dueAt,
  card.intervalDays,
  card.ease,
  card.correctStreak,
]);

const MERGES = new Map([
  ['lesson', maxByField],
  ['place', maxByField],
  ['earned', maxByField],
  ['freeze', maxByField],
  ['best', Math.max],
  ['bought', Math.max],
  ['story', () => true],
  ['day', union],
  ['choice', highest((choice) => [choice.at, choice.device, JSON.stringify(choice.value)])],
  ['card', (a, b) => ({ ...latestReview(a, b), lapses: Math.max(a.lapses, b.lapses) })],
]);

const mergeUnknownKind = highest((value) => [JSON.stringify(value)]);

/**
 * Joins two values of one record, either of which may be missing. Order, grouping and repetition
 * never change the result, so the app and the server agree however often they exchange records.
 */
export function mergeRecord(key, a, b) {
  const merge = MERGES.get(kindOf(key)) ?? mergeUnknownKind;
  return merge(a ?? b, b ?? a);
}

/** Whether two values say the same, whatever the order of their fields. */
export function sameRecord(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const names = Object.keys(a);
  return (
    names.length === Object.keys(b).length && names.every((name) => sameRecord(a[name], b[name]))
  );
}
