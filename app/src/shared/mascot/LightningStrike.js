import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../components/Text';
import { Drawing } from '../drawing/Drawing';
import { ink } from '../drawing/palette';
import { group, soft, star, times } from '../drawing/shapes';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { makeStyles, radius, space } from '../theme';
import { bolt } from './pupla';

const BOLT = group({}, bolt);
const BOLT_BOX = [-28, -28, 56, 56];
const MIDWAY = 0.5;

const starburst = (color, points) => {
  const d = star(0, 0, 26, 21, points);
  return group({}, soft(ink.gold, 3.5, d), soft(color, 1.2, d));
};

const STRIKES = {
  5: { blast: starburst(ink.tealDeep, 10), size: 96, sparks: 5, reach: 130, duration: 1200 },
  10: { blast: starburst(ink.navy, 12), size: 122, sparks: 10, reach: 162, duration: 1400 },
  15: { blast: starburst(ink.plum, 15), size: 150, sparks: 15, reach: 196, duration: 1700 },
};

function Spark({ progress, angle, reach, size }) {
  const flight = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angle}deg` },
      { translateY: -reach * interpolate(progress.get(), [0, 0.1, 0.3, 1], [0, 0, 0.82, 1]) },
      { scale: interpolate(progress.get(), [0, 0.1, 0.3, 0.7, 1], [0, 0, 1, 0.9, 0.2]) },
    ],
  }));
  return (
    <Animated.View style={[useStyles().piece, flight]}>
      <Drawing drawing={BOLT} box={BOLT_BOX} size={size} />
    </Animated.View>
  );
}

/** One strike over the screen for 5, 10 or 15 right answers in a row. Taps pass through it. */
export function LightningStrike({ combo, onDone }) {
  const styles = useStyles();
  const { blast, size, sparks, reach, duration } = STRIKES[combo];
  const reducedMotion = useReducedMotion();
  const progress = useSharedValue(reducedMotion ? MIDWAY : 0);
  const finish = useEffectEvent(() => onDone?.());

  useEffect(() => {
    progress.set(reducedMotion ? MIDWAY : withTiming(1, { duration, easing: Easing.linear }));
    const timer = setTimeout(() => finish(), duration);
    return () => clearTimeout(timer);
  }, [duration, progress, reducedMotion]);

  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.06, 0.8, 1], [0, 1, 1, 0]),
  }));
  const strike = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 0.1, 1], [-2 * size, 0, 0]) },
      { scale: interpolate(progress.get(), [0, 0.1, 0.18, 0.3, 1], [0.7, 1, 1.25, 1, 1.05]) },
    ],
  }));
  const burst = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.08, 0.2, 0.3, 1], [0, 0, 1.1, 1, 1]) }],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Lightning: ${combo} in a row`}
      style={[StyleSheet.absoluteFill, styles.centre, styles.overlay, fade]}
    >
      <View style={styles.centre}>
        {times(sparks, (index) => (
          <Spark
            key={index}
            progress={progress}
            angle={(index * 360) / sparks}
            reach={reach}
            size={size * (index % 2 ? 0.24 : 0.32)}
          />
        ))}
        <Animated.View style={burst}>
          <Drawing drawing={blast} box={BOLT_BOX} size={size * 1.6} />
        </Animated.View>
        <Animated.View style={[styles.piece, strike]}>
          <Drawing drawing={BOLT} box={BOLT_BOX} size={size} />
        </Animated.View>
      </View>
      <Animated.View style={[styles.count, burst]}>
        <Text variant="heading" color="goldText">
          {combo} in a row!
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: { pointerEvents: 'none', overflow: 'hidden', paddingBottom: space.xl },
  centre: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute' },
  count: {
    marginTop: -space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 3,
    borderColor: colors.gold,
    borderRadius: radius.pill,
    backgroundColor: colors.goldTint,
  },
}));
