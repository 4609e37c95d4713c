import { canOpen } from '../access.js';
import { sortedBy } from '../lists.js';
import { reasonOf, startUnitIndex } from '../progress/choices.js';
import { lessonResult, lessonStars, placeResult, unitProgress } from '../progress/results.js';
import { LATE_A1_UNIT } from './levelTest.js';

const LEVELS = ['A1', 'A2', 'B1'];

/** Whether a unit or a place serves the learner's reason. */
export const isForYou = (content, reason) => content.reasons.includes(reason);

/** A unit before the placement, until one of its lessons is finished. */
export const isSkipped = (progress, unit) =>
  unit.index < startUnitIndex(progress) && unitProgress(progress, unit).done === 0;

/** Whether the level test placed the learner in a unit that they cannot open. */
export function isPlacementLocked(progress, catalogue, fullAccess) {
  const index = startUnitIndex(progress);
  return catalogue.units.some((unit) => unit.index === index && !canOpen(unit, fullAccess));
}

/**
 * The first unfinished lesson from the placement on (from late A1 while that is locked), then
 * the skipped ones, and once all are finished the weakest and least recent.
 * @returns {{ unit: object, lesson: object }}
 */
export function nextLesson(progress, catalogue, fullAccess) {
  const locked = isPlacementLocked(progress, catalogue, fullAccess);
  const start = locked ? LATE_A1_UNIT : startUnitIndex(progress);
  const open = catalogue.units.filter((unit) => canOpen(unit, fullAccess));
  const steps = sortedBy(open, ({ index }) => [index < start, Math.abs(index - start)]).flatMap(
    (unit) => unit.lessons.map((lesson) => ({ unit, lesson })),
  );
  const weakness = ({ lesson }) => {
    const { stars, at } = lessonResult(progress, lesson.id);
    return [stars, at];
  };
  return (
    steps.find(({ lesson }) => lessonStars(progress, lesson.id) === 0) ??
    sortedBy(steps, weakness)[0]
  );
}

/**
 * The next unmastered place, else the least recent. Places above `level` come last; among the
 * others, those that serve the learner's reason come first.
 */
export function nextPlace(progress, catalogue, fullAccess, level) {
  const open = catalogue.places.filter((place) => canOpen(place, fullAccess));
  const unmastered = open.filter((place) => placeResult(progress, place.id).mastery < 100);
  const fit = (place) => {
    const above = LEVELS.indexOf(place.level) - LEVELS.indexOf(level);
    return [Math.max(0, above), !isForYou(place, reasonOf(progress)), -above, open.indexOf(place)];
  };
  return (
    sortedBy(unmastered, fit)[0] ??
    sortedBy(open, (place) => [placeResult(progress, place.id).at])[0]
  );
}
