import svgpath from 'svgpath';

const FRAME_RATE = 30;
const ROUND = 2;
const EASE = { o: { x: [0.4], y: [0] }, i: { x: [0.6], y: [1] } };

const fixed = (value) => ({ a: 0, k: value });

/** A track's value at a frame, for filling in where two tracks share one Lottie property. */
function valueAt(track, frame) {
  if (!Array.isArray(track)) return track;
  const next = track.findIndex(([at]) => at >= frame);
  if (next <= 0) return track[next === 0 ? 0 : track.length - 1][1];
  const [[from, low], [to, high]] = track.slice(next - 1);
  return low + ((high - low) * (frame - from)) / (to - from);
}

function property(tracks, convert) {
  const at = (frame) => convert(...tracks.map((track) => valueAt(track, frame)));
  const frames = tracks.filter(Array.isArray).flatMap((track) => track.map(([frame]) => frame));
  if (frames.length === 0) return fixed(at(0));
  const ordered = [...new Set([0, ...frames])].sort((a, b) => a - b);
  return { a: 1, k: ordered.map((t) => ({ t, s: [at(t)].flat(), ...EASE })) };
}

const transform = ({ pivot, x, y, rotate, scaleX, scaleY, opacity }) => ({
  a: fixed(pivot),
  p: property([x, y], (dx, dy) => [pivot[0] + dx, pivot[1] + dy]),
  r: property([rotate], (degrees) => degrees),
  s: property([scaleX, scaleY], (sx, sy) => [sx * 100, sy * 100]),
  o: property([opacity], (share) => share * 100),
});

const inPlace = (opacity) =>
  transform({ pivot: [0, 0], x: 0, y: 0, rotate: 0, scaleX: 1, scaleY: 1, opacity });

/** Lottie stores an outline as vertices, each with its two tangents relative to it. */
function outlines(d) {
  const found = [];
  let outline;
  const add = (vertex, inward = [0, 0]) => {
    outline.v.push(vertex);
    outline.i.push(inward);
    outline.o.push([0, 0]);
  };
  const curve = (from, [x1, y1, x2, y2, x, y], pull = 1) => {
    outline.o[outline.o.length - 1] = [(x1 - from[0]) * pull, (y1 - from[1]) * pull];
    add([x, y], [(x2 - x) * pull, (y2 - y) * pull]);
  };
  const commands = {
    M: (from, to) => {
      outline = { c: false, v: [], i: [], o: [] };
      found.push(outline);
      add(to);
    },
    L: (from, to) => add(to),
    H: (from, [x]) => add([x, from[1]]),
    V: (from, [y]) => add([from[0], y]),
    C: curve,
    Q: (from, [cx, cy, x, y]) => curve(from, [cx, cy, cx, cy, x, y], 2 / 3),
    Z: () => {
      outline.c = true;
    },
  };
  const path = svgpath(d).abs().unshort().unarc();
  path.iterate(([command, ...values], index, x, y) => {
    commands[command.toUpperCase()]([x, y], values);
  });
  return found.map((each) => ({ ty: 'sh', ks: fixed(each) }));
}

const paint = (hex) => ({
  c: fixed([...[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255), 1]),
  o: fixed(100),
});

function item(node, tracks) {
  if (node.children) {
    // Lottie lists the topmost item first.
    const children = node.children.map((child) => item(child, tracks)).reverse();
    const placed = transform({ ...node, ...tracks[node.id] });
    return { ty: 'gr', nm: node.id ?? 'group', it: [...children, { ty: 'tr', ...placed }] };
  }
  const parts = [
    ...outlines(node.d),
    node.stroke && { ty: 'st', ...paint(node.stroke), w: fixed(node.width), lc: ROUND, lj: ROUND },
    node.fill && { ty: 'fl', ...paint(node.fill), r: 1 },
    { ty: 'tr', ...inPlace(node.opacity) },
  ];
  return { ty: 'gr', nm: 'path', it: parts.filter(Boolean) };
}

/** A drawing and its motion as a Lottie animation. `box` is `[x, y, width, height]`. */
export function toLottie(drawing, { frames, tracks }, [x, y, w, h]) {
  const span = { ip: 0, op: frames };
  const ks = { ...inPlace(1), a: fixed([x, y]) };
  const layer = { ty: 4, ind: 1, nm: 'drawing', sr: 1, st: 0, ...span, ks };
  const layers = [{ ...layer, shapes: [item(drawing, tracks)] }];
  return { v: '5.7.0', fr: FRAME_RATE, ...span, w, h, assets: [], layers };
}
