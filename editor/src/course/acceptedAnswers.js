import { capitalisedLike, foldText } from '@fole/core';
import { tokenise } from './tokens.js';

export const MOST_ANSWERS = 600;
const INNERMOST_GROUP = /\(([^()]*)\)/;
const NEGATION = /(?<!\p{L})(nuk |s'(?=\p{L}))/giu;

/** `(Unë) dua (çaj|ujë)` → its four sentences. Stops soon after the limit is passed. */
function expand(pattern) {
  let sentences = [pattern];
  while (sentences.length <= MOST_ANSWERS && sentences.some((one) => INNERMOST_GROUP.test(one))) {
    const next = sentences.flatMap((sentence) => {
      const choices = sentence.match(INNERMOST_GROUP)?.[1].split('|') ?? [];
      const all = choices.length > 1 ? choices : [...choices, ''];
      return all.map((choice) => sentence.replace(INNERMOST_GROUP, () => choice));
    });
    sentences = [...new Set(next)];
  }
  return sentences;
}

/** `nuk` and `s'` are interchangeable at each negation of a sentence. */
const expandNegations = (sentence) => [
  sentence,
  ...expand(sentence.replace(NEGATION, "(nuk |s')")),
];

const tidy = (sentence) =>
  sentence
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.!?])/g, '')
    .replace(/^[\s,]+|\s+$/g, '');

/** `albanian` first, then every other right answer, without repeats. */
export function acceptedAnswers(albanian, patterns) {
  const written = [albanian, ...patterns.flatMap((pattern) => expand(tokenise(pattern).text))];
  const byFolded = new Map();
  for (const answer of written.map(tidy).flatMap(expandNegations).filter(Boolean)) {
    if (!byFolded.has(foldText(answer))) byFolded.set(foldText(answer), capitalisedLike(albanian, answer));
  }
  return [...byFolded.values()];
}
