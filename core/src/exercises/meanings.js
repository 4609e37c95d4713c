import { foldText } from '../answers/spelling.js';

const withoutHints = (english) => english.replace(/\([^)]*\)/g, ' ');

/** "I want; I love (someone)" → ["want", "love"]. */
export const meaningsOf = (english) =>
  withoutHints(english)
    .split(/[;,/]/)
    .map((meaning) => foldText(meaning).replace(/^(i|to|the|an?) /, ''))
    .filter(Boolean);

/** Whether either word could be taken for the other, by meaning, spelling or picture. */
export function wordsClash(one, other) {
  const spells = (word, { albanian }) => word.spellings.includes(foldText(albanian));
  const meanings = meaningsOf(one.english);
  return (
    spells(one, other) ||
    spells(other, one) ||
    one.english === other.english ||
    (Boolean(one.imageFile) && one.imageFile === other.imageFile) ||
    meaningsOf(other.english).some((meaning) => meanings.includes(meaning))
  );
}

/** Whether one sentence's English could also translate the other. */
export function sentencesClash(one, other) {
  const gist = ({ english }) => foldText(withoutHints(english));
  const accepts = ({ answers }, { albanian }) => answers.map(foldText).includes(foldText(albanian));
  return gist(one) === gist(other) || accepts(one, other) || accepts(other, one);
}

/** `chosen`, topped up to `count` with the first candidates that clash with nothing taken. */
export function takeDistinct(chosen, candidates, count, clash) {
  const taken = [...chosen];
  for (const candidate of candidates) {
    if (taken.length >= count) break;
    if (!taken.some((other) => clash(candidate, other))) taken.push(candidate);
  }
  return taken;
}
