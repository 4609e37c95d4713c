import { packPaths } from '@fole/core';
import { createClockRound, createTimePhrase } from '@fole/core/src/practice/clock.js';
import { useState } from 'react';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { CourseFile } from '../../../shared/course/CourseFile';
import { useLeave } from '../../../shared/hooks/useLeave';
import { PracticeRound } from '../../../shared/practice/PracticeRound';
import { space } from '../../../shared/theme';
import { SpokenLine } from '../../../shared/words/SpokenLine';
import { ClockFace } from './ClockFace';
import { CLOCK_QUESTIONS } from './ClockQuestions';
import { ModeIntro } from './ModeIntro';
import { RuleNotice } from './RuleNotice';

const RULE =
  'The hour comes first. Up to half past, add the minutes with *e*, “and”. After that, name the next hour and take them off with *pa*, “without”.';

const EXAMPLES = [
  { hour: 1, minute: 0, english: "It is one o'clock." },
  { hour: 1, minute: 10, english: 'It is ten past one.' },
  { hour: 1, minute: 15, english: 'It is a quarter past one.' },
  { hour: 1, minute: 30, english: 'It is half past one.' },
  { hour: 1, minute: 40, english: 'It is twenty to two.' },
  { hour: 1, minute: 45, english: 'It is a quarter to two.' },
  { hour: 1, minute: 55, english: 'It is five to two.' },
];

function Clock({ clips }) {
  const leave = useLeave('/practice');
  const [isStarted, setIsStarted] = useState(false);
  const createRound = () => ({
    title: 'Sa është ora?',
    items: createClockRound(clips, Math.random),
    questions: CLOCK_QUESTIONS,
  });
  if (isStarted) return <PracticeRound loadRound={createRound} onLeave={leave} />;

  return (
    <ModeIntro mode="clock" gap={12} onStart={() => setIsStarted(true)}>
      <RuleNotice rule={RULE} />
      <ListGroup>
        {EXAMPLES.map(({ english, ...time }) => (
          <Row key={english} gap={12} style={{ paddingVertical: space.sm }}>
            <ClockFace aria-hidden time={time} size={52} />
            <Stack grow>
              <SpokenLine phrase={{ ...createTimePhrase(time, clips), english }} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </ModeIntro>
  );
}

export const ClockPractice = () => (
  <CourseFile path={packPaths.spokenParts}>{(clips) => <Clock clips={clips} />}</CourseFile>
);
