import { ink } from '../../drawing/palette.js';
import { fill, line, oval, soft } from '../../drawing/shapes.js';
import { both, brows, eyes, face, jaws, lashes, skins } from '../face.js';

export const vlora = face({
  ground: ink.teal,
  skin: skins.warm,
  jaw: jaws.oval,
  top: ink.white,
  behind: fill(ink.hairBlack, 'M50 15C70 15 77 30 77 48L79 86H21L23 48C23 30 30 15 50 15Z'),
  clothes: [
    fill(ink.blue, 'M40 78L50 87L60 78L56 102H44Z'),
    both(soft(ink.silver, 1, 'M40 78L47 100L34 87L37 84L34 80Z')),
    line(ink.charcoal, 1.8, 'M40 77Q31 80 33 92M60 77Q68 80 66 87'),
    { ...line(ink.charcoal, 1.4, oval(65.5, 89, 3)), fill: ink.steel },
  ],
  features: [eyes(), lashes, brows(ink.hairBlack, 1.9, 'M35.5 41Q39 38 45 40.5')],
  front: [
    both(
      fill(ink.hairBlack, 'M51 17C34 16 24 28 27 49C32 39 45 36 51 24Z'),
      fill(ink.gold, oval(27.5, 56, 1.6)),
    ),
    line(ink.slate, 1.4, 'M33 31Q37 24 44 22'),
  ],
});
