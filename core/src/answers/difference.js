import { foldText } from './spelling.js';

/** The words of a text, each with where it stands. */
export const locateWords = (text) =>
  [...text.matchAll(/[a-zà-ÿ0-9]+(?:'[a-zà-ÿ]*)*/gi)].map(({ 0: word, index }) => ({
    word,
    from: index,
    to: index + word.length,
  }));

/** The positions in `expected` of the longest run of words that `given` has in the same order. */
function sharedInOrder(expected, given) {
  let best = given.map(() => []).concat([[]]);
  expected.forEach((word, position) => {
    const next = [[]];
    given.forEach((other, at) => {
      const longer = best[at + 1].length >= next[at].length ? best[at + 1] : next[at];
      next.push(word === other ? [...best[at], position] : longer);
    });
    best = next;
  });
  return best[given.length];
}

/** The ranges of `expected` whose words `given` lacks, misspells or has out of order. */
export function differingWords(expected, given, fold = foldText) {
  const words = locateWords(expected);
  const shared = sharedInOrder(
    words.map(({ word }) => fold(word)),
    fold(given).split(' '),
  );
  return words.filter((_, at) => !shared.includes(at)).map(({ from, to }) => ({ from, to }));
}
