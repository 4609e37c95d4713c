import { locateWords } from '../answers/difference.js';
import { capitalisedLike, foldText, hasCapital, withoutStress } from '../answers/spelling.js';
import { sortedBy, sumOf } from '../lists.js';
import { shuffle } from '../random.js';
import { makeItem } from './item.js';
import { meaningsOf, sentencesClash, takeDistinct } from './meanings.js';

const OPTIONS = 3;
const SPARE_TILES = 3;
const STEM_LENGTH = 4;
const MIN_CLAUSE_WORD_COUNT = 3;
const SAME_MOOD_BONUS = 0.15;

const wordsIn = (text) => foldText(text).split(' ');

/** A sentence's words, without the opening capitals that would give their order away. */
function tilesOf({ albanian, spans }) {
  return locateWords(albanian).map(({ word, from }) => {
    const span = spans.find((candidate) => candidate.from === from);
    return span && !hasCapital(span.stressed) ? word.toLowerCase() : word;
  });
}

/** The author's wrong forms first, then common nouns of other sentences that the English rules out. */
function spareTiles(sentence, pool, random) {
  const accepted = new Set(sentence.answers.flatMap(wordsIn));
  const stem = (word) => word.slice(0, STEM_LENGTH);
  const stemsOf = (english) => meaningsOf(english).flatMap(wordsIn).map(stem);
  const meant = new Set(
    [sentence.english, ...sentence.spans.map((s) => s.meaning)].flatMap(stemsOf),
  );
  const used = new Set(sentence.spans.map((span) => span.wordId));
  const nouns = shuffle(pool, random)
    .flatMap((other) => other.spans)
    .filter(({ isNoun, wordId }) => isNoun && !used.has(wordId))
    .filter(({ stressed }) => !stressed.includes(' ') && !hasCapital(stressed))
    .filter(({ meaning }) => !stemsOf(meaning).some((word) => meant.has(word)));
  const nounTiles = takeDistinct([], nouns, SPARE_TILES, (a, b) => a.wordId === b.wordId).map(
    (span) => withoutStress(span.stressed),
  );
  const spare = [
    ...(sentence.gap?.wrong ?? []).flatMap((option) => option.split(' ')),
    ...nounTiles,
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

/**
 * The fraction of both sentences' letters that lies in shared dictionary words, so that particles
 * count for little, plus a bonus when both or neither are questions.
 */
function scoreSimilarity(sentence, other) {
  const countLetters = (spans) => sumOf(spans, ({ from, to }) => to - from);
  const sharedSpans = sentence.spans.filter(({ wordId }) =>
    other.spans.some((span) => span.wordId === wordId),
  );
  const letterCount = countLetters(sentence.spans) + countLetters(other.spans);
  const isSameMood = sentence.albanian.includes('?') === other.albanian.includes('?');
  return (
    (2 * countLetters(sharedSpans)) / Math.max(letterCount, 1) + (isSameMood ? SAME_MOOD_BONUS : 0)
  );
}

/** Whether `longer` only adds words to `shorter`, so that their translations may both fit. */
function extendsSentence(longer, shorter) {
  const words = wordsIn(longer.albanian);
  return wordsIn(shorter.albanian).every((word) => words.includes(word));
}

/** Whether the English of `a` and `b` shares a clause, and so may differ only by an idiom. */
function sharesClause(a, b) {
  const listClauses = ({ english }) => english.split(/[,.!?]/).map(foldText);
  const longClauses = listClauses(a).filter(
    (clause) => clause.split(' ').length >= MIN_CLAUSE_WORD_COUNT,
  );
  return listClauses(b).some((clause) => longClauses.includes(clause));
}

const areConfusable = (a, b) =>
  sentencesClash(a, b) || sharesClause(a, b) || extendsSentence(a, b) || extendsSentence(b, a);

function findClosestMeanings(sentence, pool, random) {
  const candidates = sortedBy(shuffle(pool, random), (other) => [
    -scoreSimilarity(sentence, other),
  ]);
  const [, ...distractors] = takeDistinct([sentence], candidates, OPTIONS, areConfusable);
  return distractors.map((distractor) => distractor.english);
}

/** Hear the sentence and pick its meaning, among those that share most words with it. */
export function listenSentenceItem(sentence, pool, random) {
  const wrong = sentence.wrong ?? findClosestMeanings(sentence, pool, random);
  return makeItem('listen', sentence, {
    promptText: sentence.albanian,
    options: shuffle([sentence.english, ...wrong], random),
    answer: [sentence.english],
  });
}
