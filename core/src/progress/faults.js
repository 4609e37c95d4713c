import { DAY, daysBetween, utcDate, weekOf } from '../time.js';
import {
  DAILY_GOALS,
  DAY_MARKS,
  isObject,
  kindOf,
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MAX_TALLY,
  MIN_EASE,
  REASONS,
  SLOTS,
  subjectOf,
  TALLIES,
} from './format.js';

// Each check takes (value, now) and returns what is wrong, or null.

/** Covers the furthest time zone and a clock that runs a day fast. */
const CLOCK_SLACK = 2 * DAY;
const EARLIEST_DATE = '2000-01-01';
const LONGEST_ID = 80;

const between = (least, most) => (value) =>
  Number.isFinite(value) && value >= least && value <= most
    ? null
    : `must be a number from ${least} to ${most}`;

const whole = (least, most) => (value) =>
  between(least, most)(value) ?? (Number.isInteger(value) ? null : 'must be a whole number');

const oneOf = (options) => (value) =>
  options.includes(value) ? null : `must be one of ${options.join(', ')}`;

const timeWithin = (ahead) => (value, now) => {
  if (!Number.isSafeInteger(value) || value < 0) return 'must be a time in milliseconds';
  return value > now + ahead + CLOCK_SLACK ? 'is too far in the future' : null;
};
const pastTime = timeWithin(0);

function date(value, now) {
  const time = /^\d{4}-\d\d-\d\d$/.test(value) ? Date.parse(value) : NaN;
  if (Number.isNaN(time) || utcDate(time) !== value) return 'must be a real date, as YYYY-MM-DD';
  return value < EARLIEST_DATE ? 'is too far in the past' : pastTime(time, now);
}

const id = (value) =>
  typeof value === 'string' && value.length <= LONGEST_ID && /^[\w.:ëç-]+$/i.test(value)
    ? null
    : `must be 1 to ${LONGEST_ID} letters, digits or hyphens`;

const named = (name, fault) => fault && `${name} ${fault}`;

function fields(checks, { optional = false } = {}) {
  const names = Object.keys(checks);
  return (value, now) => {
    if (!isObject(value)) return 'the value must be an object';
    const stray = Object.keys(value).find((name) => !names.includes(name));
    if (stray !== undefined) return `"${stray.slice(0, LONGEST_ID)}" is not one of its fields`;
    const faults = (optional ? Object.keys(value) : names).map((name) =>
      named(name, checks[name](value[name], now)),
    );
    return faults.find(Boolean) ?? null;
  };
}

/** Checks the parts of a key after its kind, in order. */
function keyFault(subject, checks, now) {
  const names = Object.keys(checks);
  const parts = subject.split('/');
  if (parts.length !== names.length) return `the key must end in ${names.join('/')}`;
  return fields(checks)(Object.fromEntries(names.map((name, index) => [name, parts[index]])), now);
}

const record = (keyChecks, valueCheck) => (subject, value, now) =>
  keyFault(subject, keyChecks, now) ?? valueCheck(value, now);

const plain = (check) => (value) => named('the value', check(value));

function marks(value) {
  if (!Array.isArray(value) || new Set(value).size < value.length) {
    return 'the value must be a list of different marks';
  }
  return named('each mark', value.map(oneOf(DAY_MARKS)).find(Boolean) ?? null);
}

/** A local date is at most a day from the UTC date, so it can lie just outside its UTC week. */
function weekFault(subject) {
  const [day, week] = subject.split('/');
  const distance = daysBetween(week, day);
  const fits = weekOf(week) === week && distance >= -1 && distance <= 7;
  return fits ? null : 'week must be the Monday of that date';
}

const count = whole(0, 1_000_000);
const tallies = Object.fromEntries(TALLIES.map((name) => [name, whole(0, MAX_TALLY)]));
const earned = record({ date, week: date, device: id }, fields(tallies, { optional: true }));

const CHOICES = new Map([
  ['goal', oneOf(DAILY_GOALS)],
  ['reason', oneOf(REASONS)],
  ['placement', whole(1, 72)],
  ...SLOTS.map((slot) => [slot, (value) => (value === null ? null : id(value))]),
]);

const choice = (subject, value, now) =>
  named('the choice', oneOf([...CHOICES.keys()])(subject)) ??
  fields({ value: CHOICES.get(subject), at: pastTime, device: id })(value, now);

const card = fields({
  ease: between(MIN_EASE, MAX_EASE),
  intervalDays: between(0, MAX_INTERVAL_DAYS),
  dueAt: timeWithin(MAX_INTERVAL_DAYS * DAY),
  lapses: count,
  correctStreak: count,
  reviewedAt: pastTime,
});

const KINDS = new Map([
  ['lesson', record({ id }, fields({ stars: whole(0, 3), attempts: count, at: pastTime }))],
  ['place', record({ id }, fields({ mastery: whole(0, 100), at: pastTime }))],
  ['story', record({ id }, plain(oneOf([true])))],
  ['best', record({ id }, plain(count))],
  ['bought', record({ id }, plain(count))],
  ['card', record({ id }, card)],
  ['day', record({ date }, marks)],
  ['freeze', record({ date, device: id }, fields({ count: whole(0, 100), leke: count }))],
  ['earned', (subject, value, now) => earned(subject, value, now) ?? weekFault(subject)],
  ['choice', choice],
]);

/**
 * Names what is wrong with a record that came from outside, or returns null. An id that the
 * course does not know is no fault: it may belong to a newer or older pack.
 */
export function recordFault(key, value, now) {
  if (typeof key !== 'string') return 'The key of a record must be text';
  const check = KINDS.get(kindOf(key));
  const fault = check ? check(subjectOf(key), value, now) : 'this is not a kind of progress';
  return fault && `${key.slice(0, 2 * LONGEST_ID)}: ${fault}`;
}
