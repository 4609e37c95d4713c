import { View } from 'react-native';
import { makeStyles, radius, TARGET } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small pill: a counter, a badge or, with `onPress`, a control. */
export function Chip({ icon, iconColor, label, selected, onPress, style, ...props }) {
  const styles = useStyles();
  const pill = [styles.pill, selected && styles.selected];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant="label" color={selected ? 'action' : 'text'} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    const named = props['aria-label'] && { accessible: true, role: 'img' };
    return (
      <View style={[pill, style]} {...named} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Tappable checked={selected} onPress={onPress} style={[styles.target, style]} {...props}>
      <View style={pill}>{content}</View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
