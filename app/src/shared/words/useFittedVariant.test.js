import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFittedVariant } from './useFittedVariant';

const INSET = 100;

test.each([
  { text: 'bukë', width: 320, fontScale: 1, expected: 'display' },
  { text: 'po të mos ishe ti', width: 320, fontScale: 1, expected: 'display' },
  { text: 'përshëndetje', width: 320, fontScale: 1, expected: 'title' },
  { text: 'përshëndetje', width: 390, fontScale: 2, expected: 'subheading' },
])(
  '$text at width $width and font scale $fontScale is set as $expected',
  ({ text, width, fontScale, expected }) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
    expect(renderHook(() => useFittedVariant(text, INSET)).result.current).toBe(expected);
  },
);
