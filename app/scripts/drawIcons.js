/** Draws the app icons, the splash picture and the website's icons from Pupla's shapes. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ink } from '../src/shared/drawing/palette.js';
import { fill, firstFrame, group, oval } from '../src/shared/drawing/shapes.js';
import { toSvg } from '../src/shared/drawing/toSvg.js';
import { APP_ICONS, ICON_BOX, portraitOf, tileOf } from '../src/shared/mascot/appIcons.js';
import { head } from '../src/shared/mascot/head.js';
import { moods } from '../src/shared/mascot/moods.js';
import { pupla } from '../src/shared/mascot/pupla.js';

const APP = path.join(import.meta.dirname, '..');

const widen = ([x, y, side], factor) => {
  const margin = (side * (factor - 1)) / 2;
  return [x - margin, y - margin, side * factor, side * factor];
};

// An Android launcher shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_BOX = widen(ICON_BOX, 1.6);
const HEAD_BOX = [48, 19, 144, 144];
const SPLASH_BOX = [-20, -12, 280, 280];

const picture = (drawing, box, size) => sharp(Buffer.from(toSvg(drawing, box))).resize(size, size);

async function save(file, image) {
  const target = path.join(APP, file);
  await mkdir(path.dirname(target), { recursive: true });
  await image.png({ palette: true, dither: 0 }).toFile(target);
}

/** Her head in white, with the dark features cut out, for the places where Android tints icons. */
async function stencil(box, size) {
  const face = picture(firstFrame(head(), moods.right), box, size).flatten().greyscale();
  const mask = await sharp(await face.png().toBuffer())
    .threshold(162)
    .extractChannel(0)
    .toBuffer();
  const create = { width: size, height: size, channels: 3, background: ink.white };
  return sharp({ create }).joinChannel(mask);
}

const square = (icon, size) =>
  picture(portraitOf(icon), ICON_BOX, size).flatten({ background: icon.ground });

for (const icon of APP_ICONS) {
  await save(`assets/icons/${icon.id}.png`, square(icon, 1024));
  await save(`assets/icons/${icon.id}-adaptive.png`, picture(portraitOf(icon), ADAPTIVE_BOX, 432));
}

const [classic] = APP_ICONS;
const splash = group({}, fill(ink.mint, oval(120, 128, 140)), firstFrame(pupla(), moods.greeting));

await save('assets/splash.png', picture(splash, SPLASH_BOX, 768));
await save('assets/monochrome.png', await stencil(widen(HEAD_BOX, 2), 432));
await save('assets/notification.png', await stencil(HEAD_BOX, 192));
await save('assets/favicon.png', picture(tileOf(classic), ICON_BOX, 96));
await save('public/icon-192.png', square(classic, 192));
await save('public/icon-512.png', square(classic, 512));
