import { ink } from '../../drawing/palette.js';
import { fill, line, oval } from '../../drawing/shapes.js';
import { both, brows, face, jaws, skins } from '../face.js';

const curls = (spots) => both(spots.map((spot) => fill(ink.hairChestnut, oval(...spot))));

export const drita = face({
  ground: ink.rose,
  skin: skins.warm,
  jaw: jaws.round,
  top: ink.plum,
  behind: curls([
    [28, 58, 8],
    [24, 46, 8],
    [27, 33, 9],
    [36, 23, 9],
    [47, 20, 9],
  ]),
  clothes: [
    both(line(ink.cream, 3, 'M36 80L38 92')),
    fill(ink.cream, 'M35 90H65L67 102H33Z'),
    line(ink.red, 1.3, 'M40 94l2.5 -2l2.5 2l2.5 -2l2.5 2l2.5 -2l2.5 2l2.5 -2l2.5 2'),
  ],
  features: [
    both(
      line(ink.black, 2, 'M37 49Q41 44 45 49'),
      line(ink.skinWarmShade, 1.1, 'M34 49l-2 1M41 59q-1.5 2 -0.5 4'),
      fill(ink.blush, oval(35.5, 56.5, 5, 3.6), 0.35),
    ),
    brows(ink.hairChestnut, 1.6),
  ],
  front: [
    curls([
      [29, 38, 5],
      [35, 29, 7],
      [45, 25, 7],
    ]),
    line(ink.hairGrey, 1.7, 'M33 28Q36 21 44 21M38 30Q41 25 46 25'),
    both(line(ink.gold, 1.6, oval(27, 58.5, 3.2))),
  ],
});
