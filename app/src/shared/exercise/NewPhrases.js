import { useReadOut } from '../audio/useReadOut';
import { useIsPlaying } from '../audio/useVoice';
import { Card } from '../components/Card';
import { SpokenLine } from '../words/SpokenLine';
import { IntroductionScreen } from './IntroductionScreen';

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
  return (
    <IntroductionScreen
      header={header}
      caption="Dëgjo dhe përsërit"
      title={phrases.every(({ spans }) => spans.length === 1) ? 'New words' : 'New phrases'}
      hint="Listen, and say each one aloud. Tap a word for its meaning."
      onContinue={onContinue}
    >
      {phrases.map((phrase, index) => (
        <NewPhrase key={index} phrase={phrase} />
      ))}
    </IntroductionScreen>
  );
}
