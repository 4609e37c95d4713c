// The pieces from which numbers, prices and times are joined, with their stress marked.
// Each piece is one clip, so any number can be heard.

import { withoutStress } from '../answers/spelling.js';

const UNITS = 'zéro një dy tre kátër pésë gjáshtë shtátë tétë në\u0301ntë'.split(' ');

const IRREGULAR_TENS = { 1: 'dhjétë', 2: 'njëzét', 3: 'tridhjétë', 4: 'dyzét' };

/** 0–99. A compound word is stressed on its last part only. */
export function belowHundred(number) {
  if (number < 10) return UNITS[number];
  const [tens, units] = [Math.floor(number / 10), number % 10];
  if (tens === 1 && units) return `${withoutStress(UNITS[units])}mbëdhjétë`;
  const round = IRREGULAR_TENS[tens] ?? `${withoutStress(UNITS[tens])}dhjétë`;
  return units ? `${round} e ${UNITS[units]}` : round;
}

export const hundreds = (count) => `${withoutStress(UNITS[count])}qínd`;

export const WORDS = {
  and: 'e',
  less: 'pa',
  thousand: 'míjë',
  million: 'milión',
  millions: 'miliónë',
  lek: 'lek',
  leke: 'lékë',
  itIs: 'óra ë\u0301shtë',
};

/** What follows the hour, by minute. */
export const CLOCK_PHRASES = {
  5: 'e pésë',
  10: 'e dhjétë',
  15: 'e një çerék',
  20: 'e njëzét',
  25: 'e njëzét e pésë',
  30: 'e gjýsmë',
  35: 'pa njëzét e pésë',
  40: 'pa njëzét',
  45: 'pa një çerék',
  50: 'pa dhjétë',
  55: 'pa pésë',
};

/** Every piece, mapped to its stress-marked spelling: `{ 'njëzet e pesë': 'njëzét e pésë' }`. */
export const SPOKEN_PARTS = Object.fromEntries(
  [
    ...Array.from({ length: 100 }, (_, number) => belowHundred(number)),
    ...Array.from({ length: 9 }, (_, index) => hundreds(index + 1)),
    ...Object.values(WORDS),
    ...Object.values(CLOCK_PHRASES),
  ].map((piece) => [withoutStress(piece), piece]),
);
