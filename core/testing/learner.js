import {
  addDays,
  EMPTY_PROGRESS,
  finishActivity,
  MINUTE,
  weekOf,
  withRecords,
} from '../src/index.js';

/** A zone with the real clock changes of an IANA name. */
function zoneNamed(timeZone) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (time) =>
    Math.round((Date.parse(`${format.format(time).replace(' ', 'T')}Z`) - time) / MINUTE);
}

export const TIRANA = zoneNamed('Europe/Tirane');
export const LOS_ANGELES = zoneNamed('America/Los_Angeles');

/** The moment at an ISO time with its offset. */
export const at = (time, zone = TIRANA, deviceId = 'phone') => ({
  now: Date.parse(time),
  zone,
  deviceId,
});

export const noon = (date, deviceId) => at(`${date}T11:00Z`, TIRANA, deviceId);

export const range = (count) => Array.from({ length: count }, (_, index) => index);

export const datesFrom = (first, count) => range(count).map((index) => addDays(first, index));

export const progressWith = (...records) => records.reduce(withRecords, EMPTY_PROGRESS);

export const metOn = (dates) => Object.fromEntries(dates.map((date) => [`day/${date}`, ['met']]));

export const savings = (leke) => ({ 'earned/2026-01-05/2026-01-05/old': { leke } });

export const chosen = (name, value) => ({ [`choice/${name}`]: { value, at: 1, device: 'old' } });

export const PERFECT_LESSON = { kind: 'lesson', lessonId: 'l1-1', mistakes: 0, bestCombo: 12 };
export const DAILY_PLAN = [
  { ...PERFECT_LESSON, mistakes: 1 },
  { kind: 'talk', placeId: 1, masteryPct: 80 },
  { kind: 'review' },
];

/** The progress after finishing each of `activities`. */
export const study = (progress, activities, moment) =>
  activities.reduce(
    (current, activity) => withRecords(current, finishActivity(current, activity, moment).changes),
    progress,
  );

/** A catalogue with the shape of the real course. */
export const CATALOGUE = {
  units: range(72).map((position) => ({
    id: `u${position + 1}`,
    index: position + 1,
    level: ['A1', 'A2', 'B1'][Math.floor(position / 24)],
    free: position < 24,
    reasons: [],
    lessons: range(position < 24 ? 5 : 6).map((step) => ({ id: `l${position + 1}-${step + 1}` })),
  })),
  places: range(20).map((position) => ({
    id: position + 1,
    level: ['A1', 'A2', 'B1'][Number(position >= 8) + Number(position >= 15)],
    free: position < 2,
    reasons: [position % 2 ? 'family' : 'travel'],
  })),
};

const WORD_IDS = range(2500).map((index) => `w${index}`);

/** The records of a learner with every word, every lesson, and ten years of days before `today`. */
export function buildTenYearRecords(today, { catalogue = CATALOGUE, wordIds = WORD_IDS } = {}) {
  const time = Date.parse(today);
  const card = { ease: 2.8, intervalDays: 182.25, lapses: 1, correctStreak: 6, reviewedAt: time };
  const day = { xp: 25, leke: 3, stars: 3, lessons: 1, talks: 1, reviews: 1, rounds: 1 };
  return Object.fromEntries([
    ...wordIds.map((id, index) => [
      `card/${id}`,
      { ...card, dueAt: time + (index - 30) * 100 * MINUTE },
    ]),
    ...catalogue.units
      .flatMap((unit) => unit.lessons)
      .map(({ id }) => [`lesson/${id}`, { stars: 3, attempts: 9, at: time }]),
    ...datesFrom(addDays(today, -3650), 3650).flatMap((date) => [
      [`day/${date}`, ['met', 'plan', 'quest2']],
      [`earned/${date}/${weekOf(date)}/0123456789`, day],
    ]),
  ]);
}
