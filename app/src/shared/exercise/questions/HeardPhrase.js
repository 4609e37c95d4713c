import { PlayButton } from '../../audio/PlayButton';
import { Row } from '../../components/Row';
import { Mascot } from '../../mascot/Mascot';
import { TappableText } from '../../words/TappableText';

const LONGEST_LARGE = 8;

/** An item's Albanian beside its play button. */
export function HeardPhrase({ item: { phrase }, hints, mood }) {
  const variant = phrase.albanian.length > LONGEST_LARGE ? 'phrase' : 'display';
  return (
    <Row gap={12}>
      <PlayButton sound={phrase.audioFile} variant="solid" />
      <TappableText phrase={phrase} plain={!hints} variant={variant} style={{ flex: 1 }} />
      <Mascot mood={mood} size={72} />
    </Row>
  );
}
