import { answerLevelTest, LEVEL_TEST_LENGTH, levelTestItem, startLevelTest } from '@fole/core';
import { useState } from 'react';
import { Exercise } from '../../../shared/exercise/Exercise';
import { RoundBar } from '../../../shared/exercise/RoundBar';

/** Twelve questions that get harder as the score grows. They cost no hearts and make no cards. */
export function LevelTest({ bank, onFinish, onClose }) {
  const [test, setTest] = useState(() => startLevelTest(bank, Math.random));
  const [wasRight, setWasRight] = useState(false);

  function moveOn(correct) {
    const next = answerLevelTest(test, correct);
    if (levelTestItem(next)) setTest(next);
    else onFinish(next.score);
  }

  return (
    <Exercise
      key={test.asked}
      item={levelTestItem(test)}
      caption={`Question ${test.asked + 1} of ${LEVEL_TEST_LENGTH}`}
      header={<RoundBar progress={test.asked / LEVEL_TEST_LENGTH} onClose={onClose} />}
      hints={false}
      onAnswer={({ correct }) => setWasRight(correct)}
      onContinue={() => moveOn(wasRight)}
      onGiveUp={() => moveOn(false)}
    />
  );
}
