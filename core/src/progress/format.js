// The names and bounds that records may hold. docs/saved-state.md describes each kind of record.

export const REASONS = ['partner', 'family', 'roots', 'travel', 'other'];
export const DAILY_GOALS = [10, 20, 30, 50];
export const SLOTS = ['head', 'neck', 'icon'];

export const QUEST_MARKS = ['quest1', 'quest2', 'quest3'];
export const DAY_MARKS = ['friendQuest', 'frozen', 'met', 'plan', ...QUEST_MARKS];

/** What an `earned` record counts. */
export const TALLIES = [
  'xp',
  'leke',
  'stars',
  'lessons',
  'perfect',
  'combos',
  'talks',
  'reviews',
  'stories',
  'rounds',
];

/** More than anyone earns on one date: over 1,300 perfect lessons. */
export const MAX_TALLY = 20_000;

export const MIN_EASE = 1.3;
export const MAX_EASE = 3;
export const MAX_INTERVAL_DAYS = 365;

export const kindOf = (key) => key.split('/', 1)[0];

/** What follows the kind in a key. */
export const subjectOf = (key) => key.slice(kindOf(key).length + 1);

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The XP that one record holds, with its local date and UTC week, or null. */
export function xpOfRecord(key, value) {
  const [kind, date, week] = key.split('/');
  return kind === 'earned' ? { date, week, xp: value.xp ?? 0 } : null;
}

/** What one record says about the streak, or null. */
export function dayOfRecord(key, value) {
  if (kindOf(key) !== 'day') return null;
  return { date: subjectOf(key), met: value.includes('met'), frozen: value.includes('frozen') };
}
