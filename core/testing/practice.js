import fc from 'fast-check';
import { seededRandom } from '../src/random.js';
import { range } from './learner.js';

/** Runs `assertion(random)` with 100 reproducible random streams. */
export function forEachSeed(assertion) {
  fc.assert(
    fc.property(fc.integer(), (seed) => void assertion(seededRandom(seed))),
    { seed: 36 },
  );
}

export const createWord = (albanian, english, fields) => ({
  id: albanian,
  albanian,
  stressed: albanian,
  english,
  partOfSpeech: 'noun',
  spellings: [albanian],
  answers: [albanian],
  ...fields,
});

/** `count` distinct words whose ids start with `prefix`. */
export const createWords = (prefix, count, fields) =>
  range(count).map((index) => createWord(`${prefix}${index}`, `${prefix} meaning${index}`, fields));

/** `count` distinct sentences whose ids start with `prefix`. */
export const createSentences = (prefix, count, fields) =>
  range(count).map((index) => ({
    id: `${prefix}Sentence${index}`,
    albanian: `Dua ${prefix}${index}.`,
    english: `I want ${prefix}${index}.`,
    answers: [`Dua ${prefix}${index}.`],
    gap: { from: 0, to: 3, wrong: ['do', 'duam'] },
    spans: [],
    wordIds: [],
    ...fields,
  }));

export const countDistinct = (values) => new Set(values).size;
