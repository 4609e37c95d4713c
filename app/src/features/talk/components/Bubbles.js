import { StyleSheet } from 'react-native';
import { SpeechBubble } from '../../../shared/characters/SpeechBubble';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { useCompactLayout } from '../../../shared/exercise/useCompactLayout';
import { space } from '../../../shared/theme';
import { SpokenLine } from '../../../shared/words/SpokenLine';

const MAX_PHRASE_VARIANT_LENGTH = 45;

const getTextVariant = ({ albanian }, isEnlarged) =>
  isEnlarged && albanian.length <= MAX_PHRASE_VARIANT_LENGTH ? 'phrase' : 'subheading';

/** The teacher's `phrase` beside her drawing, enlarged while `isCurrent` if there is room. */
export function TeacherBubble({ ref, phrase, isCurrent }) {
  const isEnlarged = !useCompactLayout() && isCurrent;
  return (
    <SpeechBubble
      ref={ref}
      characterId="teacher"
      name={isCurrent && 'Mësuesja'}
      audioFile={phrase.audioFile}
      faceSize={isEnlarged ? 76 : 40}
    >
      <SpokenLine phrase={phrase} variant={getTextVariant(phrase, isEnlarged)} />
    </SpeechBubble>
  );
}

/** The answer of a finished turn. */
export function AnswerBubble({ phrase }) {
  return (
    <Card tone="tint" padding={12} style={styles.learner}>
      <SpokenLine phrase={phrase} showEnglish={false} />
    </Card>
  );
}

/** The turn's English cue, and its Albanian answer when `isRevealed`. */
export function CueBubble({ ref, turn: { cue, answer }, isRevealed, onReveal }) {
  const isEnlarged = !useCompactLayout();
  return (
    <Card ref={ref} selected padding={12} gap="xs" style={styles.learner}>
      <Text variant="caption" level={2}>
        Your turn
      </Text>
      <Text variant="strong" style={styles.cue}>
        {cue}
      </Text>
      {isRevealed ? (
        <SpokenLine phrase={answer} variant={getTextVariant(answer, isEnlarged)} />
      ) : (
        <Button
          compact
          variant="quiet"
          icon="eye"
          title="Show the Albanian"
          style={styles.reveal}
          onPress={onReveal}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  learner: { marginLeft: space.xl, borderBottomRightRadius: 4, paddingRight: space.xs },
  cue: { paddingRight: space.sm },
  reveal: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.sm },
});
