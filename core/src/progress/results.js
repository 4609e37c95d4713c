import { sumOf } from '../lists.js';
import { kindOf } from './format.js';
import { recordOf, remembered } from './records.js';

const NO_LESSON = { stars: 0, attempts: 0, at: 0 };
const NO_TALK = { mastery: 0, at: 0 };

export const lessonResult = (progress, id) => recordOf(progress, `lesson/${id}`) ?? NO_LESSON;

export const lessonStars = (progress, id) => lessonResult(progress, id).stars;

export const placeResult = (progress, id) => recordOf(progress, `place/${id}`) ?? NO_TALK;

export const placeMastery = (progress, id) => placeResult(progress, id).mastery;

export const isStoryRead = (progress, id) => recordOf(progress, `story/${id}`) === true;

export const matchingBest = (progress) => recordOf(progress, 'best/matching') ?? 0;

const starsIn = remembered((bucket) =>
  sumOf(Object.keys(bucket), (key) => (kindOf(key) === 'lesson' ? bucket[key].stars : 0)),
);

export const totalStars = (progress) => sumOf(Object.values(progress.course), starsIn);

/** How many of a unit's lessons are finished, and with how many stars. */
export function unitProgress(progress, unit) {
  const stars = unit.lessons.map((lesson) => lessonStars(progress, lesson.id));
  return {
    done: stars.filter(Boolean).length,
    total: stars.length,
    stars: sumOf(stars, Number),
    maxStars: 3 * stars.length,
  };
}
