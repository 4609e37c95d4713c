import * as core from '@fole/core';
import { shallowEqual } from 'react-redux';
import {
  selectFullAccess,
  selectHearts,
  selectProgress,
  selectReviewableProgress,
} from '../selectors';
import { heartSpent } from '../slices/hearts';
import { discardPausedLesson } from '../slices/pausedLessons';
import { roundFinished } from '../slices/runtime';
import { planOutdated } from '../slices/today';
import { selectUnknownWordIds, unknownCardsChanged } from '../slices/unknownCards';
import { timed } from './clock';

/** Takes `{ wordIds, correct, inLesson }`, moves the cards, and returns the hearts left. */
export const recordAnswer = timed((answer, { dispatch, getState, progress, moment, change }) => {
  change(core.gradeCards(progress, answer, moment.now));
  if (answer.inLesson && !answer.correct && !getState().settings.relaxedMode) {
    dispatch(heartSpent({ fullAccess: selectFullAccess(getState()), now: moment.now }));
  }
  return selectHearts(getState());
});

/** Takes `{ wordId, correct }`. */
export const answerFlashcard = timed((answer, { progress, moment, change }) =>
  change(core.gradeFlashcard(progress, answer, moment.now)),
);

export const addToReview = timed((wordId, { progress, moment, change }) =>
  change(core.addCards(progress, [wordId], moment.now)),
);

// These two only read, so a screen may call them while it first renders.
const createProgressReader = (read) => () => (dispatch, getState) =>
  read(selectReviewableProgress(getState()));

export const drawDueWords = createProgressReader((progress) => core.dueWords(progress, Date.now()));
export const drawWeakestWords = createProgressReader((progress) =>
  core.weakestWords(progress, Math.random),
);

/** Records which cards are missing from `lexicon`, and invalidates Today's plan if that changed. */
export const reconcileCards = (lexicon) => (dispatch, getState) => {
  const knownIds = new Set(lexicon.map((word) => word.id));
  const cardIds = core.cardWords(selectProgress(getState()));
  const unknownIds = cardIds.filter((id) => !knownIds.has(id)).sort();
  if (shallowEqual(unknownIds, selectUnknownWordIds(getState()))) return;
  dispatch(unknownCardsChanged(unknownIds));
  dispatch(planOutdated());
};

/** Pays for an activity and returns its result. A repeated `roundId` pays nothing more. */
const finisher = (kind) =>
  timed(({ roundId, ...details } = {}, { dispatch, getState, progress, moment, change }) => {
    const { lastRound } = getState().runtime;
    if (roundId !== undefined && lastRound?.roundId === roundId) return lastRound.result;

    const { changes, result } = core.finishActivity(progress, { ...details, kind }, moment);
    change(changes);
    if (kind === 'lesson') dispatch(discardPausedLesson(details.lessonId));
    dispatch(roundFinished({ roundId, result }));
    return result;
  });

/** Takes `{ lessonId, mistakes, bestCombo, wordIds }`. */
export const finishLesson = finisher('lesson');
/** Takes `{ placeId, masteryPct }`. */
export const finishTalk = finisher('talk');
export const finishReview = finisher('review');
/** Takes `{ storyId }`. */
export const finishStory = finisher('story');
/** Takes `{ matchingScore }` after the matching game. */
export const finishPractice = finisher('practice');
