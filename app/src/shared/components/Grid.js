import { Children } from 'react';
import { View } from 'react-native';
import { toPoints } from '../theme';

/** Equal columns. A child with `flexGrow` is as tall as the tallest of its row. */
export function Grid({ columns = 2, gap = 12, style, children, ...props }) {
  const half = toPoints(gap) / 2;
  const cell = { width: `${Math.floor(10000 / columns) / 100}%`, padding: half };

  return (
    <View style={[{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }, style]} {...props}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
