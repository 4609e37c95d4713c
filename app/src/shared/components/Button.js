import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fonts, makeStyles, radius, space, TARGET, useTheme } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INK = { main: 'onAction', outline: 'action', quiet: 'action', danger: 'onDanger' };

/**
 * A button in one of the variants of `INK`. `lang` is the title's language; the subtitle is small
 * English. A double tap presses it once, and it is busy while a promise from `onPress` is pending.
 */
export function Button({
  title,
  subtitle,
  lang,
  icon,
  variant = 'main',
  compact,
  disabled,
  busy,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [pending, setPending] = useState(false);
  const working = Boolean(busy || pending);
  const ink = disabled ? 'quiet' : INK[variant];

  function press() {
    if (working) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    setPending(true);
    result.finally(() => setPending(false));
  }

  return (
    <Tappable
      once
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-busy={working}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'quiet' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'main' && !disabled && !compact && (
        <LinearGradient
          colors={[colors.action, colors.actionEnd]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {working && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !working && <Icon name={icon} size={20} color={ink} />}
      <View style={styles.words}>
        <Text lang={lang} color={ink} style={[styles.title, compact && styles.compactTitle]}>
          {title}
        </Text>
        {subtitle ? (
          <Text color={ink} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TARGET, paddingVertical: space.xs, borderRadius: radius.sm },
  main: { backgroundColor: colors.action },
  outline: { borderWidth: 2, borderColor: colors.line },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.well, borderColor: colors.well },
  gradient: { borderRadius: radius.md },
  words: { flexShrink: 1 },
  title: { fontFamily: fonts.bold, lineHeight: 21, textAlign: 'center' },
  compactTitle: { fontSize: 14, lineHeight: 18 },
  subtitle: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
}));
