import { resumeRound, roundMistakes, startRound } from '@fole/core';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { LevelContext } from '../../../shared/exercise/AlbanianButton';
import { RoundPlayer } from '../../../shared/exercise/RoundPlayer';
import { useLeave } from '../../../shared/hooks/useLeave';
import { ResultScreen } from '../../../shared/result/ResultScreen';
import { finishLesson, pauseLesson, recordAnswer, selectPausedLesson } from '../../../shared/store';
import { HeartCounter } from './HeartCounter';
import { OutOfHeartsSheet } from './OutOfHeartsSheet';

const PRAISE_FOR_STARS = {
  3: { praise: 'Shkëlqyeshëm!', message: 'Excellent. Not one mistake.' },
  2: { praise: 'Shumë mirë!', message: 'Very good. You put every mistake right.' },
  1: { praise: 'Ia dole!', message: 'You made it. Play it again for more stars.' },
};

/** A lesson, from where it was left. Every answer saves its place. */
export function Lesson({ unit, lesson }) {
  const dispatch = useDispatch();
  const store = useStore();
  const leave = useLeave(`/unit/${unit.id}`);
  const lessonId = lesson.id;
  const [initialRound] = useState(() => {
    const paused = selectPausedLesson(store.getState(), lessonId);
    return paused ? resumeRound(paused, lesson.items) : startRound(lesson.items);
  });
  const [missed, setMissed] = useState(null);

  function answer(outcome, round, item) {
    dispatch(recordAnswer({ ...outcome, inLesson: true }));
    dispatch(pauseLesson({ lessonId, session: round }));
    if (!outcome.correct) setMissed(item.phrase);
  }

  function finish(round) {
    const wordIds = round.items.flatMap((item) => item.introduces ?? []).map((word) => word.id);
    const { bestCombo } = round;
    return dispatch(finishLesson({ lessonId, mistakes: roundMistakes(round), bestCombo, wordIds }));
  }

  return (
    <LevelContext value={unit.level}>
      <RoundPlayer
        initialRound={initialRound}
        title={lesson.title}
        counter={<HeartCounter />}
        onAnswer={answer}
        onFinish={finish}
        onClose={leave}
        renderResult={(result) => (
          <ResultScreen result={result} {...PRAISE_FOR_STARS[result.stars]} onDone={leave} />
        )}
      />
      <OutOfHeartsSheet missed={missed} onWait={leave} />
    </LevelContext>
  );
}
