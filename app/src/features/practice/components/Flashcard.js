import { previewInterval } from '@fole/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSaidOnArrival } from '../../../shared/audio/useVoice';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { QuestionHeading } from '../../../shared/exercise/QuestionHeading';
import { haptics } from '../../../shared/haptics';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useSpring } from '../../../shared/hooks/useSpring';
import { answerFlashcard, selectCard } from '../../../shared/store';
import { formatInterval } from '../formatInterval';
import { CardBack, CardFront } from './CardFaces';

const PROMPTS = { albanian: 'What does it mean?', english: 'Say it in Albanian' };

function FlipAnimation({ children }) {
  const scaleX = useSpring(1, { from: 0.1 });
  return (
    <Animated.View style={[styles.face, { transform: [{ scaleX }] }]}>{children}</Animated.View>
  );
}

/** A `Turn` for `RoundPlayer` in which the learner flips a card and grades their own recall. */
export function Flashcard({ item, retry, caption, header, onAnswer, onContinue }) {
  const { word, front } = item;
  const dispatch = useDispatch();
  const card = useSelector((state) => selectCard(state, word.id));
  const [isFlipped, setIsFlipped] = useState(false);
  const [isGraded, setIsGraded] = useState(false);
  useSaidOnArrival(isFlipped || front === 'albanian' ? word.audioFile : null);
  useAnnouncement(isFlipped && `${word.albanian}: ${word.english}`);

  // There is no feedback step. `onContinue` runs in an effect because it needs the updated round.
  const showNextCard = useEffectEvent(onContinue);
  useEffect(() => {
    if (isGraded) showNextCard();
  }, [isGraded]);

  function gradeCard(correct) {
    if (isGraded) return;
    setIsGraded(true);
    haptics.tap();
    // A retry follows seconds after the answer was shown, so it does not reschedule the card.
    if (!retry) dispatch(answerFlashcard({ wordId: word.id, correct }));
    onAnswer({ correct, wordIds: [] });
  }

  const flipCard = () => setIsFlipped(true);
  const markMissed = () => gradeCard(false);
  const markKnown = () => gradeCard(true);
  const describeInterval = (correct) =>
    retry ? undefined : `Back in ${formatInterval(previewInterval(card, correct))}`;
  useKeys(
    isFlipped
      ? { 1: markMissed, 2: markKnown, Enter: markKnown }
      : { Enter: flipCard, ' ': flipCard },
  );

  const footer = isFlipped ? (
    <Row wrap align="stretch">
      <Button
        variant="outline"
        title="I missed it"
        subtitle={describeInterval(false)}
        style={styles.half}
        onPress={markMissed}
      />
      <Button
        title="I knew it"
        subtitle={describeInterval(true)}
        style={styles.half}
        onPress={markKnown}
      />
    </Row>
  ) : (
    <Button title="Show the answer" onPress={flipCard} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QuestionHeading caption={caption} title={isFlipped ? 'Did you know it?' : PROMPTS[front]} />
      {isFlipped ? (
        <FlipAnimation>
          <CardBack item={item} />
        </FlipAnimation>
      ) : (
        <CardFront item={item} onFlip={flipCard} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1 },
  half: { flexGrow: 1 },
});
