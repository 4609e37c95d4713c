import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { Mascot } from '../../../shared/mascot/Mascot';

const BENEFITS = [
  { icon: 'book', words: '72 units and stories' },
  { icon: 'chatbubbles', words: 'Talks in 20 places' },
  { icon: 'barbell', words: 'All practice modes' },
  { icon: 'heart', color: 'danger', words: '200 hearts a day' },
];

const ROOM_FOR_WORDS = 240;

export function Benefits() {
  const isLargeText = useLargeText();
  const size = Math.min(148, useWindowDimensions().width - ROOM_FOR_WORDS);
  return (
    <Card tone="tint" style={styles.card}>
      <Stack grow gap={12}>
        {BENEFITS.map(({ icon, color, words }) => (
          <Row key={icon} gap={10}>
            <Icon name={icon} color={color} size={20} />
            <Text variant="label" color="heading" style={styles.words}>
              {words}
            </Text>
          </Row>
        ))}
      </Stack>
      {!isLargeText && <Mascot mood="greeting" size={size} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  words: { flex: 1 },
});
