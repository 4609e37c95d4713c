import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useLargeText } from '../hooks/useLargeText';
import { Mascot } from '../mascot/Mascot';
import { useCompactLayout } from './useCompactLayout';

const MAX_COMPACT_LENGTH = 40;

/** Pupla, and what she asks: `text` or `children`. Where space is short, only the text shows. */
export function PromptBubble({ mood, text = '', children }) {
  const isCompact = useCompactLayout();
  const isLargeText = useLargeText();
  const content = children ?? <Text variant="strong">{text}</Text>;
  if (isLargeText || (isCompact && text.length > MAX_COMPACT_LENGTH)) return content;
  return (
    <Row>
      <Mascot mood={mood} size={isCompact ? 68 : 120} />
      <Card padding={isCompact ? 10 : 'md'} style={{ flex: 1 }}>
        {content}
      </Card>
    </Row>
  );
}
