// Each export creates a thunk that resolves to a round for `PracticeRound`.

import { cardOf, dueWords, packPaths, shuffle } from '@fole/core';
import { createFlashcardRound } from '@fole/core/src/practice/flashcards.js';
import * as rounds from '@fole/core/src/practice/rounds.js';
import { readCourse } from '../../../shared/course/reader';
import {
  drawDueWords,
  drawWeakestWords,
  selectReason,
  selectReviewableProgress,
  selectTodayPlan,
} from '../../../shared/store';
import { Flashcard } from '../components/Flashcard';
import { MODES } from '../modes';
import { loadPool, loadUnitPool } from './loadPool';

const CARD_COUNT_WHEN_NONE_DUE = 8;
const MIN_WEAKEST_ROUND_SIZE = 5;

const findWords = (pool, wordIds) => wordIds.map((id) => pool.words.find((word) => word.id === id));

const buildFlashcardRound = (title, words, pool) => ({
  title,
  items: createFlashcardRound(words, pool.accessibleUnitIds, Math.random),
  Turn: Flashcard,
});

/** With too few `wordIds`, other words of `pool` are added. Missing one of those creates its card. */
function buildWeakestRound(wordIds, pool) {
  const items = rounds.createWordsRound(findWords(pool, wordIds), pool.words, Math.random);
  if (items.length >= MIN_WEAKEST_ROUND_SIZE) return { title: MODES.weakest.title, items };

  const words = pool.words.filter((word) => !wordIds.includes(word.id));
  const extraItems = rounds.createFirstWordsRound({ ...pool, words }, Math.random);
  return { title: 'Finding your weak words', items: [...items, ...extraItems] };
}

/** The due cards, else the cards that are due soonest, else words from the pool. */
export const loadFlashcardRound = () => async (dispatch, getState) => {
  const pool = await dispatch(loadPool());
  const dueIds = dispatch(drawDueWords());
  if (dueIds.length > 0) return buildFlashcardRound('Flashcards', findWords(pool, dueIds), pool);

  const upcomingIds = dueWords(selectReviewableProgress(getState()), Infinity);
  if (upcomingIds.length > 0) {
    const words = findWords(pool, upcomingIds.slice(0, CARD_COUNT_WHEN_NONE_DUE));
    return buildFlashcardRound('Ahead of time', words, pool);
  }

  const isBeginner = pool.words.every((word) => word.isNew);
  const words = isBeginner ? pool.words : shuffle(pool.words, Math.random);
  return buildFlashcardRound('Your first cards', words.slice(0, CARD_COUNT_WHEN_NONE_DUE), pool);
};

export const loadWeakestRound = () => async (dispatch) => {
  const pool = await dispatch(loadPool());
  return buildWeakestRound(dispatch(drawWeakestWords()), pool);
};

export const loadFirstPhrasesRound = () => async (_dispatch, getState) => {
  const setsByReason = await readCourse(packPaths.firstPhrases);
  const { title, phrases } = setsByReason[selectReason(getState())];
  return { title, items: rounds.createFirstPhrasesRound(phrases, Math.random) };
};

/**
 * Today's planned review, without cards that are no longer due. If none remain, it falls back to
 * other due cards and then to the weakest words.
 */
export const loadTodayReviewRound = () => async (dispatch, getState) => {
  const catalogue = await readCourse(packPaths.catalogue);
  const pool = await dispatch(loadPool());
  const { kind, wordIds, done } = selectTodayPlan(getState(), catalogue).review;
  if (kind === 'phrases') return dispatch(loadFirstPhrasesRound());
  if (kind === 'weakest' && !done) return buildWeakestRound(wordIds, pool);

  const progress = selectReviewableProgress(getState());
  const plannedIds = wordIds.filter((id) => cardOf(progress, id)?.dueAt <= Date.now());
  const dueIds = plannedIds.length > 0 ? plannedIds : dispatch(drawDueWords());
  if (dueIds.length > 0) return buildFlashcardRound('Review', findWords(pool, dueIds), pool);
  return dispatch(loadWeakestRound());
};

const loadSentenceRound = (title, createRound) => async (dispatch) => {
  const pool = await dispatch(loadPool({ includeSentences: true }));
  return { title, items: createRound(pool, Math.random) };
};

export const loadListeningRound = () =>
  loadSentenceRound(MODES.listening.title, rounds.createListeningRound);

export const loadBuildRound = () => loadSentenceRound(MODES.build.title, rounds.createBuildRound);

export const loadCompletionRound = () =>
  loadSentenceRound('The missing word', rounds.createCompletionRound);

export const loadUnitRound = (unit) => async (dispatch) => ({
  title: unit.title,
  items: rounds.createUnitRound(await dispatch(loadUnitPool(unit)), Math.random),
});
