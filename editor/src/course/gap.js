import { tokenise } from './tokens.js';

/** Reads `Dua / Do / Duan`: where the first stands in the sentence, and the wrong ones. */
export function parseGap(source, albanian, at, dictionary, faults) {
  const [missing, ...wrong] = source.split('/').map((option) => tokenise(option).text.trim());
  const { tokens } = tokenise(albanian);
  const fits = (compared) =>
    tokens
      .map(({ from }) => ({ from, to: from + missing.length }))
      .filter(({ to }) => tokens.some((token) => token.to === to))
      .find(({ from, to }) => compared(albanian.slice(from, to)) === compared(missing));
  const range = fits(String) ?? fits((text) => text.toLowerCase());

  if (!range || wrong.length < 2 || wrong.includes('')) {
    const cause = range
      ? 'a gap needs at least two wrong options, separated by /'
      : `the gap's first option "${missing}" is not in the sentence`;
    faults.push({ ...at, cause });
    return undefined;
  }
  const cased = (word) => (dictionary.isProper(word) ? word : word.toLowerCase());
  return { ...range, wrong: wrong.map(cased) };
}
