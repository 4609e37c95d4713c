import { ink } from '../../drawing/palette.js';
import { fill, line, soft } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, skins } from '../face.js';

export const arben = face({
  ground: ink.lemon,
  skin: skins.warm,
  jaw: jaws.square,
  top: ink.navy,
  clothes: both(soft(ink.sky, 1.5, 'M41 76L50 86L43 90L37 79Z')),
  features: [
    fill(
      ink.hairBrown,
      'M29 48C31 57 35 61 39 60C43 56 57 56 61 60C65 61 69 57 71 48V56C71 68 61 77 50 77C39 77 29 68 29 56Z',
    ),
    fill(ink.skinWarm, 'M41 62Q42 59.5 50 60Q58 59.5 59 62C58 71 42 71 41 62Z'),
    eyes(),
    brows(ink.hairBlack, 2.6),
  ],
  front: [
    fill(
      ink.hairBlack,
      'M28 48C24 38 25 26 33 22C34 14 46 10 56 13Q63 15 69 12Q71 18 68 22C76 27 75 39 72 48L69 46Q69 37 65 31C56 35 43 34 36 30Q31 36 31 46Z',
    ),
    line(ink.hairBrown, 1.6, 'M40 23Q48 17 59 20'),
    line(ink.ember, 2.6, 'M70 47L79 37'),
    line(ink.charcoal, 1.4, 'M79.6 36.3L81 34.8'),
  ],
});
