import { REVIEW_SIZE } from '@fole/core';
import { useDispatch, useSelector } from 'react-redux';
import { useLeave } from '../../../shared/hooks/useLeave';
import { PracticeRound } from '../../../shared/practice/PracticeRound';
import { selectDueCount } from '../../../shared/store';
import { loadFlashcardRound, loadUnitRound } from '../services/loadRounds';

/**
 * Practice whose rounds come from the thunk creator `load`. `fallback` is the route to leave to when
 * there is no navigation history.
 */
export function StorePractice({ load, fallback = '/practice', ...props }) {
  const dispatch = useDispatch();
  const leave = useLeave(fallback);
  return <PracticeRound loadRound={() => dispatch(load())} onLeave={leave} {...props} />;
}

export function FlashcardPractice() {
  const nextRoundSize = Math.min(useSelector(selectDueCount), REVIEW_SIZE);
  const restartTitle = nextRoundSize > 0 ? `Review ${nextRoundSize} more` : null;
  return <StorePractice isReview load={loadFlashcardRound} restartTitle={restartTitle} />;
}

export function UnitPractice({ unit }) {
  return <StorePractice load={() => loadUnitRound(unit)} fallback={`/unit/${unit.id}`} />;
}
