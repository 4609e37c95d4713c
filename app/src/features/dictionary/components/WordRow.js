import { wordPhrase } from '@fole/core';
import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { PlayButton } from '../../../shared/audio/PlayButton';
import { Card } from '../../../shared/components/Card';
import { IconDisc } from '../../../shared/components/IconDisc';
import { Stack } from '../../../shared/components/Stack';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { Picture } from '../../../shared/course/Picture';
import { radius, space } from '../../../shared/theme';
import { StressedText } from '../../../shared/words/StressedText';
import { useOpenWord } from '../../../shared/words/WordSheetContext';
import { Strength } from './Strength';

// Captures the first letter, which may be a digraph, after an adjective's optional article.
const FIRST_LETTER = /^(?:[ie] )?(dh|gj|ll|nj|rr|sh|th|xh|zh|.)/i;

function WordThumbnail({ word: { imageFile, albanian } }) {
  return (
    <IconDisc size={44}>
      {imageFile ? (
        <Picture imageFile={imageFile} size={28} />
      ) : (
        <Text aria-hidden variant="subheading" color="action" maxFontSizeMultiplier={1.2}>
          {albanian.match(FIRST_LETTER)[1]}
        </Text>
      )}
    </IconDisc>
  );
}

/** A row that opens the Word sheet. `form` is the inflection that matched the search, if any. */
export const WordRow = memo(function WordRow({ word, strength, form }) {
  const openWord = useOpenWord();

  function openSheet() {
    Keyboard.dismiss();
    openWord(wordPhrase(word).spans[0]);
  }

  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Tappable once onPress={openSheet} style={styles.pressable}>
        <WordThumbnail word={word} />
        <Stack grow gap={0}>
          <StressedText stressed={word.stressed} variant="subheading" />
          <Text variant="small" color="text">
            {word.english}
          </Text>
          {form && (
            <Text variant="small">
              Has the form{' '}
              <Text lang="sq" color="action">
                {form}
              </Text>
            </Text>
          )}
          {strength > 0 && <Strength strength={strength} />}
        </Stack>
      </Tappable>
      <PlayButton sound={word.audioFile} label={`Listen to ${word.albanian}`} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, marginTop: space.sm },
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: radius.lg,
  },
});
