import { StyleSheet } from 'react-native';
import { useIsPlaying } from '../audio/useVoice';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useLargeText } from '../hooks/useLargeText';
import { space } from '../theme';
import { CharacterFace } from './CharacterFace';

/** A bubble beside a face that moves while `audioFile` plays. Large text puts the face inside it. */
export function SpeechBubble({
  characterId,
  name,
  audioFile,
  faceSize,
  selected,
  children,
  ...props
}) {
  const isLargeText = useLargeText();
  const speaking = useIsPlaying(audioFile);
  const face = <CharacterFace id={characterId} size={faceSize} speaking={speaking} />;
  return (
    <Row align="flex-end" {...props}>
      {!isLargeText && face}
      <Card selected={selected} padding={12} gap={0} style={styles.bubble}>
        <Row>
          {isLargeText && face}
          {name && (
            <Text variant="caption" lang="sq">
              {name}
            </Text>
          )}
        </Row>
        {children}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, borderBottomLeftRadius: 4, paddingRight: space.xs },
});
