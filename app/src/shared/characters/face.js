import { ink } from '../drawing/palette.js';
import { fill, group, line, oval, pair } from '../drawing/shapes.js';

export const FACE_BOX = [4, 4, 92, 92];

export const skins = {
  fair: [ink.skinFair, ink.skinFairShade],
  warm: [ink.skinWarm, ink.skinWarmShade],
  olive: [ink.skinOlive, ink.skinOliveShade],
};

export const jaws = {
  oval: 'M29 44C29 28 38 21 50 21C62 21 71 28 71 44C71 61 62 72 50 72C38 72 29 61 29 44Z',
  round: 'M28 46C28 29 37 22 50 22C63 22 72 29 72 46C74 63 64 73 50 73C36 73 26 63 28 46Z',
  square: 'M29 42C29 27 37 20 50 20C63 20 71 27 71 42V53C71 66 61 74 50 74C39 74 29 66 29 53Z',
};

/** Both sides of a face from its left side. */
export const both = (...shapes) => pair(50, shapes);

const shoulders = (color) => fill(color, 'M12 102C13 85 27 78 50 78C73 78 87 85 88 102Z');

export const brows = (color, width, d = 'M36 41Q40 38.5 44.5 40') => both(line(color, width, d));

export const eyes = (size = 2.7) =>
  [41, 59].map((x) => [
    fill(ink.black, oval(x, 48, size, size * 1.15)),
    fill(ink.white, oval(x + 0.9, 46.8, size * 0.36)),
  ]);

export const lashes = both(line(ink.black, 1.2, 'M39 46.5L36.6 45.2'));

const mouth = (y) =>
  group(
    { y },
    group({ id: 'smile' }, line(ink.lip, 2, 'M44 61Q50 66.5 56 61')),
    group(
      { id: 'speech', opacity: 0 },
      fill(ink.mouth, 'M43.5 60Q50 61.5 56.5 60C56 70 44 70 43.5 60Z'),
      fill(ink.white, 'M44.6 60.3Q50 61.5 55.4 60.3L55 62.4Q50 63.4 45 62.4Z'),
      fill(ink.pink, oval(50, 66, 3, 1.5)),
    ),
  );

/**
 * A head and shoulders. A character brings what lies `behind` the head, its `clothes`, the
 * `features` under its mouth, and what lies in `front`.
 */
export function face({ ground, skin: [tone, shade], jaw, mouthDrop = 0, ...parts }) {
  return group(
    {},
    fill(ground, 'M0 0H100V100H0Z'),
    parts.behind,
    shoulders(parts.top),
    fill(shade, 'M42 66H58V79C56 87 44 87 42 79Z'),
    parts.clothes,
    both(fill(tone, oval(28, 50, 4.4, 5.4)), fill(shade, oval(27.6, 50, 1.8, 2.6))),
    fill(tone, jaw),
    both(fill(ink.blush, oval(36, 56.5, 4.4, 3), 0.4)),
    parts.features,
    line(shade, 1.9, 'M47.5 55Q50 57.5 52.5 55'),
    mouth(mouthDrop),
    parts.front,
  );
}
