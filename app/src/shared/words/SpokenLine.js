import { PlayButton } from '../audio/PlayButton';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TappableText } from './TappableText';

/** A line of Albanian to tap and to hear, over its English. */
export function SpokenLine({ phrase, showEnglish = true, marks, variant = 'subheading' }) {
  return (
    <Row gap="xs">
      <Stack grow gap="xs">
        <TappableText phrase={phrase} marks={marks} variant={variant} style={{ lineHeight: 27 }} />
        {showEnglish && <Text variant="small">{phrase.english}</Text>}
      </Stack>
      <PlayButton sound={phrase.audioFile} label={`Listen to ${phrase.albanian}`} />
    </Row>
  );
}
