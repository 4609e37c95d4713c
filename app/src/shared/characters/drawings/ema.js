import { ink } from '../../drawing/palette.js';
import { fill, line, oval } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, lashes, skins } from '../face.js';

export const ema = face({
  ground: ink.sky,
  skin: skins.fair,
  jaw: jaws.oval,
  top: ink.gold,
  behind: fill(
    ink.hairGingerShade,
    'M50 15C72 15 79 32 78 48C78 58 84 64 79 72C72 80 28 80 21 72C16 64 22 58 22 48C21 32 28 15 50 15Z',
  ),
  clothes: [
    both(fill(ink.goldShade, 'M41 76L50 87L40 90Q30 86 31 79Z')),
    line(ink.cream, 1.4, 'M44 89v7M56 89v7'),
  ],
  features: [
    eyes(2.9),
    lashes,
    brows(ink.hairGingerShade, 1.7),
    both(
      fill(ink.hairGinger, oval(35, 55, 0.7) + oval(38.5, 54.5, 0.7) + oval(37, 57.5, 0.7), 0.7),
    ),
  ],
  front: [
    fill(
      ink.hairGinger,
      'M27 58C18 34 30 15 50 15C70 15 82 33 73 58C71 47 67 38 61 30C54 37 42 36 33 38C30 43 29 50 27 58Z',
    ),
    line(ink.plume, 1.5, 'M35 28Q42 21 52 21', 0.7),
    line(ink.tealDeep, 2.4, 'M66 34L72 30'),
  ],
});
