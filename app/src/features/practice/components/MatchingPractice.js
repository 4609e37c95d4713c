import { wordPhrase } from '@fole/core';
import { MATCHING_SECONDS, selectMatchingWords } from '@fole/core/src/practice/matching.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../shared/components/Chip';
import { Intro } from '../../../shared/components/Intro';
import { CourseLoadStatus } from '../../../shared/course/CourseFile';
import { formatCount } from '../../../shared/formatCount';
import { useLeave } from '../../../shared/hooks/useLeave';
import { useRoundData } from '../../../shared/practice/useRoundData';
import { finishPractice, selectMatchingBest } from '../../../shared/store';
import { PhraseList } from '../../../shared/words/PhraseList';
import { loadPool } from '../services/loadPool';
import { MatchingGame } from './MatchingGame';
import { MatchingResult } from './MatchingResult';
import { ModeIntro } from './ModeIntro';

function MatchingIntro({ words, onStart }) {
  const bestScore = useSelector(selectMatchingBest);
  const newPhrases = words.filter((word) => word.isNew).map(wordPhrase);
  return (
    <ModeIntro mode="matching" centered onStart={onStart}>
      <Intro mascot={{ mood: 'greeting' }} title={`${MATCHING_SECONDS} seconds`}>
        Match as many Albanian words with their English as you can.
      </Intro>
      {bestScore > 0 && (
        <Chip
          icon="trophy"
          iconColor="gold"
          label={`Your best: ${formatCount(bestScore, 'pair')}`}
          style={{ alignSelf: 'center' }}
        />
      )}
      {newPhrases.length > 0 && <PhraseList title="Learn these first" phrases={newPhrases} />}
    </ModeIntro>
  );
}

export function MatchingPractice() {
  const dispatch = useDispatch();
  const leave = useLeave('/practice');
  const loadWords = async () => selectMatchingWords((await dispatch(loadPool())).words);
  const { data: words, error, roundId, restart } = useRoundData(loadWords);
  const [isStarted, setIsStarted] = useState(false);
  const [outcome, setOutcome] = useState(null);

  function finishGame(score) {
    const result = score > 0 ? dispatch(finishPractice({ roundId, matchingScore: score })) : null;
    setOutcome({ score, result });
  }

  function restartGame() {
    setOutcome(null);
    restart();
  }

  if (!words) return <CourseLoadStatus error={error} retry={restart} />;
  if (outcome) return <MatchingResult {...outcome} onRestart={restartGame} onLeave={leave} />;
  if (isStarted) return <MatchingGame words={words} onEnd={finishGame} onLeave={leave} />;
  return <MatchingIntro words={words} onStart={() => setIsStarted(true)} />;
}
