import { canPractise } from '@fole/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { RoutedUnit } from '../../../shared/course/RoutedUnit';
import { selectFullAccess } from '../../../shared/store';
import { ClockPractice } from '../components/ClockPractice';
import { MatchingPractice } from '../components/MatchingPractice';
import { NumbersPractice } from '../components/NumbersPractice';
import { FlashcardPractice, StorePractice, UnitPractice } from '../components/StorePractice';
import * as loaders from '../services/loadRounds';

const ELEMENTS_BY_MODE = {
  review: (
    <StorePractice
      isReview
      load={loaders.loadTodayReviewRound}
      restartTitle={null}
      fallback="/path"
    />
  ),
  flashcards: <FlashcardPractice />,
  weakest: <StorePractice isReview load={loaders.loadWeakestRound} />,
  phrases: <StorePractice isReview load={loaders.loadFirstPhrasesRound} />,
  listening: <StorePractice load={loaders.loadListeningRound} />,
  build: <StorePractice load={loaders.loadBuildRound} />,
  complete: <StorePractice load={loaders.loadCompletionRound} />,
  numbers: <NumbersPractice />,
  clock: <ClockPractice />,
  matching: <MatchingPractice />,
  unit: <RoutedUnit as={UnitPractice} />,
};

/** All modes share one route: the web bundler moves code that two routes import into the first load. */
export function ModeScreen() {
  const { mode } = useLocalSearchParams();
  const fullAccess = useSelector(selectFullAccess);
  if (!Object.hasOwn(ELEMENTS_BY_MODE, mode)) return <Redirect href="/practice" />;
  if (!canPractise(mode, fullAccess)) return <Redirect href="/paywall" />;
  return <Fragment key={mode}>{ELEMENTS_BY_MODE[mode]}</Fragment>;
}
