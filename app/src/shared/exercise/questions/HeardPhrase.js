import { useWindowDimensions } from 'react-native';
import { PlayButton } from '../../audio/PlayButton';
import { Row } from '../../components/Row';
import { Mascot } from '../../mascot/Mascot';
import { TappableText } from '../../words/TappableText';

const LONGEST_LARGE = 8;
const NARROW_WIDTH = 360;
const MAX_LENGTH_WITH_MASCOT = { narrow: 12, wide: 36 };

/** An item's Albanian beside its play button. Long text takes the mascot's space. */
export function HeardPhrase({ item: { phrase }, hints, mood }) {
  const variant = phrase.albanian.length > LONGEST_LARGE ? 'phrase' : 'display';
  const layout = useWindowDimensions().width < NARROW_WIDTH ? 'narrow' : 'wide';
  const showsMascot = phrase.albanian.length <= MAX_LENGTH_WITH_MASCOT[layout];
  return (
    <Row gap={12}>
      <PlayButton sound={phrase.audioFile} variant="solid" />
      <TappableText phrase={phrase} plain={!hints} variant={variant} style={{ flex: 1 }} />
      {showsMascot && <Mascot mood={mood} size={72} />}
    </Row>
  );
}
