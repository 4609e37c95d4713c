/**
 * A drawing is a tree of plain objects, so that one definition can become an SVG or a Lottie file.
 * A leaf is a path. A group moves its children about a `pivot` by `x`, `y`, `rotate`, `scaleX`,
 * `scaleY` and `opacity`, and a motion can reach it by its `id`. Later children lie on top.
 */

export const fill = (color, d, opacity = 1) => ({ d, fill: color, opacity });

export const line = (color, width, d, opacity = 1) => ({ d, stroke: color, width, opacity });

/** A filled path whose corners are rounded by an outline of its own colour. */
export const soft = (color, width, d) => ({ ...line(color, width, d), fill: color });

export const oval = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** The point at `degrees` clockwise from the top of a circle. */
export function around(x, y, radius, degrees) {
  const angle = (degrees * Math.PI) / 180;
  const point = [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  return point.map((value) => Math.round(value * 100) / 100);
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export function star(x, y, outer, inner, points = 5) {
  const corners = times(points * 2, (i) => around(x, y, i % 2 ? inner : outer, (i * 180) / points));
  return `M${corners.join('L')}Z`;
}

export const sparkle = (x, y, r) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}` +
  `Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

export const group = ({ scale = 1, ...placement }, ...children) => ({
  pivot: [0, 0],
  x: 0,
  y: 0,
  rotate: 0,
  scaleX: scale,
  scaleY: scale,
  opacity: 1,
  ...placement,
  children: children.flat(Infinity).filter(Boolean),
});

/** The children, flipped about the vertical line at `x`. */
export const mirror = (x, ...children) => group({ pivot: [x, 0], scaleX: -1 }, children);

/** The children together with their mirror image. */
export const pair = (x, ...children) => [children, mirror(x, children)];

export const transformOf = ({ pivot: [px, py], x, y, rotate, scaleX, scaleY }) =>
  `translate(${px + x} ${py + y}) rotate(${rotate}) ` +
  `scale(${scaleX} ${scaleY}) translate(${-px} ${-py})`;

/**
 * The drawing at the first frame of a motion, without its hidden parts.
 * A motion's `tracks` give each group id its values: a number, or `[frame, value]` keyframes.
 */
export function firstFrame(node, motion) {
  if (!node.children) return node;
  const values = Object.entries(motion.tracks[node.id] ?? {}).map(([name, track]) => [
    name,
    Array.isArray(track) ? track[0][1] : track,
  ]);
  const children = node.children.map((child) => firstFrame(child, motion));
  return {
    ...node,
    ...Object.fromEntries(values),
    children: children.filter((child) => child.opacity > 0),
  };
}

/** Keyframes that pass through `values`, one every `step` frames from frame `start`. */
export const beats = (start, step, ...values) =>
  values.map((value, index) => [start + index * step, value]);
