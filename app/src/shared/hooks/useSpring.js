import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/**
 * An animated value that springs after `target`. Pass `layout` when it drives a size, which the
 * native driver cannot animate.
 */
export function useSpring(target, { from = target, bounciness = 0, layout = false } = {}) {
  const [value] = useState(() => new Animated.Value(from));
  const reduced = useReducedMotion();

  useEffect(() => {
    if (reduced) return value.setValue(target);
    const useNativeDriver = !layout && Platform.OS !== 'web';
    const spring = Animated.spring(value, { toValue: target, bounciness, useNativeDriver });
    spring.start();
    return () => spring.stop();
  }, [value, target, bounciness, layout, reduced]);

  return value;
}
