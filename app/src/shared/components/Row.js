import { Stack } from './Stack';

/** Lays its children out side by side. Takes the props of `Stack`. */
export function Row({ align = 'center', wrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack align={align} style={[layout, style]} {...props} />;
}
