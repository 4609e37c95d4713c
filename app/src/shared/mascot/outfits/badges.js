import { ink } from '../../drawing/palette.js';
import { fill, group, line, oval, pair, soft, star } from '../../drawing/shapes.js';

/** A round pin on her chest. The emblem is drawn about the origin, within a radius of 11. */
const badge = (color, ...emblem) => ({
  shapes: group(
    { x: 92, y: 191, rotate: -8 },
    fill(ink.black, oval(0, 1.5, 15), 0.2),
    fill(ink.gold, oval(0, 0, 15)),
    fill(color, oval(0, 0, 12.8)),
    emblem,
  ),
});

const HALF_EAGLE =
  'M0 -3L1 -7L3 -8.5L6 -7L3.5 -6.2L2.6 -3L5 -3.5L9 -6.5L8.4 -3.5L10.2 -3.2L8 -1.2L9.8 0' +
  'L7.2 1L8.4 2.8L2.8 2L6.4 6L4.6 6.6L1.8 4.4L2.6 8L0 10.2Z';

export const badges = {
  'flag-badge': badge(ink.red, pair(0, soft(ink.black, 0.4, HALF_EAGLE))),
  'heart-badge': badge(ink.cream, fill(ink.red, 'M0 9C-14 0 -7 -12 0 -4C7 -12 14 0 0 9Z')),
  'coffee-badge': badge(
    ink.tealDeep,
    fill(ink.white, 'M-7 -2H5V1A6 5 0 0 1 -7 1Z'),
    line(ink.white, 1.5, 'M5 -0.5C10 -1 9 4 4 3.5M-6 7.8H4M-3 -5q-2 -2 0 -4M1 -5q-2 -2 0 -4'),
  ),
  'star-badge': badge(ink.navy, soft(ink.gold, 1.5, star(0, 0.4, 9, 4.2))),
};
