import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { transformOf } from './shapes';

function element(node, key) {
  if (node.children) {
    return (
      <G key={key} transform={transformOf(node)} opacity={node.opacity}>
        {node.children.map(element)}
      </G>
    );
  }
  return (
    <Path
      key={key}
      d={node.d}
      fill={node.fill ?? 'none'}
      stroke={node.stroke}
      strokeWidth={node.width}
      opacity={node.opacity}
    />
  );
}

/** A still drawing, `size` points square. `box` is the part shown, as `[x, y, width, height]`. */
export const Drawing = memo(function Drawing({ drawing, box, size }) {
  return (
    <Svg width={size} height={size} viewBox={box.join(' ')} aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        {element(drawing)}
      </G>
    </Svg>
  );
});
