import { foldLetters, foldText, foldTyped } from '../answers/spelling.js';
import { meaningsOf } from '../exercises/meanings.js';
import { sortedBy } from '../lists.js';
import { remembered } from '../progress/records.js';

const getSearchKeys = remembered((word) => ({
  headword: [foldTyped(word.albanian)],
  forms: word.spellings.map(foldLetters),
  meanings: meaningsOf(word.english).map(foldLetters),
  english: [foldTyped(word.english)],
}));

const isEqual = (text, term) => text === term;
const containsWord = (text, term) => ` ${text} `.includes(` ${term} `);
const containsPrefix = (text, term) => ` ${text}`.includes(` ${term}`);

// In order of relevance.
const MATCHERS = [
  { field: 'headword', language: 'albanian', matches: isEqual },
  { field: 'meanings', language: 'english', matches: isEqual },
  { field: 'forms', language: 'albanian', matches: isEqual },
  { field: 'headword', language: 'albanian', matches: containsWord },
  { field: 'english', language: 'english', matches: containsWord },
  { field: 'headword', language: 'albanian', matches: containsPrefix },
  { field: 'forms', language: 'albanian', matches: containsPrefix },
  { field: 'english', language: 'english', matches: containsPrefix },
];

function matchWord(word, terms) {
  const keys = getSearchKeys(word);
  for (const [rank, { field, language, matches }] of MATCHERS.entries()) {
    const index = keys[field].findIndex((text) => matches(text, terms[language]));
    if (index >= 0) return { word, rank, form: field === 'forms' ? word.spellings[index] : null };
  }
  return null;
}

/**
 * The entries of `words` that match `query` in English or in any Albanian form, ignoring ë and ç.
 * @returns {{word: object, form: string|null}[]} best first; `form` is the inflection that matched
 */
export function searchWords(words, query) {
  const albanian = foldTyped(query);
  if (albanian === '') return [];
  const terms = { albanian, english: meaningsOf(albanian)[0] };
  const exactSpelling = foldText(query);
  const results = words.map((word) => matchWord(word, terms)).filter(Boolean);
  return sortedBy(results, ({ word, rank }) => [rank, !word.spellings.includes(exactSpelling)]);
}
