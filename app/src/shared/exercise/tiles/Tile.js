import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles, radius, TARGET } from '../../theme';

export function Tile({ word, isDense, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.tile, isDense && styles.dense]} {...props}>
      <Text variant={isDense ? 'label' : 'subheading'} color="heading" lang="sq" selectable={false}>
        {word}
      </Text>
    </Tappable>
  );
}

/** The hole that a tile leaves, so that the others stay where the thumb expects them. */
export function TileHole({ word, isDense }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, isDense && styles.dense, styles.hole]}>
      <Text variant={isDense ? 'label' : 'subheading'} selectable={false} style={styles.unseen}>
        {word}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minWidth: TARGET,
    minHeight: TARGET + 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  dense: { minHeight: TARGET, paddingHorizontal: 6 },
  hole: { borderColor: colors.well, backgroundColor: colors.well },
  unseen: { opacity: 0 },
}));
