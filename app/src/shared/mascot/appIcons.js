import { ink } from '../drawing/palette.js';
import { fill, firstFrame, group } from '../drawing/shapes.js';
import { moods } from './moods.js';
import { pupla } from './pupla.js';

/** The square of Pupla that an icon shows. */
export const ICON_BOX = [24, 2, 194, 194];

const icon = (id, name, ground, mood, ...wearing) => ({ id, name, ground, mood, wearing });

/** The app's icons. The first is the one that it is installed with. */
export const APP_ICONS = [
  icon('classic', 'Classic', ink.tealDeep, 'rest'),
  icon('mint', 'Mint', ink.mint, 'right'),
  icon('night', 'Night', ink.black, 'asleep'),
  icon('plis', 'Plis', ink.red, 'rest', 'plis', 'football-scarf'),
  icon('spring', 'Spring', ink.rose, 'right', 'flower-crown'),
  icon('riviera', 'Riviera', ink.ice, 'greeting', 'straw-hat'),
  icon('folk', 'Folk', ink.cream, 'rest', 'headscarf', 'coin-necklace'),
  icon('chef', 'Chef', ink.ember, 'right', 'chef-hat'),
  icon('hero', 'Hero', ink.navy, 'lightning', 'skanderbeg-helmet'),
  icon('scholar', 'Scholar', ink.lilac, 'rest', 'graduation-cap', 'bow-tie'),
  icon('fan', 'Fan', ink.leaf, 'lightning', 'football-scarf'),
  icon('party', 'Party', ink.plum, 'right', 'bow-tie'),
  icon('alps', 'Alps', ink.blue, 'right', 'plis'),
  icon('wedding', 'Wedding', ink.violet, 'greeting', 'flower-crown', 'filigree-necklace'),
];

export const appIcon = (id) => APP_ICONS.find((entry) => entry.id === id) ?? APP_ICONS[0];

/** The name under which the phone knows an alternate icon. */
export const nativeIconName = (id) => id[0].toUpperCase() + id.slice(1);

const faces = { ...moods, asleep: { tracks: { eyes: { opacity: 0 }, shutEyes: { opacity: 1 } } } };
const CALM = { leftWing: {}, rightWing: {}, sparkle: {}, charge: {}, shadow: { opacity: 0 } };

/** An icon's portrait without its ground: the face of its mood, with the wings folded. */
export const portraitOf = ({ mood, wearing }) =>
  firstFrame(pupla(wearing), { tracks: { ...faces[mood].tracks, ...CALM } });

const ROUNDED_SQUARE =
  'M66 2h110a42 42 0 0 1 42 42v110a42 42 0 0 1 -42 42h-110' +
  'a42 42 0 0 1 -42 -42v-110a42 42 0 0 1 42 -42Z';

/** An icon with the rounded corners that a home screen gives it. */
export const tileOf = (entry) => group({}, fill(entry.ground, ROUNDED_SQUARE), portraitOf(entry));
