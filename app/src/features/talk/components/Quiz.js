import { getRoundScore, startRound } from '@fole/core';
import { useId } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RoundPlayer } from '../../../shared/exercise/RoundPlayer';
import { RoundResult } from '../../../shared/practice/RoundResult';
import { finishTalk, selectMastery } from '../../../shared/store';

/** Asks each question of `place.quiz` once. The best score becomes the place's mastery. */
export function Quiz({ place, onRestart, onLeave }) {
  const dispatch = useDispatch();
  const roundId = useId();
  const mastery = useSelector((state) => selectMastery(state, place.id));

  const finishQuiz = (round) =>
    dispatch(finishTalk({ roundId, placeId: place.id, masteryPct: getRoundScore(round) }));

  return (
    <RoundPlayer
      initialRound={startRound(place.quiz)}
      title={`Quiz · ${place.title}`}
      requeue={false}
      hints={false}
      onFinish={finishQuiz}
      onClose={onLeave}
      renderResult={(result, round) => (
        <RoundResult
          result={result}
          round={round}
          figure={{ icon: 'ribbon', value: `${mastery}%`, label: 'mastery' }}
          restartTitle={mastery < 100 ? 'Take the quiz again' : null}
          onRestart={onRestart}
          onDone={onLeave}
        />
      )}
    />
  );
}
