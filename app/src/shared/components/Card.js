import { View } from 'react-native';
import { makeStyles, radius, space, toPoints } from '../theme';
import { Tappable } from './Tappable';

/** A surface with a hairline. With `onPress` it is a control; `selected` rings it in its tone. */
export function Card({ onPress, selected, tone, padding, gap = 'sm', grow, style, ...props }) {
  const styles = useStyles();
  const look = [
    styles.card,
    { gap: toPoints(gap) },
    padding !== undefined && { padding: toPoints(padding) },
    styles[tone ?? (selected && 'tint')],
    selected && styles[`${tone ?? 'tint'}Ring`],
    grow && styles.grow,
    style,
  ];

  if (!onPress) return <View style={look} {...props} />;
  return (
    <Tappable
      once={!props.role && selected === undefined}
      checked={selected}
      onPress={onPress}
      style={look}
      {...props}
    />
  );
}

// The ring's second point is a shadow, so that selecting a card does not move its content.
const ring = (color) => ({ borderColor: color, boxShadow: `0 0 0 1px ${color}` });

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.md,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
  tint: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerTint },
  gold: { backgroundColor: colors.goldTint, borderColor: colors.goldTint },
  tintRing: ring(colors.action),
  dangerRing: ring(colors.danger),
  goldRing: ring(colors.gold),
}));
