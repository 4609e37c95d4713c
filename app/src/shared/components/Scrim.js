import { Animated, StyleSheet } from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { useTheme } from '../theme';

/** Dims what is behind a dialog. It takes taps but never the focus. */
export function Scrim({ shown = true, onPress }) {
  const { colors } = useTheme();
  const opacity = useSpring(shown ? 1 : 0, { from: 0 });

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}
    />
  );
}
