import { sortedBy } from '../lists.js';
import { startUnitIndex } from '../progress/choices.js';
import { lessonResult } from '../progress/results.js';
import { sample } from '../random.js';
import { cardOf } from '../study/review.js';

const MIN_LESSON_COUNT = 2;
const RANDOM_UNIT_COUNT = 2;

/**
 * The lessons of `units` that are finished or were skipped by the level test, padded to
 * `MIN_LESSON_COUNT` with upcoming ones, which are marked `isNew`.
 * @returns {{id: string, unit: object, playedAt: number, isNew: boolean}[]}
 */
export function selectPracticeLessons(progress, units) {
  const lessons = units.flatMap((unit) =>
    unit.lessons.map(({ id }) => {
      const { stars, at: playedAt } = lessonResult(progress, id);
      return { id, unit, playedAt, isNew: stars === 0 && unit.index >= startUnitIndex(progress) };
    }),
  );
  const known = lessons.filter((lesson) => !lesson.isNew);
  const upcoming = lessons.filter((lesson) => lesson.isNew);
  return [...known, ...upcoming].slice(0, Math.max(known.length, MIN_LESSON_COUNT));
}

/** The units to load sentences from: the last played (else the highest), and two at random. */
export function sampleUnitIds(lessons, random) {
  const latestFirst = sortedBy(lessons, ({ playedAt, unit }) => [-playedAt, -unit.index]);
  const [latestId, ...otherIds] = new Set(latestFirst.map(({ unit }) => unit.id));
  return [latestId, ...sample(otherIds, RANDOM_UNIT_COUNT, random)];
}

/** The words and sentences of `lessons`, each with `isNew`, plus every word that has a card. */
export function buildPracticePool(progress, lessons, { lexicon, units }) {
  const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));
  const includeIfSelected = (entry, lessonId) =>
    lessonsById.has(lessonId) ? [{ ...entry, isNew: lessonsById.get(lessonId).isNew }] : [];
  return {
    words: lexicon.flatMap((word) =>
      cardOf(progress, word.id) ? [word] : includeIfSelected(word, word.lessonId),
    ),
    sentences: units
      .flatMap((unit) => unit.lessons)
      .flatMap(({ id, sentences }) => sentences.flatMap((entry) => includeIfSelected(entry, id))),
  };
}
