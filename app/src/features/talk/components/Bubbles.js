import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsPlaying } from '../../../shared/audio/useVoice';
import { CharacterFace } from '../../../shared/characters/CharacterFace';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/theme';
import { SpokenLine } from '../../../shared/words/SpokenLine';

const MIN_WIDTH_FOR_LARGE_TEXT = 360;
const MAX_LENGTH_FOR_LARGE_TEXT = 45;

const getTextVariant = ({ albanian }) =>
  albanian.length > MAX_LENGTH_FOR_LARGE_TEXT ? 'subheading' : 'phrase';

/** The teacher's `phrase` beside her drawing, enlarged while `isCurrent`. */
export function TeacherBubble({ phrase, isCurrent }) {
  const { width } = useWindowDimensions();
  const isLarge = isCurrent && width >= MIN_WIDTH_FOR_LARGE_TEXT;
  const speaking = useIsPlaying(phrase.audioFile);
  return (
    <Row align="flex-end">
      <CharacterFace id="teacher" size={isLarge ? 76 : 48} speaking={speaking} />
      <Card padding={12} gap={0} style={styles.teacher}>
        {isCurrent && (
          <Text variant="caption" lang="sq">
            Mësuesja
          </Text>
        )}
        <SpokenLine phrase={phrase} variant={isLarge ? getTextVariant(phrase) : 'subheading'} />
      </Card>
    </Row>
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
export function CueBubble({ turn: { cue, answer }, isRevealed, onReveal }) {
  return (
    <Card selected padding={12} gap="xs" style={styles.learner}>
      <Text variant="caption" level={2}>
        Your turn
      </Text>
      <Text variant="strong" style={styles.cue}>
        {cue}
      </Text>
      {isRevealed ? (
        <SpokenLine phrase={answer} variant={getTextVariant(answer)} />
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
  teacher: { flex: 1, borderBottomLeftRadius: 4, paddingRight: space.xs },
  learner: { marginLeft: space.xl, borderBottomRightRadius: 4, paddingRight: space.xs },
  cue: { paddingRight: space.sm },
  reveal: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.sm },
});
