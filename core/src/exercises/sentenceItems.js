import { locateWords } from '../answers/difference.js';
import { capitalisedLike, foldText, hasCapital, withoutStress } from '../answers/spelling.js';
import { shuffle } from '../random.js';
import { makeItem } from './item.js';
import { meaningsOf, sentencesClash, takeDistinct } from './meanings.js';

const OPTIONS = 3;
const SPARE_TILES = 3;
const STEM_LENGTH = 4;

const wordsIn = (text) => foldText(text).split(' ');

/** A sentence's words, without the opening capitals that would give their order away. */
function tilesOf({ albanian, spans }) {
  return locateWords(albanian).map(({ word, from }) => {
    const span = spans.find((candidate) => candidate.from === from);
    return span && !hasCapital(span.stressed) ? word.toLowerCase() : word;
  });
}

/** The author's wrong forms first, then nouns of other sentences that the English rules out. */
function spareTiles(sentence, pool, random) {
  const accepted = new Set(sentence.answers.flatMap(wordsIn));
  const stem = (word) => word.slice(0, STEM_LENGTH);
  const stemsOf = (english) => meaningsOf(english).flatMap(wordsIn).map(stem);
  const meant = new Set(
    [sentence.english, ...sentence.spans.map((s) => s.meaning)].flatMap(stemsOf),
  );
  const used = new Set(sentence.spans.map((span) => span.wordId));
  const strangers = shuffle(pool, random)
    .flatMap((other) => other.spans)
    .filter(
      ({ isNoun, wordId, stressed }) => isNoun && !used.has(wordId) && !stressed.includes(' '),
    )
    .filter(({ meaning }) => !stemsOf(meaning).some((word) => meant.has(word)))
    .map((span) => withoutStress(span.stressed));
  const spare = [
    ...(sentence.gap?.wrong ?? []).flatMap((option) => option.split(' ')),
    ...strangers,
  ];
  return [...new Set(spare)].filter((tile) => !accepted.has(foldText(tile))).slice(0, SPARE_TILES);
}

const translation = (type) => (sentence, pool, random) =>
  makeItem(type, sentence, {
    options: shuffle([...tilesOf(sentence), ...spareTiles(sentence, pool, random)], random),
    answer: sentence.answers,
  });

/** Put the sentence together from tiles. `pool` is a few dozen sentences to draw spares from. */
export const buildItem = translation('build');

/** Type the sentence. The options are its tiles, for after two misses. */
export const typeSentenceItem = translation('type');

/** Fill the gap that the sentence's author chose. */
export function completeItem(sentence, random) {
  const { from, to, wrong } = sentence.gap;
  const missing = sentence.albanian.slice(from, to);
  return makeItem('complete', sentence, {
    options: shuffle([missing, ...wrong.map((word) => capitalisedLike(missing, word))], random),
    answer: [missing],
    gap: { from, to },
  });
}

function closestMeanings(sentence, pool, random) {
  const heard = wordsIn(sentence.albanian);
  const closestFirst = shuffle(pool, random)
    .map((other) => [other, wordsIn(other.albanian).filter((word) => heard.includes(word)).length])
    .sort((one, other) => other[1] - one[1])
    .map(([other]) => other);
  const [, ...rivals] = takeDistinct([sentence], closestFirst, OPTIONS, sentencesClash);
  return rivals.map((rival) => rival.english);
}

/** Hear the sentence and pick its meaning, among those that share most words with it. */
export function listenSentenceItem(sentence, pool, random) {
  const wrong = sentence.wrong ?? closestMeanings(sentence, pool, random);
  return makeItem('listen', sentence, {
    promptText: sentence.albanian,
    options: shuffle([sentence.english, ...wrong], random),
    answer: [sentence.english],
  });
}
