import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLargeText } from '../hooks/useLargeText';

export function FigureTile({ icon, color = 'gold', value, label }) {
  const isLargeText = useLargeText();
  return (
    <Card
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      gap={2}
      padding={12}
      style={[styles.tile, isLargeText && styles.wide]}
    >
      <Icon name={icon} color={color} />
      <Text variant="title">{value}</Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center' },
  wide: { minWidth: '45%' },
});
