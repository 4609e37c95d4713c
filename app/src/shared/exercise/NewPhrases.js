import { useReadOut } from '../audio/useReadOut';
import { useIsPlaying } from '../audio/useVoice';
import { Card } from '../components/Card';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useKeys } from '../hooks/useKeys';
import { Mascot } from '../mascot/Mascot';
import { SpokenLine } from '../words/SpokenLine';
import { AlbanianButton } from './AlbanianButton';

function NewPhrase({ phrase }) {
  return (
    <Card selected={useIsPlaying(phrase.audioFile)}>
      <SpokenLine phrase={phrase} variant="phrase" />
    </Card>
  );
}

/** Shows and plays `phrases` that no lesson has taught yet, before a practice item asks them. */
export function NewPhrases({ phrases, header, onContinue }) {
  useReadOut(phrases);
  useKeys({ Enter: onContinue });
  return (
    <Screen
      header={header}
      gap={12}
      footer={<AlbanianButton says="Continue" onPress={onContinue} />}
    >
      <Header
        caption="Dëgjo dhe përsërit"
        title={phrases.every(({ spans }) => spans.length === 1) ? 'New words' : 'New phrases'}
        right={<Mascot mood="greeting" size={64} />}
      />
      {phrases.map((phrase, index) => (
        <NewPhrase key={index} phrase={phrase} />
      ))}
      <Text variant="small" align="center">
        Listen, and say each one aloud. Tap a word for its meaning.
      </Text>
    </Screen>
  );
}
