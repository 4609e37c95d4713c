import { withoutStress } from '../answers/spelling.js';
import { belowHundred, hundreds, WORDS } from './pieces.js';

export const LARGEST_NUMBER = 9_999_999;

const followedBy = (pieces, rest) => (rest ? [...pieces, WORDS.and, ...markedParts(rest)] : pieces);

function markedParts(number) {
  if (number < 100) return [belowHundred(number)];
  if (number < 1000) return followedBy([hundreds(Math.floor(number / 100))], number % 100);
  if (number < 1e6) {
    return followedBy([...markedParts(Math.floor(number / 1000)), WORDS.thousand], number % 1000);
  }
  const count = Math.floor(number / 1e6);
  const noun = count === 1 ? WORDS.million : WORDS.millions;
  return followedBy([belowHundred(count), noun], number % 1e6);
}

/** The spoken pieces of a whole number: 1,225 is `['një', 'mijë', 'e', 'dyqind', 'e', 'njëzet e pesë']`. */
export function numberParts(number) {
  if (!Number.isInteger(number) || number < 0 || number > LARGEST_NUMBER) {
    throw new RangeError(`${number} is not a whole number from 0 to ${LARGEST_NUMBER}`);
  }
  return markedParts(number).map(withoutStress);
}

/** The spoken pieces of a price: `['një', 'lek']`, `['dyqind', 'lekë']`. */
export const priceParts = (amount) => [
  ...numberParts(amount),
  withoutStress(amount === 1 ? WORDS.lek : WORDS.leke),
];

/** A whole number in words, in the masculine form that is used for counting. */
export const spellNumber = (number) => numberParts(number).join(' ');
