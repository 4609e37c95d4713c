import { locateWords } from '../answers/difference.js';
import { foldText, hasCapital } from '../answers/spelling.js';
import { sortedBy } from '../lists.js';
import { shuffle } from '../random.js';
import { makeItem } from './item.js';
import { meaningsOf, takeDistinct, wordsClash } from './meanings.js';

const OPTIONS = 4;
const PAIRS = 5;
const TYPED_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'number', 'adverb'];

/** Whether `word` is a content word, whose English identifies it well enough to type it. */
export const isTypeable = (word) => TYPED_PARTS_OF_SPEECH.includes(word.partOfSpeech);

/** A dictionary word as a phrase of one span. */
export function wordPhrase({ id, albanian, english, stressed, audioFile }) {
  const span = { from: 0, to: albanian.length, wordId: id, stressed, meaning: english, audioFile };
  return { id, albanian, english, audioFile, spans: [span], wordIds: [id] };
}

/**
 * `word` among distractors from `pool`, preferring its part of speech, and names only for a name.
 * `prefersSameUnit` suits pictured nouns only: a unit's other words are often near-synonyms.
 */
function selectChoices(word, pool, random, { prefersSameUnit = false } = {}) {
  const candidates = sortedBy(shuffle(pool, random), (other) => [
    other.partOfSpeech !== word.partOfSpeech,
    hasCapital(other.albanian) !== hasCapital(word.albanian),
    prefersSameUnit && other.unitId !== word.unitId,
  ]);
  return shuffle(takeDistinct([word], candidates, OPTIONS, wordsClash), random);
}

const meaningChoice = (word, choices) => ({
  promptText: word.albanian,
  options: choices.map((choice) => choice.english),
  answer: [word.english],
});

/** Pick the word's picture. Null when the word, or too much of `pool`, has none. */
export function pictureItem(word, pool, random) {
  if (!word.imageFile) return null;
  const pictured = pool.filter((other) => other.imageFile);
  const choices = selectChoices(word, pictured, random, {
    prefersSameUnit: word.partOfSpeech === 'noun',
  });
  if (choices.length < OPTIONS) return null;
  return makeItem('picture', wordPhrase(word), {
    ...meaningChoice(word, choices),
    imageFile: word.imageFile,
    optionImages: choices.map((choice) => choice.imageFile),
  });
}

const isSpeltAsInEnglish = ({ albanian, english }) =>
  meaningsOf(english).includes(foldText(albanian));

/** Hear the word and pick its meaning. `showText` adds its spelling, unless that is the answer. */
export const listenWordItem = (word, pool, random, { showText = false } = {}) =>
  makeItem('listen', wordPhrase(word), {
    ...meaningChoice(word, selectChoices(word, pool, random)),
    showText: showText && !isSpeltAsInEnglish(word),
  });

/** The gentlest question on a word: its picture, or else its sound with its spelling. */
export const recogniseItem = (word, pool, random) =>
  pictureItem(word, pool, random) ?? listenWordItem(word, pool, random, { showText: true });

/** Type the word from its English. The options are its tiles, for after two misses. */
export function typeWordItem(word, pool, random) {
  const asTile = ({ albanian }) =>
    locateWords(albanian)
      .map((located) => located.word)
      .join(' ');
  const distractors = pool.filter((other) => !word.answers.includes(other.albanian));
  return makeItem('type', wordPhrase(word), {
    options: selectChoices(word, distractors, random).map(asTile),
    answer: word.answers,
  });
}

/** Match the first five of `words` that cannot be confused. `answer` lines up with `options`. */
export function pairsItem(words, random) {
  const chosen = shuffle(takeDistinct([], words, PAIRS, wordsClash), random);
  const wordIds = chosen.map((word) => word.id);
  return {
    id: `${words[0].id}-pairs`,
    type: 'pairs',
    promptText: 'Match the pairs',
    audioFile: null,
    imageFile: null,
    wordIds,
    options: chosen.map((word) => word.albanian),
    answer: chosen.map((word) => word.english),
    optionAudio: chosen.map((word) => word.audioFile),
    answerOrder: shuffle([...chosen.keys()], random),
  };
}
