import { packPaths } from '@fole/core';
import {
  createNumberPhrase,
  createNumbersRound,
  NUMBER_RANGES,
} from '@fole/core/src/practice/numbers.js';
import { useState } from 'react';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Row';
import { CourseFile } from '../../../shared/course/CourseFile';
import { useLeave } from '../../../shared/hooks/useLeave';
import { PracticeRound } from '../../../shared/practice/PracticeRound';
import { PhraseList } from '../../../shared/words/PhraseList';
import { RANGE_NOTES } from '../numberRanges';
import { ModeIntro } from './ModeIntro';
import { NUMBER_QUESTIONS } from './NumberQuestions';
import { RuleNotice } from './RuleNotice';

function Numbers({ clips }) {
  const leave = useLeave('/practice');
  const [rangeName, setRangeName] = useState('twenty');
  const [isStarted, setIsStarted] = useState(false);
  const { label, rule, examples } = RANGE_NOTES[rangeName];
  const { isPrice } = NUMBER_RANGES[rangeName];

  const createRound = () => ({
    title: `Numbers · ${label}`,
    items: createNumbersRound(rangeName, clips, Math.random),
    questions: NUMBER_QUESTIONS,
  });
  if (isStarted) return <PracticeRound loadRound={createRound} onLeave={leave} />;

  return (
    <ModeIntro mode="numbers" gap={12} onStart={() => setIsStarted(true)}>
      <Row wrap role="radiogroup" aria-label="Range" style={{ rowGap: 0 }}>
        {Object.entries(RANGE_NOTES).map(([name, notes]) => (
          <Chip
            key={name}
            role="radio"
            label={notes.label}
            selected={name === rangeName}
            onPress={() => setRangeName(name)}
          />
        ))}
      </Row>
      <RuleNotice rule={rule} />
      <PhraseList phrases={examples.map((number) => createNumberPhrase(number, clips, isPrice))} />
    </ModeIntro>
  );
}

export const NumbersPractice = () => (
  <CourseFile path={packPaths.spokenParts}>{(clips) => <Numbers clips={clips} />}</CourseFile>
);
