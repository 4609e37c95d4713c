import { ink } from '../../drawing/palette.js';
import { around, fill, group, line, oval, pair, soft, times } from '../../drawing/shapes.js';

const WRAP = 'M72 138H168Q173 146 170 155C146 173 94 173 70 155Q67 146 72 138Z';

const scarfEnd = (...shapes) => group({ id: 'scarfEnd', pivot: [151, 163] }, shapes);

/** What Pupla wears when her neck slot is empty. */
export const redScarf = {
  shapes: [
    scarfEnd(
      soft(ink.redShade, 3, 'M152 162L170 178L161 185L147 165Z'),
      soft(ink.red, 3, 'M146 164H155L159 191L144 193Z'),
      line(ink.black, 2, 'M144 186.5L158.5 184.5', 0.75),
    ),
    soft(ink.red, 2, WRAP),
    line(ink.redShade, 2.2, 'M78 153Q94 163 112 164'),
    fill(ink.redShade, oval(151, 163, 8, 7)),
  ],
};

const bowTie = [
  soft(ink.wool, 2, 'M76 138H164L166 150C144 168 96 168 74 150Z'),
  pair(
    122,
    soft(ink.tealDeep, 5, 'M122 169L101 159Q97 169 101 180Z'),
    fill(ink.mint, oval(104, 165, 1.8) + oval(104, 175, 1.8) + oval(111, 170, 1.8)),
  ),
  fill(ink.teal, oval(122, 169, 6, 7)),
];

const filigreeNecklace = [
  line(ink.silver, 2.6, 'M80 144Q94 166 122 168Q150 166 163 144'),
  pair(122, fill(ink.white, oval(93, 158, 3) + oval(106, 165, 3))),
  fill(ink.featherShade, oval(122, 182, 15)),
  line(ink.silver, 1.8, times(8, (i) => oval(...around(122, 182, 10, i * 45), 4.6)).join('')),
  fill(ink.white, oval(122, 182, 6)),
  fill(ink.red, oval(122, 182, 4)),
];

const footballScarf = [
  soft(ink.red, 3, WRAP),
  fill(
    ink.black,
    'M80 140H92L88 165.5L76 160.5ZM105 140H118V170L103 168.5ZM131 140H143L146 167L133 169.2ZM156 140H166L168 158.5L159 163Z',
  ),
  scarfEnd(
    line(ink.cream, 2.2, 'M145 203v7M150 203v7M155 202v7M160 202v7'),
    soft(ink.red, 3, 'M143 160L158 158L161 202L144 203Z'),
    fill(
      ink.black,
      'M141.7 169L160.2 168L160.8 177L142 178ZM142.2 187L161.4 186L162 195L142.4 196Z',
    ),
  ),
];

const coin = ([x, y, radius]) => [
  { ...line(ink.goldShade, 1.4, oval(x, y, radius)), fill: ink.gold },
  line(ink.goldLight, 1.2, oval(x, y, radius * 0.5)),
];

const coinNecklace = [
  line(ink.redShade, 3, 'M78 144Q94 165 122 166Q150 165 165 144'),
  pair(122, coin([84, 158, 5]), coin([94, 166, 6]), coin([107, 171, 6.5])),
  coin([122, 176, 9]),
];

export const neckwear = {
  'bow-tie': { shapes: bowTie },
  'filigree-necklace': { shapes: filigreeNecklace },
  'football-scarf': { shapes: footballScarf },
  'coin-necklace': { shapes: coinNecklace },
};
