import { gradeAnswer } from '@fole/core';
import { memo, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { haptics } from '../haptics';
import { useKeys } from '../hooks/useKeys';
import { selectSettings } from '../store';
import { AlbanianButton } from './AlbanianButton';
import { Feedback } from './Feedback';
import { QuestionHeading } from './QuestionHeading';
import { QUESTIONS } from './questions';
import { useCompactLayout } from './useCompactLayout';
import { useKnownForms } from './useKnownForms';

const isBlank = (response) => response === null || response.trim?.() === '';

const MemoizedQuestion = memo(function MemoizedQuestion({ Question, ...props }) {
  return <Question {...props} />;
});

/**
 * One item, from question to feedback; give it a new `key` for each.
 * In a test (`hints` false) words cannot be looked up before the answer. `questions` adds types.
 */
export function Exercise({
  item,
  caption,
  header,
  overlay,
  celebrating,
  hints = true,
  questions,
  onAnswer,
  onContinue,
  onGiveUp,
}) {
  const { voiceOn } = useSelector(selectSettings);
  const isCompact = useCompactLayout();
  const gap = isCompact ? 'sm' : 'md';
  const knownForms = useKnownForms();
  const [response, setResponse] = useState(null);
  const [verdict, setVerdict] = useState(null);
  // The feedback paints first. The question, the mascot and the overlay update a frame later.
  const deferredVerdict = useDeferredValue(verdict);
  const { Question, title, grade = gradeAnswer } = questions?.[item.type] ?? QUESTIONS[item.type];

  const checkAnswer = useLatestCallback((given = response) => {
    if (verdict || isBlank(given)) return;
    const graded = grade(item, given, knownForms);
    Keyboard.dismiss();
    haptics[graded.right ? 'right' : 'wrong']();
    setVerdict(graded);
    const wordIds = item.type === 'pairs' && !graded.right ? given : item.wordIds;
    onAnswer({ correct: graded.right, wordIds });
  });

  const advance = () => (verdict ? onContinue() : checkAnswer());
  useKeys({ Enter: advance });

  const praise = celebrating ? 'lightning' : 'right';
  const mood = deferredVerdict ? (deferredVerdict.right ? praise : 'wrong') : 'rest';
  const footer = (
    <>
      {verdict && <Feedback item={item} verdict={verdict} isCompact={isCompact} />}
      <Row wrap align="stretch">
        {!verdict && onGiveUp && (
          <AlbanianButton
            says="I don't know"
            variant="outline"
            style={styles.button}
            onPress={onGiveUp}
          />
        )}
        <AlbanianButton
          says={verdict ? 'Continue' : 'Check'}
          variant={verdict && !verdict.right ? 'danger' : 'main'}
          disabled={!verdict && isBlank(response)}
          style={styles.button}
          onPress={advance}
        />
      </Row>
    </>
  );

  return (
    <Screen
      gap={gap}
      header={header}
      footer={footer}
      footerTone={verdict && (verdict.right ? 'tint' : 'dangerTint')}
      overlay={deferredVerdict && overlay}
    >
      <QuestionHeading caption={caption} title={title(item, voiceOn)} />
      <Stack gap={gap} testID={`exercise ${item.id}`}>
        <MemoizedQuestion
          Question={Question}
          item={item}
          response={response}
          verdict={deferredVerdict}
          mood={mood}
          voiceOn={voiceOn}
          hints={hints || Boolean(deferredVerdict)}
          onChange={setResponse}
          onSubmit={checkAnswer}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
