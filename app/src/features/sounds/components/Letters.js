import { StyleSheet } from 'react-native';
import { PlayButton } from '../../../shared/audio/PlayButton';
import { IconDisc } from '../../../shared/components/IconDisc';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { radius, space } from '../../../shared/theme';
import { MarkedText } from '../../../shared/words/MarkedText';

function Letter({ letter, like, example }) {
  const from = example.albanian.indexOf(letter);
  return (
    <Row gap={12} style={styles.row}>
      <IconDisc size={52} style={styles.tile}>
        <Text variant="title" color="action" lang="sq" level={2} maxFontSizeMultiplier={1.2}>
          {letter}
        </Text>
      </IconDisc>
      <Stack grow gap={2}>
        <Text>
          <Text variant="subheading" lang="sq">
            <MarkedText text={example.albanian} marks={[{ from, to: from + letter.length }]} />
          </Text>
          <Text variant="small">{`  ${example.english}`}</Text>
        </Text>
        <Text variant="small" color="text">
          {like}
        </Text>
      </Stack>
      <PlayButton
        sound={example.audioFile}
        label={`Listen to ${example.albanian}`}
        style={styles.play}
      />
    </Row>
  );
}

export function Letters({ letters }) {
  return (
    <ListGroup>
      {letters.map((entry) => (
        <Letter key={entry.letter} {...entry} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  tile: { borderRadius: radius.md },
  play: { marginHorizontal: -space.sm },
});
