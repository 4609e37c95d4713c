import { ink } from '../../drawing/palette.js';
import { fill, line, oval, soft } from '../../drawing/shapes.js';
import { both, eyes, face, jaws, lashes, skins } from '../face.js';

export const era = face({
  ground: ink.lilac,
  skin: skins.fair,
  jaw: jaws.round,
  top: ink.pink,
  behind: both(fill(ink.hairBrown, 'M28 31C15 24 8 38 11 50Q12 57 9 62C22 62 26 48 28 31Z')),
  clothes: both(fill(ink.white, 'M42 77L50 86C45 94 33 89 35 79Z')),
  features: [
    eyes(3.5),
    lashes,
    line(ink.hairBrown, 1.6, 'M36.5 41.5Q40 40 44 41.5M56 40Q60 36.5 64 39.5'),
  ],
  front: [
    fill(
      ink.hairBrown,
      'M27 48C22 28 35 18 50 18C65 18 78 28 73 48Q70 42 69 35Q62 35 58 34L56 29L54 34Q46 35 42 34.5L41 30L38 35L31 36Q30 42 27 48Z',
    ),
    line(ink.hairChestnut, 1.5, 'M39 25Q50 20 61 25'),
    both(
      soft(ink.red, 2, 'M27 30L20 30L23 37ZM27 30L27 22L33 25Z'),
      fill(ink.redShade, oval(27, 30, 2.4)),
    ),
  ],
});
