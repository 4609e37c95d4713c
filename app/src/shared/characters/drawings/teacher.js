import { ink } from '../../drawing/palette.js';
import { fill, line, oval, soft } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, lashes, skins } from '../face.js';

export const teacher = face({
  ground: ink.mint,
  skin: skins.warm,
  jaw: jaws.oval,
  top: ink.tealDeep,
  behind: [
    line(ink.gold, 2.4, 'M36 17L66 9'),
    fill(ink.hairBrown, oval(50, 16, 11, 9) + oval(50, 40, 25, 23)),
  ],
  clothes: both(soft(ink.cream, 1.5, 'M41 76L50 87L42 91L35 80Z')),
  features: [eyes(), lashes, brows(ink.hairBrown, 1.7, 'M36 39Q40 36.5 44.5 38')],
  front: [
    fill(
      ink.hairBrown,
      'M27 47C24 26 37 18 50 18C63 18 76 26 73 47C70 36 60 34 54 26C48 34 32 33 27 47Z',
    ),
    line(ink.hairChestnut, 1.5, 'M34 29Q41 23 48 23'),
    both(line(ink.redShade, 1.5, oval(40.5, 48, 7.2, 6.6)), fill(ink.white, oval(27.5, 56.5, 2))),
    line(ink.redShade, 1.5, 'M47.7 47Q50 45.5 52.3 47'),
  ],
});
