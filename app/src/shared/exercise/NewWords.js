import { wordPhrase } from '@fole/core';
import { useContext } from 'react';
import { PlayButton } from '../audio/PlayButton';
import { useReadOut } from '../audio/useReadOut';
import { useIsPlaying } from '../audio/useVoice';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Picture } from '../course/Picture';
import { useLargeText } from '../hooks/useLargeText';
import { StressedText } from '../words/StressedText';
import { useFittedVariant } from '../words/useFittedVariant';
import { WordGrammar } from '../words/WordGrammar';
import { useOpenWord } from '../words/WordSheetContext';
import { LevelContext } from './AlbanianButton';
import { IntroductionScreen } from './IntroductionScreen';
import { useCompactLayout } from './useCompactLayout';

const WORD_INSET = { withPicture: 182, withoutPicture: 122 };

function NewWord({ word }) {
  const openWord = useOpenWord();
  // A beginner meets a verb by its first person alone; the Word sheet has the rest.
  const showsForms = useContext(LevelContext) !== 'A1' || word.partOfSpeech !== 'verb';
  const isCompact = useCompactLayout();
  const isLargeText = useLargeText();
  const picture = word.imageFile && <Picture imageFile={word.imageFile} size={48} />;
  const inset = picture && !isLargeText ? WORD_INSET.withPicture : WORD_INSET.withoutPicture;
  const variant = useFittedVariant(word.albanian, inset, 'phrase');
  return (
    <Card selected={useIsPlaying(word.audioFile)} padding={isCompact ? 12 : 'md'} gap="xs">
      {isLargeText && picture}
      <Row gap={12}>
        {!isLargeText && picture}
        <Tappable once onPress={() => openWord(wordPhrase(word).spans[0])} style={{ flex: 1 }}>
          <StressedText stressed={word.stressed} variant={variant} />
          <Text>{word.english}</Text>
        </Tappable>
        <PlayButton sound={word.audioFile} label={`Listen to ${word.albanian}`} />
      </Row>
      {showsForms && word.forms.length > 0 && <WordGrammar word={word} />}
      {word.note && <Text variant="small">{word.note}</Text>}
    </Card>
  );
}

/** Shows and says words before any item asks for them. */
export function NewWords({ words, header, onContinue }) {
  useReadOut(words);
  return (
    <IntroductionScreen
      header={header}
      caption="Fjalë të reja"
      title="New words"
      hint="Say each one aloud. The underlined vowel is stressed."
      onContinue={onContinue}
    >
      {words.map((word) => (
        <NewWord key={word.id} word={word} />
      ))}
    </IntroductionScreen>
  );
}
