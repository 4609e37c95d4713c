import { ink } from '../../drawing/palette.js';
import { fill, line, oval } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, skins } from '../face.js';

export const goni = face({
  ground: ink.ice,
  skin: skins.olive,
  jaw: jaws.round,
  top: ink.white,
  mouthDrop: 2.5,
  behind: both(fill(ink.hairBlack, oval(30, 40, 6, 10))),
  clothes: [
    both(line(ink.leafShade, 3.2, 'M39 79L37 92')),
    fill(ink.leafShade, 'M34 90H66L68 102H32Z'),
    fill(ink.red, 'M65 78L76 82L73 100L63 98Z'),
    line(ink.white, 1.1, 'M69 80.5L66.5 98M72.5 82L70 98'),
  ],
  features: [
    eyes(),
    brows(ink.hairBlack, 3.2, 'M35.5 40.5Q40 36.5 45 39'),
    line(ink.skinWarm, 2.4, 'M54 26.5Q61 27.5 64 32'),
  ],
  front: [
    both(
      fill(ink.hairBlack, 'M31 31Q26 38 28 47L30.5 46Q30 38 33 33Z'),
      fill(ink.hairBlack, 'M50.5 56.5C44 55 38 58 37 63Q45 64 50.5 61Z'),
    ),
    fill(ink.skinOliveShade, oval(50, 54.5, 4.4, 3.2)),
  ],
});
