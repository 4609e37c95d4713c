import { foldText, withoutStress } from '@fole/core';
import { acceptedAnswers } from '../course/acceptedAnswers.js';
import { PRINCIPAL_FORMS } from '../course/dictionary.js';
import { linesOfUnit } from '../course/lines.js';
import { formUtterance } from '../course/utterances.js';

const GENDERS = { m: 'masculine', f: 'feminine', n: 'neuter' };

const sensesOf = (english) => english.split(/;(?![^(]*\))/).map((sense) => sense.trim());
const unhinted = (sense) => sense.replace(/\(.*?\)/g, '');

/** The words that an English prompt fits: `please` fits `please (polite)`, but not the reverse. */
function indexSynonyms(entries) {
  const bySense = new Map();
  for (const entry of entries) {
    const senses = sensesOf(entry.en).flatMap((sense) => [sense, unhinted(sense)].map(foldText));
    for (const sense of new Set(senses)) bySense.set(sense, [...(bySense.get(sense) ?? []), entry]);
  }
  return (entry) => sensesOf(entry.en).flatMap((sense) => bySense.get(foldText(sense)));
}

function waysToSay({ sq, en, pos, fem, def, also }) {
  const withPronoun = pos === 'verb' && en.startsWith('I ') && !sq.startsWith('më ') && `unë ${sq}`;
  const isName = pos === 'noun' && /^\p{Lu}/u.test(en);
  return [sq, fem, withPronoun, isName && def, ...also].filter(Boolean).map(withoutStress);
}

/** The course's words as the app shows them, by the dictionary's word. Examples come later. */
export function buildLexicon({ dictionary, units }, media) {
  const freeLines = units.filter((unit) => unit.free).flatMap(linesOfUnit);
  const freeWordIds = new Set(freeLines.flatMap((line) => line.spans).map((span) => span.word.id));
  const synonymsOf = indexSynonyms(dictionary.words.map((word) => word.entry));
  const build = ({ id, entry, taught, spellings }) => ({
    id,
    albanian: withoutStress(entry.sq),
    stressed: entry.sq,
    english: entry.en,
    partOfSpeech: entry.pos,
    gender: GENDERS[entry.gender],
    forms: Object.entries(PRINCIPAL_FORMS)
      .filter(([field]) => entry[field])
      .map(([field, name]) => ({ name, stressed: entry[field] })),
    note: entry.note,
    audioFile: media.clip(formUtterance(entry.sq)),
    imageFile: taught ? media.picture(entry.pic) : null,
    free: Boolean(taught?.unit.free) || freeWordIds.has(id),
    unitId: taught?.unit.id ?? null,
    lessonId: taught?.lesson.id ?? null,
    spellings: [...spellings].map(foldText),
    answers: acceptedAnswers(withoutStress(entry.sq), synonymsOf(entry).flatMap(waysToSay)),
  });
  return new Map(dictionary.words.map((word) => [word, build(word)]));
}
