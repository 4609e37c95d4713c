import { canOpen } from '../access.js';
import { reasonOf, startUnitIndex } from '../progress/choices.js';
import { dayRecord } from '../progress/days.js';
import { seededRandom } from '../random.js';
import { nextLesson, nextPlace } from './path.js';
import { dueWords, weakestWords } from './review.js';

function chooseReview(progress, now, date) {
  const due = dueWords(progress, now);
  if (due.length) return { kind: 'due', wordIds: due };
  const wordIds = weakestWords(progress, seededRandom(date));
  return { kind: wordIds.length ? 'weakest' : 'phrases', wordIds };
}

function contentOf({ lessonId, placeId }, catalogue) {
  const isPlanned = (lesson) => lesson.id === lessonId;
  const unit = catalogue.units.find(({ lessons }) => lessons.some(isPlanned));
  const place = catalogue.places.find(({ id }) => id === placeId);
  return { unit, lesson: unit?.lessons.find(isPlanned), place };
}

/**
 * Today's lesson, talk and review. It returns `saved` itself for as long as that holds. Within a
 * date an item is chosen again only if it no longer opens, or if it is still to do and the plan's
 * `basis` (access, placement and reason) has changed or been cleared.
 */
export function planToday(saved, progress, { catalogue, fullAccess, now, date }) {
  const basis = [fullAccess, startUnitIndex(progress), reasonOf(progress)].join('/');
  const { unit, place } = contentOf(saved, catalogue);
  const opens = (content) => content !== undefined && canOpen(content, fullAccess);
  const stands = (doneField) =>
    saved.date === date && (saved.basis === basis || dayRecord(progress, date)[doneField]);

  const keepLesson = opens(unit) && stands('lessonDone');
  const keepTalk = opens(place) && stands('talkDone');
  if (keepLesson && keepTalk && saved.basis === basis) return saved;

  const next = nextLesson(progress, catalogue, fullAccess);
  const talk = keepTalk ? place : nextPlace(progress, catalogue, fullAccess, next.unit.level);
  return {
    date,
    basis,
    lessonId: keepLesson ? saved.lessonId : next.lesson.id,
    placeId: talk?.id,
    review: stands('reviewDone') ? saved.review : chooseReview(progress, now, date),
  };
}

/** A plan with its content and its ticks. Any lesson, talk or review of the date ticks its item. */
export function describePlan(plan, progress, catalogue) {
  const { unit, lesson, place } = contentOf(plan, catalogue);
  const { lessonDone, talkDone, reviewDone } = dayRecord(progress, plan.date);
  return {
    lesson: { unit, lesson, done: lessonDone },
    talk: { place, done: talkDone },
    review: { ...plan.review, done: reviewDone },
    done: lessonDone && talkDone && reviewDone,
  };
}
