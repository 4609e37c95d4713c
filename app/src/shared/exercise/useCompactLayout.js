import { useWindowDimensions } from 'react-native';

// The shortest window, in points at font scale 1, that fits an exercise at its full spacing.
const MIN_SCALED_HEIGHT = 720;

/** Whether the window is so short for its text size that an exercise must be laid out tightly. */
export function useCompactLayout() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
