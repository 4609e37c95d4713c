import { makeItem } from '../exercises/item.js';
import { sortedBy } from '../lists.js';
import { shuffle } from '../random.js';
import { LARGEST_NUMBER, numberParts, priceParts } from '../spelling/numbers.js';
import { createSpokenPhrase } from './spokenPhrase.js';

const DISTRACTOR_COUNT = 2;

// How each item presents its number. A `digits` prompt is answered in words, the others in digits.
const PROMPTS = 'digits text audio digits audio text audio audio digits audio'.split(' ');

const createBand = (min, max, step = 1) => ({ min, max, step });

/** A round moves through the `bands` of its range in order, from easiest to hardest. */
export const NUMBER_RANGES = {
  twenty: { bands: [createBand(0, 10), createBand(11, 20)] },
  hundred: { bands: [createBand(10, 100, 10), createBand(21, 59), createBand(61, 99)] },
  thousand: { bands: [createBand(100, 1000, 100), createBand(110, 990, 10), createBand(101, 999)] },
  prices: {
    isPrice: true,
    bands: [createBand(20, 490, 10), createBand(500, 4950, 50), createBand(5000, 95_000, 500)],
  },
  millions: {
    bands: [
      createBand(1001, 9999),
      createBand(10_000, 999_000, 1000),
      createBand(1_000_000, 9_900_000, 100_000),
      createBand(1_000_000, LARGEST_NUMBER),
    ],
  },
};

const formatNumber = (number) => number.toLocaleString('en-GB');

export function createNumberPhrase(number, clips, isPrice) {
  if (!isPrice) return createSpokenPhrase(numberParts(number), formatNumber(number), clips);
  const parts = priceParts(number);
  return createSpokenPhrase(parts, `${formatNumber(number)} ${parts.at(-1)}`, clips);
}

/** Parses the integer in `1200`, `1,200`, `1.200` or `1 200 lekë`. Returns null for other text. */
export function parseNumber(text) {
  const digits = text
    .normalize('NFKC')
    .replace(/(lek[eë]?|l)\.?\s*$/i, '')
    .trim();
  const isInteger = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)\.?$/.test(digits);
  return isInteger ? Number(digits.replace(/\D/g, '')) : null;
}

function pickUnusedNumber({ min, max, step }, usedNumbers, random) {
  let number;
  do {
    number = min + step * Math.floor(random() * ((max - min) / step + 1));
  } while (usedNumbers.has(number));
  return number;
}

/** The numbers that differ from `number` in one spoken digit. A zero among others is not spoken. */
function listSimilarNumbers(number) {
  const digits = String(number);
  return [...digits].flatMap((digit, index) => {
    if (digit === '0' && number > 0) return [];
    return [...'123456789']
      .filter((replacement) => replacement !== digit)
      .map((replacement) => Number(digits.slice(0, index) + replacement + digits.slice(index + 1)));
  });
}

/** Prefers numbers up to `max`, whose words the learner has been shown. */
function pickDistractors(number, max, random) {
  const candidates = shuffle(listSimilarNumbers(number), random);
  return sortedBy(candidates, (candidate) => [candidate > max]).slice(0, DISTRACTOR_COUNT);
}

/** Ten items on different numbers from `NUMBER_RANGES[rangeName]`. */
export function createNumbersRound(rangeName, clips, random) {
  const { bands, isPrice } = NUMBER_RANGES[rangeName];
  const createPhrase = (number) => createNumberPhrase(number, clips, isPrice);
  const usedNumbers = new Set();

  return PROMPTS.map((prompt, index) => {
    const band = bands[Math.floor((index * bands.length) / PROMPTS.length)];
    const number = pickUnusedNumber(band, usedNumbers, random);
    const phrase = createPhrase(number);
    usedNumbers.add(number);
    if (prompt !== 'digits') {
      return makeItem('typeNumber', phrase, {
        answer: [String(number)],
        answerLabel: phrase.english,
        isPrice,
        showText: prompt === 'text',
      });
    }
    const options = shuffle([number, ...pickDistractors(number, band.max, random)], random);
    return makeItem('pickNumber', phrase, {
      options: options.map((option) => createPhrase(option).albanian),
      answer: [phrase.albanian],
    });
  });
}
