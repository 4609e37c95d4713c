import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles, radius, TARGET } from '../../theme';

export function Tile({ word, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.tile} {...props}>
      <Text variant="subheading" lang="sq" selectable={false}>
        {word}
      </Text>
    </Tappable>
  );
}

/** The hole that a tile leaves, so that the others stay where the thumb expects them. */
export function TileHole({ word }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles.hole]}>
      <Text variant="subheading" selectable={false} style={styles.unseen}>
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
  hole: { borderColor: colors.well, backgroundColor: colors.well },
  unseen: { opacity: 0 },
}));
