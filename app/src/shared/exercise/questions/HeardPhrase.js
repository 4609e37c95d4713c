import { PlayButton } from '../../audio/PlayButton';
import { Row } from '../../components/Row';
import { TappableText } from '../../words/TappableText';

const LONGEST_LARGE = 12;

/** An item's Albanian beside its play button. */
export function HeardPhrase({ item: { phrase }, hints }) {
  const variant = phrase.albanian.length > LONGEST_LARGE ? 'phrase' : 'display';
  return (
    <Row gap={12}>
      <PlayButton sound={phrase.audioFile} variant="solid" />
      <TappableText phrase={phrase} plain={!hints} variant={variant} style={{ flex: 1 }} />
    </Row>
  );
}
