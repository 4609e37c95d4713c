import { Children } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { toPoints } from '../theme';

/**
 * Equal columns: two by default, or one with large text. A child with `flexGrow` is as tall as the
 * tallest of its row.
 */
export function Grid({ columns, gap = 12, style, children, ...props }) {
  const isLargeText = useLargeText();
  const columnCount = columns ?? (isLargeText ? 1 : 2);
  const half = toPoints(gap) / 2;
  const cell = { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: half };

  return (
    <View style={[{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }, style]} {...props}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
