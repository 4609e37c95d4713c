import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

export function FigureTile({ icon, color = 'gold', value, label }) {
  return (
    <Card
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      gap={2}
      padding={12}
      style={styles.tile}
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
});
