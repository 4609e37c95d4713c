import { StyleSheet } from 'react-native';
import { useIsPlaying, useVoice } from '../../../shared/audio/useVoice';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { radius } from '../../../shared/theme';

function PairedWord({ word: { albanian, english, audioFile } }) {
  const { say } = useVoice();
  const isPlaying = useIsPlaying(audioFile);
  const buttonProps = audioFile && { role: 'button', onPress: () => say(audioFile) };
  return (
    <Card
      padding={10}
      gap={0}
      tone={isPlaying ? 'tint' : undefined}
      style={styles.word}
      {...buttonProps}
    >
      <Row justify="space-between" gap={0} wrap>
        <Text variant="subheading" lang="sq">
          {albanian}
        </Text>
        {audioFile && <Icon name={isPlaying ? 'volume-high' : 'volume-medium-outline'} size={20} />}
      </Row>
      <Text variant="small">{english}</Text>
    </Card>
  );
}

/** Two words that differ in one sound, side by side. A tap plays either. */
export function WordPair({ pair }) {
  return (
    <Row align="stretch">
      {pair.map((word) => (
        <PairedWord key={word.albanian} word={word} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  word: { flex: 1, borderRadius: radius.sm },
});
