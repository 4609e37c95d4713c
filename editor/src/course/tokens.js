import { withoutStress } from '@fole/core';

const WORD = /[\p{L}\p{M}\d]+'?/gu;

/** Splits `të{to} pish` into the plain text and its words, each with its label if it has one. */
export function tokenise(source) {
  const labels = new Map();
  let removed = 0;
  const text = source.replace(/\s+/g, ' ').replace(/\{([^{}]*)\}/g, (whole, label, offset) => {
    labels.set(offset - removed, withoutStress(label.trim()).toLowerCase());
    removed += whole.length;
    return '';
  });
  const tokens = [...text.matchAll(WORD)].map(({ 0: word, index }) => {
    const to = index + word.length;
    return { word, from: index, to, label: labels.get(to) };
  });
  return { text, tokens };
}

/** A form without the punctuation around it: `Si je?` → `Si je`. */
export function bare(form) {
  const { text, tokens } = tokenise(form);
  return tokens.length ? text.slice(tokens[0].from, tokens.at(-1).to) : text;
}

/** What a form is looked up by. */
export const spellingOf = (form) => withoutStress(bare(form)).toLowerCase();

/** Why a form's stress marks are wrong, or null. */
export function stressFault(form) {
  for (const { word } of tokenise(form).tokens) {
    const letters = word.normalize('NFD');
    const vowels = letters.match(/[aeiouy]/gi)?.length ?? 0;
    const marks = letters.match(/\u0301/g)?.length ?? 0;
    if (vowels > 1 && marks === 0) return `"${word}" has no stress: put an accent on one vowel`;
    if (marks > 1) return `"${word}" has more than one stress`;
    if (marks === 1 && !/[aeiouy]\u0308?\u0301(?!\u0308)/i.test(letters)) {
      return `the stress of "${word}" is not on a vowel`;
    }
    if (!/^[a-zëç']+$/i.test(withoutStress(word))) return `"${word}" has a letter that Albanian lacks`;
  }
  return null;
}
