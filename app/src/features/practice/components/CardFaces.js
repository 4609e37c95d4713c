import { Pressable, useWindowDimensions } from 'react-native';
import { PlayButton } from '../../../shared/audio/PlayButton';
import { Card } from '../../../shared/components/Card';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Picture } from '../../../shared/course/Picture';
import { makeStyles, space } from '../../../shared/theme';
import { SpokenLine } from '../../../shared/words/SpokenLine';
import { StressedText } from '../../../shared/words/StressedText';
import { useFittedVariant } from '../../../shared/words/useFittedVariant';
import { WordGrammar } from '../../../shared/words/WordGrammar';

const MAX_DISPLAY_LENGTH = 11;
const TEXT_INSET = 66;

const useCardVariant = (text) =>
  useFittedVariant(text, TEXT_INSET, text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display');

function WordPicture({ word: { imageFile } }) {
  const size = Math.min(112, Math.round(useWindowDimensions().height / 9));
  return imageFile && <Picture imageFile={imageFile} size={size} />;
}

function Headword({ word }) {
  return (
    <StressedText stressed={word.stressed} variant={useCardVariant(word.albanian)} align="center" />
  );
}

function WordPlayButton({ word }) {
  return <PlayButton sound={word.audioFile} label={`Listen to ${word.albanian}`} variant="tint" />;
}

export function CardFront({ item: { word, front }, onFlip }) {
  const englishVariant = useCardVariant(word.english);
  const styles = useStyles();
  return (
    // The footer's button does the same for keyboards and screen readers.
    <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.fill}>
      <Card grow gap={12} style={[styles.card, styles.centered]}>
        {front === 'albanian' ? (
          <>
            <Headword word={word} />
            <Text variant="small">{word.partOfSpeech}</Text>
            <WordPlayButton word={word} />
          </>
        ) : (
          <>
            <WordPicture word={word} />
            <Text variant={englishVariant} color="text" align="center">
              {word.english}
            </Text>
            <Text variant="small">{word.partOfSpeech}</Text>
          </>
        )}
      </Card>
    </Pressable>
  );
}

export function CardBack({ item: { word, example } }) {
  const styles = useStyles();
  return (
    <Card grow gap="md" style={styles.card}>
      <Stack style={[styles.fill, styles.centered]}>
        <WordPicture word={word} />
        <Headword word={word} />
        <Text variant="phrase" color="text" align="center">
          {word.english}
        </Text>
        <WordGrammar word={word} align="center" />
        <WordPlayButton word={word} />
      </Stack>
      {example && (
        <Card tone="tint" padding={12} style={styles.example}>
          <SpokenLine phrase={example} />
        </Card>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  // The shadows draw two more cards under this one.
  card: {
    marginBottom: space.sm,
    boxShadow: `0 12px 0 -6px ${colors.halo}, 0 24px 0 -12px ${colors.tint}`,
  },
  example: { paddingRight: space.xs },
}));
