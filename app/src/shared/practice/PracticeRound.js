import { startRound } from '@fole/core';
import { useDispatch } from 'react-redux';
import { CourseLoadStatus } from '../course/CourseFile';
import { RoundPlayer } from '../exercise/RoundPlayer';
import { finishPractice, finishReview, recordAnswer } from '../store';
import { RoundResult } from './RoundResult';
import { useRoundData } from './useRoundData';

/**
 * Plays practice rounds, which cost no hearts. `loadRound` returns or resolves to
 * `{title, items, questions?, Turn?}`. With `isReview` a finished round ticks Today's review.
 * `restartTitle` labels the button for another round; null hides it.
 */
export function PracticeRound({ loadRound, isReview, restartTitle = 'Practise again', onLeave }) {
  const dispatch = useDispatch();
  const { data, error, roundId, restart } = useRoundData(loadRound);
  if (!data) return <CourseLoadStatus error={error} retry={restart} leave="close" />;

  const finishRound = isReview ? finishReview : finishPractice;
  const renderResult = (result, round) => (
    <RoundResult
      result={result}
      round={round}
      figure={{ icon: 'flame', color: 'flame', value: round.bestCombo, label: 'in a row' }}
      restartTitle={restartTitle}
      onRestart={restart}
      onDone={onLeave}
    />
  );

  return (
    <RoundPlayer
      key={roundId}
      initialRound={startRound(data.items)}
      title={data.title}
      questions={data.questions}
      Turn={data.Turn}
      onAnswer={(outcome) => dispatch(recordAnswer(outcome))}
      onFinish={() => dispatch(finishRound({ roundId }))}
      onClose={onLeave}
      renderResult={renderResult}
    />
  );
}
