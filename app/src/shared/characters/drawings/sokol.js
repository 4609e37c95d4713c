import { ink } from '../../drawing/palette.js';
import { fill, line, oval, soft } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, skins } from '../face.js';

export const sokol = face({
  ground: ink.sage,
  skin: skins.olive,
  jaw: jaws.square,
  top: ink.wool,
  mouthDrop: 3.5,
  clothes: both(
    fill(ink.charcoal, 'M25 83Q32 79 40 78.5L48 102H25Z'),
    line(ink.red, 1.6, 'M39.5 79.5L47 102'),
  ),
  features: [
    eyes(2.3),
    brows(ink.white, 3.6, 'M35 43Q39 39.5 45 41.5'),
    both(line(ink.skinOliveShade, 1.1, 'M35 48l-3 -1M35 50.5l-3 1M38 53q3 1.5 6 0')),
    line(ink.skinOliveShade, 1.1, 'M42 36Q50 34 58 36'),
  ],
  front: [
    both(
      soft(ink.silver, 2, 'M31 30C26 34 26 41 28 45L31 44Q31 36 35 31Z'),
      fill(ink.white, 'M50.5 57C43 54 41 61 33 59C35 66 46 66 50.5 61Z'),
    ),
    fill(ink.skinOliveShade, oval(50, 54.5, 4.2, 3.4)),
    {
      ...line(ink.woolShade, 1.2, 'M30 32C30 16 39 9 50 9C61 9 70 16 70 32Q50 27 30 32Z'),
      fill: ink.white,
    },
  ],
});
