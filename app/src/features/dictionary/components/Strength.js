import { View } from 'react-native';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { makeStyles } from '../../../shared/theme';

const LABELS = ['Learning', 'Getting there', 'Well known', 'Mastered'];

/** A card's `strength`, from 1 to 4, as bars and a label. */
export function Strength({ strength }) {
  const styles = useStyles();
  return (
    <Row gap={6}>
      <Row gap={2} aria-hidden>
        {LABELS.map((label, index) => (
          <View key={label} style={[styles.bar, index < strength && styles.filled]} />
        ))}
      </Row>
      <Text variant="small">{LABELS[strength - 1]}</Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { width: 12, height: 6, borderRadius: 3, backgroundColor: colors.line },
  filled: { backgroundColor: colors.action },
}));
