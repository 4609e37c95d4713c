import { ink } from '../../drawing/palette.js';
import { fill, line, oval, star } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, skins } from '../face.js';

export const leo = face({
  ground: ink.peach,
  skin: skins.olive,
  jaw: jaws.oval,
  top: ink.red,
  behind: both(fill(ink.hairBlack, oval(29, 40, 5.5, 8))),
  clothes: [
    line(ink.redShade, 7, 'M35 77C38 91 62 91 65 77'),
    line(ink.white, 1.4, 'M45 89v7M55 89v7'),
  ],
  features: [eyes(), brows(ink.hairBlack, 2.3, 'M36 42Q40 40 45 41.5')],
  front: [
    both(fill(ink.hairBlack, 'M28 34H36Q31 39 31 47L28 45Z')),
    fill(ink.navy, 'M27 35C26 19 37 12 50 12C63 12 74 19 73 35Z'),
    fill(ink.blue, 'M26 35C38 27 64 26 83 34Q84 39 78 38C60 34 42 34 27 38Z'),
    fill(ink.blue, oval(50, 12, 3, 1.8)),
    fill(ink.white, star(50, 22, 5, 2.2)),
    fill(ink.silver, oval(72.5, 54.5, 1.3)),
  ],
});
