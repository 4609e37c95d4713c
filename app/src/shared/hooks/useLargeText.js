import { useWindowDimensions } from 'react-native';

// The narrowest window, in points at font scale 1, on which side-by-side layouts fit.
const MIN_SCALED_WIDTH = 280;

/** Whether text is so large for the window that side-by-side layouts must stack. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
