import { Animated, View } from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { radius, useTheme } from '../theme';

/** A bar filled to `value`, from 0 to 1. In a row, give it `flex: 1`. */
export function ProgressBar({ value, label = 'Progress', color = 'progress', height = 10, style }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const width = useSpring(percent, { layout: true }).interpolate({
    inputRange: [0, 100],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });
  const bar = { height, borderRadius: radius.pill, overflow: 'hidden' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.line }, style]}
    >
      <Animated.View style={[bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}
