import { ink } from '../../drawing/palette.js';
import { around, fill, group, line, oval, soft, star, times } from '../../drawing/shapes.js';

const edged = (color, edge, d) => ({ ...line(edge, 2, d), fill: color });
const tilted = (rotate, ...shapes) => group({ pivot: [120, 100], rotate }, shapes);

const plis = tilted(
  -5,
  edged(ink.wool, ink.woolShade, 'M85 58C86 34 101 18 121 18C141 18 156 34 157 58Q121 66 85 58Z'),
  fill(ink.woolShade, 'M85 58C86 38 96 24 111 19.5C101 30 97 44 98 60.5Z', 0.6),
  line(ink.white, 3.5, 'M132 27Q143 33 147 45'),
);

const flower = (x, y, size, petal, heart) => [
  fill(petal, times(5, (i) => oval(...around(x, y, size * 0.6, i * 72 + x), size * 0.48)).join('')),
  fill(heart, oval(x, y, size * 0.34)),
];

const leaf = (x, y, rotate) =>
  group({ x, y, rotate }, fill(ink.leaf, 'M0 0C-7 -6 -5 -14 0 -19C5 -14 7 -6 0 0Z'));

const flowerCrown = [
  line(ink.leafShade, 4, 'M65 76C84 44 156 42 175 73'),
  leaf(68, 73, -125),
  leaf(82, 58, -45),
  leaf(107, 51, -15),
  leaf(136, 50, 20),
  leaf(160, 57, 48),
  leaf(173, 70, 125),
  flower(72, 68, 10.5, ink.pink, ink.goldLight),
  flower(169, 64, 10, ink.pink, ink.goldLight),
  flower(94, 54, 12, ink.cream, ink.talon),
  flower(148, 52, 11.5, ink.cream, ink.talon),
  flower(121, 49, 14, ink.red, ink.gold),
];

const strawHat = tilted(
  -7,
  edged(ink.straw, ink.strawShade, oval(122, 53, 72, 12)),
  edged(ink.straw, ink.strawShade, 'M86 51C86 28 100 20 122 20C144 20 158 28 158 51Q122 60 86 51Z'),
  fill(ink.tealDeep, 'M86.5 40Q122 49 157.5 40L159 52Q122 61 85 52Z'),
  line(
    ink.strawShade,
    1.6,
    'M102 29h9M119 27h10M136 31h8M109 37h10M127 38h9M62 53l11 3M171 56l11 -3',
  ),
  flower(148, 48, 8, ink.white, ink.talon),
);

const headscarf = [
  soft(ink.redShade, 2, 'M62 90C50 78 37 80 30 88C39 97 52 98 62 90Z'),
  soft(ink.red, 2, 'M61 91C47 96 41 108 43 120C55 116 63 104 61 91Z'),
  fill(
    ink.red,
    'M56 98C54 62 82 40 120 40C156 40 181 60 183 92C172 68 152 59 125 59C94 59 72 72 62 100Z',
  ),
  line(ink.cream, 3.4, 'M63 98C73 72 94 60 125 60C152 60 171 68 181 90'),
  fill(ink.redShade, oval(59, 93, 7.5)),
  [
    [71, 70],
    [86, 57],
    [104, 50],
    [123, 48],
    [142, 50],
    [160, 58],
  ].map(([x, y]) => flower(x, y, 4.2, ink.cream, ink.gold)),
];

const chefHat = tilted(
  -6,
  edged(
    ink.white,
    ink.steel,
    'M92 48C72 46 72 20 92 20Q97 20 101 22C107 9 135 9 141 22Q145 20 150 20C170 20 170 46 150 48Z',
  ),
  edged(ink.white, ink.steel, 'M91 44Q121 40 151 44L153 60Q121 56 89 60Z'),
  line(ink.steel, 2, 'M105 41q-3 -5 -2 -10M121 39v-11M137 41q3 -5 2 -10'),
);

// The helmet is known by the horned goat's head on its crest.
const goat = [
  line(ink.goldShade, 3.2, 'M122 17C118 8 106 8 99 15'),
  line(ink.gold, 3.2, 'M126 17C125 7 114 3 105 7'),
  soft(
    ink.gold,
    2,
    'M113 36C116 29 116 22 120 17Q126 13 131 18L140 25Q140 30 135 29L128 28L129 36Z',
  ),
  soft(ink.goldShade, 1.5, 'M120 21L110 21Q114 26 120 24ZM133 30L134 35L137 30Z'),
  fill(ink.black, oval(128, 21, 1.3)),
];

const helmet = [
  goat,
  edged(ink.steel, ink.steelShade, 'M70 68C74 44 95 33 121 33C147 33 168 44 172 66Q121 52 70 68Z'),
  fill(ink.silver, 'M124 36C143 37 157 44 164 55Q146 49 130 49Q129 41 124 36Z'),
  line(ink.gold, 3.5, 'M111 34Q121 32 131 34'),
  edged(ink.gold, ink.goldShade, 'M70 61Q121 42 172 59L175 70Q121 53 67 72Z'),
  [
    [80, 63],
    [100, 58],
    [121, 56],
    [142, 57],
    [162, 61],
  ].map(([x, y]) => soft(ink.redShade, 1, star(x, y, 3.2, 1.7, 6))),
];

const graduationCap = tilted(
  -6,
  soft(ink.charcoal, 2, 'M90 40H152L156 59Q121 66 86 59Z'),
  soft(ink.slate, 3, 'M121 19L180 35L121 50L62 35Z'),
  line(ink.gold, 2.4, 'M121 34L171 38V54'),
  fill(ink.gold, oval(121, 34, 4.5, 3)),
  soft(ink.gold, 2, 'M169 53H173L176 67H166Z'),
);

export const hats = {
  plis: { shapes: plis },
  'flower-crown': { shapes: flowerCrown, showsTuft: true },
  'straw-hat': { shapes: strawHat },
  headscarf: { shapes: headscarf },
  'chef-hat': { shapes: chefHat },
  'skanderbeg-helmet': { shapes: helmet },
  'graduation-cap': { shapes: graduationCap },
};
