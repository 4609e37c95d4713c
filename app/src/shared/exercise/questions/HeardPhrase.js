import { PlayButton } from '../../audio/PlayButton';
import { Row } from '../../components/Row';
import { useLargeText } from '../../hooks/useLargeText';
import { Mascot } from '../../mascot/Mascot';
import { TappableText } from '../../words/TappableText';
import { useFittedVariant } from '../../words/useFittedVariant';
import { useCompactLayout } from '../useCompactLayout';

const MAX_DISPLAY_LENGTH = 8;
const MAX_COMPACT_PHRASE_LENGTH = 30;
const MAX_LENGTH_WITH_MASCOT = { compact: 12, regular: 36 };
const INSET = { withMascot: 180, withoutMascot: 96 };

function getMaxVariant(length, isCompact) {
  if (length <= MAX_DISPLAY_LENGTH) return 'display';
  return isCompact && length > MAX_COMPACT_PHRASE_LENGTH ? 'subheading' : 'phrase';
}

/** An item's Albanian beside its play button. Long text takes the mascot's space. */
export function HeardPhrase({ item: { phrase }, hints, mood }) {
  const { length } = phrase.albanian;
  const isCompact = useCompactLayout();
  const showsMascot =
    !useLargeText() && length <= MAX_LENGTH_WITH_MASCOT[isCompact ? 'compact' : 'regular'];
  const inset = showsMascot ? INSET.withMascot : INSET.withoutMascot;
  const variant = useFittedVariant(phrase.albanian, inset, getMaxVariant(length, isCompact));
  return (
    <Row gap={12}>
      <PlayButton sound={phrase.audioFile} variant="solid" />
      <TappableText phrase={phrase} plain={!hints} variant={variant} style={{ flex: 1 }} />
      {showsMascot && <Mascot mood={mood} size={isCompact ? 56 : 72} />}
    </Row>
  );
}
