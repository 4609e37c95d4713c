import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsPlaying } from '../../../shared/audio/useVoice';
import { CharacterFace } from '../../../shared/characters/CharacterFace';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { SpokenLine } from '../../../shared/words/SpokenLine';

export const StoryLine = memo(function StoryLine({ line, speaker, isLatest, showEnglish }) {
  const speaking = useIsPlaying(line.audioFile);
  return (
    <Row role="listitem" align="flex-end">
      <CharacterFace id={line.characterId} size={52} speaking={speaking} />
      <Card selected={isLatest} padding={12} gap={0} style={styles.bubble}>
        <Text variant="caption">{speaker.name}</Text>
        <SpokenLine phrase={line} showEnglish={showEnglish} />
      </Card>
    </Row>
  );
});

const styles = StyleSheet.create({
  bubble: { flex: 1, borderBottomLeftRadius: 4, paddingRight: 4 },
});
