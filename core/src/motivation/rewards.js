import { sumOf } from '../lists.js';
import { dailyGoal } from '../progress/choices.js';
import { dayRecord, lekeForMark, marksOn } from '../progress/days.js';
import { MAX_TALLY, QUEST_MARKS } from '../progress/format.js';
import { recordOf, withRecords } from '../progress/records.js';
import { lessonResult, matchingBest, placeMastery } from '../progress/results.js';
import { addCards } from '../study/review.js';
import { localDate, utcWeek } from '../time.js';
import { QUEST_COMBO, questsOn } from './quests.js';
import { coverMissedDates, learnerStreak } from './streak.js';

const LESSON_XP = 10;
const PERFECT_XP = 5;
const ROUND_XP = 5;

function starsFor(mistakes) {
  if (mistakes === 0) return 3;
  return mistakes <= 2 ? 2 : 1;
}

// What each kind of activity adds to the date's tallies, and the records that it sets.
const OUTCOMES = {
  lesson(progress, { lessonId, mistakes, bestCombo = 0, wordIds = [] }, now) {
    const stars = starsFor(mistakes);
    const perfect = Number(mistakes === 0);
    const combos = Number(bestCombo >= QUEST_COMBO);
    const before = lessonResult(progress, lessonId);
    const xp = LESSON_XP + perfect * PERFECT_XP;
    return {
      gains: { xp, leke: stars, stars, lessons: 1, perfect, combos },
      records: {
        ...addCards(progress, wordIds, now),
        [`lesson/${lessonId}`]: { stars, attempts: before.attempts + 1, at: now },
      },
      newBest: stars > before.stars,
    };
  },
  talk: (progress, { placeId, masteryPct }, now) => ({
    gains: { xp: ROUND_XP, talks: 1 },
    records: { [`place/${placeId}`]: { mastery: Math.round(masteryPct), at: now } },
    newBest: Math.round(masteryPct) > placeMastery(progress, placeId),
  }),
  // Flashcards and weakest words stand under Practice, so a review is a practice round too.
  review: () => ({ gains: { xp: ROUND_XP, reviews: 1, rounds: 1 } }),
  story: (progress, { storyId }) => ({
    gains: { xp: ROUND_XP, stories: 1 },
    records: { [`story/${storyId}`]: true },
  }),
  practice: (progress, { matchingScore = 0 }) => ({
    gains: { xp: ROUND_XP, rounds: 1 },
    records: matchingScore > 0 ? { 'best/matching': matchingScore } : {},
    newBest: matchingScore > matchingBest(progress),
  }),
};

/** Only this device adds to its own counter, which is why counters can merge by their maximum. */
function countGains(progress, gains, { now, zone, deviceId }) {
  const key = `earned/${localDate(now, zone)}/${utcWeek(now)}/${deviceId}`;
  const tallies = { ...recordOf(progress, key) };
  for (const [name, amount] of Object.entries(gains)) {
    if (amount) tallies[name] = Math.min(MAX_TALLY, (tallies[name] ?? 0) + amount);
  }
  return { [key]: tallies };
}

export function goalOn(progress, date) {
  const { xp, met } = dayRecord(progress, date);
  return { xp, goal: dailyGoal(progress), met };
}

/**
 * The changes that today is owed: freezes for missed dates, and marks for the goal, the plan and
 * the quests. The marks are a set, so however often this runs each is paid once.
 */
export function settleDay(progress, today) {
  const day = dayRecord(progress, today);
  const held = marksOn(progress, today);
  const owed = [
    day.xp >= dailyGoal(progress) && 'met',
    day.lessonDone && day.talkDone && day.reviewDone && 'plan',
    ...questsOn(progress, today).map((quest) => quest.done && quest.mark),
  ].filter((mark) => mark && !held.includes(mark));
  return {
    ...coverMissedDates(progress, today),
    ...(owed.length > 0 && { [`day/${today}`]: [...held, ...owed].sort() }),
  };
}

function compareDays(before, after, date) {
  const isNew = (mark) =>
    marksOn(after, date).includes(mark) && !marksOn(before, date).includes(mark);
  const questsBefore = questsOn(before, date);
  return {
    planLeke: isNew('plan') ? lekeForMark('plan') : 0,
    questLeke: sumOf(QUEST_MARKS.filter(isNew), lekeForMark),
    quests: questsOn(after, date).map((quest, slot) => ({
      ...quest,
      advanced: quest.count > questsBefore[slot].count,
      justDone: isNew(quest.mark),
    })),
    goal: goalOn(after, date),
    streak: { current: learnerStreak(after, date).current, grew: isNew('met') },
  };
}

/**
 * Pays for a finished lesson, talk, review, story or practice round.
 * @param {{ kind: string }} activity its kind, with the fields that this kind reads above
 * @param {{ now: number, zone: Function, deviceId: string }} moment
 * @returns {{ changes: object, result: object }} the records to merge in, and what to show
 */
export function finishActivity(progress, activity, moment) {
  const { kind } = activity;
  const date = localDate(moment.now, moment.zone);
  const { gains, records, newBest = false } = OUTCOMES[kind](progress, activity, moment.now);
  const earned = { ...records, ...countGains(progress, gains, moment) };
  const paid = withRecords(progress, earned);
  const owed = settleDay(paid, date);
  const { xp, stars = 0, leke = 0 } = gains;
  const day = compareDays(progress, withRecords(paid, owed), date);
  return { changes: { ...earned, ...owed }, result: { kind, stars, xp, leke, newBest, ...day } };
}
