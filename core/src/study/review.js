import { sortedBy, sumOf } from '../lists.js';
import { MAX_EASE, MAX_INTERVAL_DAYS, MIN_EASE, subjectOf } from '../progress/format.js';
import { recordOf, remembered, replaceRecords } from '../progress/records.js';
import { sample, shuffle } from '../random.js';
import { DAY, MINUTE } from '../time.js';

export const REVIEW_SIZE = 20;
const RETRY_DAYS = (10 * MINUTE) / DAY;
const WEAKEST = { kept: 5, drawn: 10, pool: 30 };
const STRENGTH_STEPS_IN_DAYS = [0, 1, 6, 30];

const keyOf = (wordId) => `card/${wordId}`;

export const cardOf = (progress, wordId) => recordOf(progress, keyOf(wordId)) ?? null;

// A new card has never been reviewed, so it loses a merge to any card that has.
const newCard = (now) => ({
  ease: 2.5,
  intervalDays: 0,
  dueAt: now,
  lapses: 0,
  correctStreak: 0,
  reviewedAt: 0,
});

function reviewed(card, correct, now) {
  const grown = Math.min(MAX_INTERVAL_DAYS, Math.max(1, card.intervalDays * card.ease));
  const intervalDays = correct ? grown : RETRY_DAYS;
  const ease = Math.round(10 * card.ease + (correct ? 1 : -2)) / 10;
  return {
    ease: Math.min(MAX_EASE, Math.max(MIN_EASE, ease)),
    intervalDays,
    dueAt: now + Math.round(intervalDays * DAY),
    lapses: card.lapses + (correct ? 0 : 1),
    correctStreak: correct ? card.correctStreak + 1 : 0,
    // This review must win the merge with the last one even if the clock went back.
    reviewedAt: Math.max(now, card.reviewedAt + 1),
  };
}

/** The interval in milliseconds that a flashcard answer would set. `card` may be null. */
export const previewInterval = (card, correct) => reviewed(card ?? newCard(0), correct, 0).dueAt;

/** The changes that give these words a card. A card that exists is never reset. */
export const addCards = (progress, wordIds, now) =>
  Object.fromEntries(
    wordIds.filter((id) => !cardOf(progress, id)).map((id) => [keyOf(id), newCard(now)]),
  );

/** The changes from a flashcard, which always moves its card. */
export const gradeFlashcard = (progress, { wordId, correct }, now) => ({
  [keyOf(wordId)]: reviewed(cardOf(progress, wordId) ?? newCard(now), correct, now),
});

/** The changes from an exercise: a miss always counts, and a right answer grows only a due card. */
export function gradeCards(progress, { wordIds = [], correct, inLesson }, now) {
  const moves = (card) => !correct || (card ? card.dueAt <= now : inLesson);
  return Object.assign(
    {},
    ...wordIds
      .filter((wordId) => moves(cardOf(progress, wordId)))
      .map((wordId) => gradeFlashcard(progress, { wordId, correct }, now)),
  );
}

/** How well a word is known, from 0 (no card) and 1 (new or just missed) to 4. */
export const cardStrength = (card) =>
  card ? STRENGTH_STEPS_IN_DAYS.filter((days) => card.intervalDays >= days).length : 0;

const dueTimesIn = remembered((bucket) =>
  Object.values(bucket)
    .map((card) => card.dueAt)
    .sort((a, b) => a - b),
);

export const cardCount = (progress) =>
  sumOf(Object.values(progress.cards), (bucket) => dueTimesIn(bucket).length);

export const dueCount = (progress, now) =>
  sumOf(Object.values(progress.cards).map(dueTimesIn), (times) => {
    const firstLater = times.findIndex((time) => time > now);
    return firstLater < 0 ? times.length : firstLater;
  });

/** The earliest `dueAt` of any card, or Infinity with no cards. */
export const getNextDueAt = (progress) =>
  Math.min(...Object.values(progress.cards).map((bucket) => dueTimesIn(bucket)[0] ?? Infinity));

/** A copy of `progress` without the cards of `wordIds`. */
export const omitCards = (progress, wordIds) =>
  replaceRecords(
    progress,
    wordIds.map((wordId) => [keyOf(wordId), undefined]),
  );

const cardsIn = remembered((bucket) =>
  Object.entries(bucket).map(([key, card]) => ({ ...card, wordId: subjectOf(key) })),
);
const allCards = (progress) => Object.values(progress.cards).flatMap(cardsIn);
const wordsOf = (cards) => cards.map((card) => card.wordId);

export const cardWords = (progress) => wordsOf(allCards(progress));

/** One round of due words: missed ones first, then the longest overdue. */
export function dueWords(progress, now) {
  const due = allCards(progress).filter((card) => card.dueAt <= now);
  const wasMissed = (card) => card.lapses > 0 && card.correctStreak === 0;
  return wordsOf(sortedBy(due, (card) => [!wasMissed(card), card.dueAt]).slice(0, REVIEW_SIZE));
}

/** The worst 5 words and 10 more from the worst 30, in random order. Ties fall by chance. */
export function weakestWords(progress, random) {
  const cards = shuffle(allCards(progress), random);
  const ranked = sortedBy(cards, (card) => [card.correctStreak - card.lapses]);
  const drawn = sample(ranked.slice(WEAKEST.kept, WEAKEST.pool), WEAKEST.drawn, random);
  return wordsOf(shuffle([...ranked.slice(0, WEAKEST.kept), ...drawn], random));
}
