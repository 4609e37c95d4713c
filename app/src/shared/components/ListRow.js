import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { radius, space } from '../theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * A row of a list. With `onPress` it ends in a chevron, unless `right` replaces it. Large text
 * hides the icon and wraps a wide `right` onto its own line.
 */
export function ListRow({
  icon,
  left,
  title,
  subtitle,
  value,
  right,
  danger,
  onPress,
  style,
  ...props
}) {
  const isLargeText = useLargeText();
  const look = [
    styles.row,
    isLargeText && styles.wrapping,
    props.disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      {left}
      {icon && !isLargeText && (
        <IconDisc icon={icon} size={36} {...(danger && { color: 'danger', tone: 'dangerTint' })} />
      )}
      <Stack grow gap={0} style={isLargeText && styles.wideTitle}>
        <Text variant="subheading" color={danger ? 'danger' : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </Stack>
      {value !== undefined && (
        <Text variant="label" color="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} color="quiet" />)}
    </>
  );

  return onPress ? (
    <Tappable once={!right} onPress={onPress} style={look} {...props}>
      {content}
    </Tappable>
  ) : (
    <View style={look} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  wideTitle: { minWidth: '45%' },
  disabled: { opacity: 0.6 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
