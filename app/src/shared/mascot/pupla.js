import { ink } from '../drawing/palette.js';
import { fill, group, line, mirror, oval, pair, soft, sparkle } from '../drawing/shapes.js';
import { head } from './head.js';
import { outfitsBySlot } from './outfits/index.js';
import { redScarf } from './outfits/neck.js';

// The frame leaves room for her tallest hat at the top of a jump.
export const PUPLA_BOX = [-5, -12, 250, 250];

const BOLT = 'M6 -24L-13 4H-2L-7 24L14 -7H2L10 -24Z';

/** A lightning bolt, 48 high, centred on the origin. */
export const bolt = [soft(ink.talon, 5, BOLT), soft(ink.beak, 1, BOLT)];

// Both wings are this left one, so a positive turn lifts either.
const wing = (id) =>
  group(
    { id, pivot: [77, 156] },
    soft(
      ink.featherDark,
      2,
      'M80 146C60 149 44 168 44 190Q44 198 48 202Q53 199 55 193Q55 204 61 209Q66 204 67 196' +
        'Q69 203 75 205C84 192 92 160 80 146Z',
    ),
    fill(
      ink.featherShade,
      'M80 145C64 147 50 159 45 176Q51 182 57 175Q62 185 69 178Q76 184 84 175C87 163 86 151 80 145Z',
    ),
  );

const foot = line(ink.talon, 7, 'M103 210V223M92 227L103 223L114 227M103 223V229');

const body = [
  fill(
    ink.feather,
    'M120 126C152 126 173 148 173 175C173 202 150 217 120 217C90 217 67 202 67 175C67 148 88 126 120 126Z',
  ),
  fill(
    ink.featherShade,
    'M72 152C62 172 66 196 84 208C94 215 108 217 120 217C90 211 72 190 79 154Z',
    0.55,
  ),
  fill(ink.featherLight, oval(123, 183, 35, 30)),
  line(ink.plumeLight, 2.8, 'M107 188q5 6 10 0M127 188q5 6 10 0M117 200q5 6 10 0', 0.85),
];

const sparkles = [
  [30, 78, 11, ink.gold],
  [48, 48, 7, ink.teal],
  [208, 70, 12, ink.gold],
  [218, 100, 6, ink.teal],
].map(([x, y, radius, color]) =>
  group({ id: 'sparkle', pivot: [x, y], opacity: 0 }, soft(color, 1.5, sparkle(x, y, radius))),
);

const charge = group(
  { id: 'charge', pivot: [32, 76], opacity: 0 },
  group({ x: 32, y: 76, rotate: -4, scaleX: -1 }, bolt),
);

const drop = group(
  { id: 'drop', opacity: 0 },
  fill(ink.ice, 'M188 62C192 70 196 74 196 79A8 8 0 0 1 180 79C180 74 184 70 188 62Z'),
  line(ink.white, 1.8, 'M184 79q0 3 3 4'),
);

/** All of Pupla, dressed in the shop items whose ids are given. */
export function pupla(wearing = []) {
  const worn = outfitsBySlot(wearing);
  return group(
    {},
    group({ id: 'shadow', pivot: [120, 230] }, fill(ink.black, oval(120, 230, 46, 6.5), 0.12)),
    group(
      { id: 'bird', pivot: [120, 228] },
      pair(120, foot),
      group(
        { id: 'body', pivot: [120, 216] },
        wing('leftWing'),
        mirror(120, wing('rightWing')),
        body,
        (worn.neck ?? redScarf).shapes,
        worn.icon?.shapes,
        head(worn.head),
      ),
    ),
    sparkles,
    pair(120, charge),
    drop,
  );
}
