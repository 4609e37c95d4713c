import { View } from 'react-native';
import { toPoints } from '../theme';

/** Lays its children out from top to bottom. `align` and `justify` take flexbox values. */
export function Stack({ gap = 'sm', align, justify, grow, style, ...props }) {
  const layout = { gap: toPoints(gap), alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
