import { wordPhrase } from '@fole/core';
import { useContext } from 'react';
import { PlayButton } from '../audio/PlayButton';
import { useReadOut } from '../audio/useReadOut';
import { useIsPlaying } from '../audio/useVoice';
import { Card } from '../components/Card';
import { Header } from '../components/Header';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Picture } from '../course/Picture';
import { useKeys } from '../hooks/useKeys';
import { Mascot } from '../mascot/Mascot';
import { StressedText } from '../words/StressedText';
import { WordGrammar } from '../words/WordGrammar';
import { useOpenWord } from '../words/WordSheetContext';
import { AlbanianButton, LevelContext } from './AlbanianButton';

function NewWord({ word }) {
  const openWord = useOpenWord();
  // A beginner meets a verb by its first person alone; the Word sheet has the rest.
  const showsForms = useContext(LevelContext) !== 'A1' || word.partOfSpeech !== 'verb';
  return (
    <Card selected={useIsPlaying(word.audioFile)}>
      <Row gap={12}>
        {word.imageFile && <Picture imageFile={word.imageFile} size={48} />}
        <Tappable onPress={() => openWord(wordPhrase(word).spans[0])} style={{ flex: 1 }}>
          <StressedText stressed={word.stressed} variant="phrase" />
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
  useKeys({ Enter: onContinue });
  return (
    <Screen
      header={header}
      gap={12}
      footer={<AlbanianButton says="Continue" onPress={onContinue} />}
    >
      <Header
        caption="Fjalë të reja"
        title="New words"
        right={<Mascot mood="greeting" size={64} />}
      />
      {words.map((word) => (
        <NewWord key={word.id} word={word} />
      ))}
      <Text variant="small" align="center">
        Say each one aloud. The underlined vowel is stressed.
      </Text>
    </Screen>
  );
}
