import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { useTheme } from '../theme';

// The second half of a double tap must not close what its first half opened.
const SETTLE_MS = 400;

/** Dims what is behind a dialog. It takes taps but never the focus. */
export function Scrim({ shown = true, onPress }) {
  const { colors } = useTheme();
  const opacity = useSpring(shown ? 1 : 0, { from: 0 });
  const [shownAt] = useState(Date.now);

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => Date.now() - shownAt > SETTLE_MS && onPress?.()}
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}
    />
  );
}
