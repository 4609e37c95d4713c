import { hasCapital } from '@fole/core';
import { spellingOf, tokenise } from './tokens.js';

const LONGEST_ENTRY = 9;

/** The file's own wording of a form, else another file's, else what the word's entry implies. */
function meaningOf({ word, written, implied, isHeadword }, file) {
  const unitFile = file.replace(/\.md$/, '.yaml');
  const wording = written.get(unitFile) ?? written.values().next().value ?? implied;
  const senses = isHeadword ? `${word.entry.en}; ${wording}` : wording;
  return [...new Set(senses.split(/;\s*(?![^(]*\))/))].join('; ');
}

function chooseByLabel(readings, label) {
  if (!label) return readings;
  const bySense = readings.filter(({ word }) => word.label === label);
  return bySense.length ? bySense : readings.filter((one) => spellingOf(one.word.entry.sq) === label);
}

const startsSentence = (text, from) => /(^|[.!?:…"“«–—])\s*$/.test(text.slice(0, from));
const isProperNoun = ({ stressed }) => hasCapital(stressed);

/** What a run of words can be: `{name}`, `{readings}`, or null. */
function match(run, text, dictionary) {
  if (run.slice(0, -1).some((token) => token.label)) return null;
  const { from } = run[0];
  const { to, label } = run.at(-1);
  const all = dictionary.readingsOf(text.slice(from, to));
  const readings = chooseByLabel(all, label);
  const name = dictionary.nameFor(text.slice(from, to));

  if (name && label === 'name') return { name };
  if (name && !label && !all.some(isProperNoun)) {
    // Only at the start of a sentence can `Era` be the wind as well as the niece.
    return all.length && startsSentence(text, from) ? { readings, orName: true } : { name };
  }
  return readings.length ? { readings } : null;
}

function longestMatch(tokens, text, dictionary) {
  for (let length = Math.min(LONGEST_ENTRY, tokens.length); length > 0; length -= 1) {
    const found = match(tokens.slice(0, length), text, dictionary);
    if (found) return { ...found, length };
  }
  return { readings: [], length: 1 };
}

function explain(spelt, { readings, orName }, label, dictionary) {
  const choices = readings.length ? readings : dictionary.readingsOf(spelt);
  if (!choices.length) {
    return /\d/.test(spelt)
      ? `write "${spelt}" in words, so that it can be spoken`
      : `"${spelt}" has no meaning or stress: add it to forms, glosses or names`;
  }
  const labels = choices.map(({ word }) => `{${word.label}}`).concat(orName ? ['{name}'] : []);
  const problem = readings.length ? 'needs a label' : `has no sense "${label}"`;
  return `"${spelt}" ${problem}: ${labels.join(' or ')}`;
}

/**
 * Resolves each running word of `source` to one sense or a name.
 * @returns {{albanian: string, speech: string|null, spans: object[], at: object}}
 *   `speech` is the text with its stress marks, or null while a word is unresolved
 */
export function resolveText(source, at, dictionary, faults) {
  const { text, tokens } = tokenise(source);
  const spans = [];
  const faultsBefore = faults.length;
  let speech = '';
  let spokenTo = 0;

  for (let next = 0; next < tokens.length; ) {
    const found = longestMatch(tokens.slice(next), text, dictionary);
    const { from } = tokens[next];
    const { to, label } = tokens[next + found.length - 1];
    const [reading] = found.readings ?? [];
    if (found.readings?.length === 1 && !found.orName) {
      const { word, stressed } = reading;
      spans.push({ from, to, word, stressed, meaning: meaningOf(reading, at.file) });
    } else if (!found.name) {
      faults.push({ ...at, cause: explain(text.slice(from, to), found, label, dictionary) });
    }
    speech += text.slice(spokenTo, from) + (found.name ?? reading?.stressed);
    spokenTo = to;
    next += found.length;
  }
  const resolved = tokens.length > 0 && faults.length === faultsBefore;
  return { albanian: text, speech: resolved ? speech + text.slice(spokenTo) : null, spans, at };
}
