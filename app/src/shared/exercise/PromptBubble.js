import { useWindowDimensions } from 'react-native';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Mascot } from '../mascot/Mascot';

/** Pupla, and what she asks. */
export function PromptBubble({ mood, children }) {
  const { width, height } = useWindowDimensions();
  return (
    <Row>
      <Mascot mood={mood} size={width < 360 || height < 680 ? 84 : 120} />
      <Card style={{ flex: 1 }}>{children}</Card>
    </Row>
  );
}
