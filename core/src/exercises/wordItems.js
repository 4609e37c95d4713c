import { locateWords } from '../answers/difference.js';
import { shuffle } from '../random.js';
import { makeItem } from './item.js';
import { takeDistinct, wordsClash } from './meanings.js';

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

/** The word among rivals from `pool`, of its own part of speech where there are enough. */
function withRivals(word, pool, random) {
  const mixed = shuffle(pool, random);
  const alike = mixed.filter((other) => other.partOfSpeech === word.partOfSpeech);
  return shuffle(takeDistinct([word], [...alike, ...mixed], OPTIONS, wordsClash), random);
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
  const choices = withRivals(word, pictured, random);
  if (choices.length < OPTIONS) return null;
  return makeItem('picture', wordPhrase(word), {
    ...meaningChoice(word, choices),
    imageFile: word.imageFile,
    optionImages: choices.map((choice) => choice.imageFile),
  });
}

/** Hear the word and pick its meaning. With `showText`, its spelling is shown as well. */
export const listenWordItem = (word, pool, random, { showText = false } = {}) =>
  makeItem('listen', wordPhrase(word), {
    ...meaningChoice(word, withRivals(word, pool, random)),
    showText,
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
  const rivals = pool.filter((other) => !word.answers.includes(other.albanian));
  return makeItem('type', wordPhrase(word), {
    options: withRivals(word, rivals, random).map(asTile),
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
