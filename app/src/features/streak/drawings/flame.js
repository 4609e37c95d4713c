import { ink } from '../../../shared/drawing/palette.js';
import {
  around,
  beats,
  fill,
  group,
  line,
  oval,
  soft,
  sparkle,
  times,
} from '../../../shared/drawing/shapes.js';

export const FLAME_BOX = [0, 0, 200, 200];

const BASE = [100, 182];
const CENTRE = [100, 108];
const FRAMES = 90;

const TONGUES = [
  'M101 36C106 62 126 70 133 92Q141 86 141 75C152 92 158 110 158 127C158 160 133 182 100 182' +
    'C67 182 42 160 42 128C42 112 49 98 58 88Q60 99 67 103C64 76 80 50 101 36Z',
  'M101 80C106 102 138 114 138 145C138 167 121 181 100 181C79 181 62 167 62 146' +
    'C62 136 66 128 71 122Q74 130 80 132C78 112 86 92 101 80Z',
  'M100 126C106 140 119 146 119 161C119 173 110 180 100 180C90 180 81 173 81 161C81 147 94 141 100 126Z',
];

const flame = (scale, colors) =>
  group(
    { pivot: BASE, scale },
    TONGUES.map((d, depth) =>
      group({ id: `tongue${depth}`, pivot: BASE }, soft(colors[depth], 3, d)),
    ),
  );

const embers = (color) =>
  [
    [52, 78, 4],
    [150, 62, 5],
    [76, 48, 3],
    [166, 100, 3],
  ].map((spot, index) => group({ id: `ember${index % 2}` }, fill(color, oval(...spot))));

const sparkles = (color) =>
  [
    [30, 72, 10],
    [168, 54, 12],
    [178, 160, 7],
    [24, 158, 6],
  ].map(([x, y, radius], index) =>
    group({ id: `sparkle${index % 2}`, pivot: [x, y] }, soft(color, 1.5, sparkle(x, y, radius))),
  );

const rays = (color) => {
  const ray = (i) => [CENTRE, ...[-7, 7].map((side) => around(...CENTRE, 91, i * 30 + side))];
  const d = times(12, (i) => `M${ray(i).join('L')}Z`).join('');
  return group({ id: 'rays', pivot: CENTRE }, fill(color, d, 0.3));
};

const CROWN = 'M73 56L65 22L86 36L100 13L114 36L135 22L127 56Q100 62 73 56Z';

const crown = group(
  { id: 'crown', pivot: [100, 58] },
  { ...line(ink.goldShade, 3, CROWN), fill: ink.gold },
  line(ink.goldLight, 2.5, 'M76 52Q100 57 124 52'),
  fill(ink.talon, oval(65, 21, 4.5) + oval(100, 12, 5) + oval(135, 21, 4.5)),
  fill(ink.red, oval(100, 42, 5, 6)),
  fill(ink.tealDeep, oval(82, 44, 3) + oval(118, 44, 3)),
);

const FIRE = [ink.ember, ink.orange, ink.beak];

export const flames = {
  unlit: group({}, flame(0.8, [ink.steelShade, ink.steel, ink.silver])),
  spark: group({}, flame(0.85, [ink.orange, ink.gold, ink.goldLight])),
  fire: group({}, flame(1, FIRE), embers(ink.orange)),
  blue: group(
    {},
    rays(ink.blue),
    flame(1, [ink.blue, ink.ice, ink.white]),
    embers(ink.blue),
    sparkles(ink.violet),
  ),
  crowned: group(
    {},
    rays(ink.talon),
    flame(0.92, [ink.red, ink.orange, ink.beak]),
    crown,
    sparkles(ink.talon),
  ),
};

const loop = (...values) => beats(0, FRAMES / values.length, ...values, values[0]);
const twinkle = (...sizes) => ({ scaleX: loop(...sizes), scaleY: loop(...sizes) });
const rise = (start) => ({
  y: beats(start, 50, 12, -26),
  opacity: beats(start, 25, 0, 1, 0),
});

/** One motion serves every flame: each has only some of the parts that it moves. */
export const burning = {
  frames: FRAMES,
  loop: true,
  tracks: {
    tongue0: { scaleY: loop(1, 1.05, 0.97, 1.04, 0.98, 1.03), rotate: loop(0, 2.5, -2.5) },
    tongue1: { scaleY: loop(1, 0.92, 1.08, 0.95, 1.07, 0.94), rotate: loop(0, -4, 3, -2) },
    tongue2: { scaleY: loop(1, 1.18, 0.9, 1.14, 0.92, 1.2, 0.9), rotate: loop(0, 5, -5) },
    ember0: rise(0),
    ember1: rise(38),
    sparkle0: twinkle(1, 0.3, 1.1, 0.4),
    sparkle1: twinkle(0.8, 1.2, 0.3),
    rays: { rotate: beats(0, FRAMES, 0, 30) },
    crown: { y: loop(4, -2), rotate: loop(-5, 5) },
  },
};
