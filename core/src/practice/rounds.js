import {
  buildItem,
  completeItem,
  listenSentenceItem,
  typeSentenceItem,
} from '../exercises/sentenceItems.js';
import { isTypeable, listenWordItem, recogniseItem, typeWordItem } from '../exercises/wordItems.js';
import { sortedBy } from '../lists.js';
import { sample, shuffle } from '../random.js';
import { addIntroductions, INTRODUCTION_SIZE } from './introductions.js';

const MAX_TYPED_WORD_COUNT = 6;

// A template names its `source` list in the pool, filters entries with `accepts`, and builds an
// item with `create(entry, distractorPool, random)`.
const defineTemplate = (source, create, accepts = () => true) => ({ source, create, accepts });

const RECOGNISE_WORD = defineTemplate('words', recogniseItem);
const HEAR_WORD = defineTemplate('words', listenWordItem);
const TYPE_WORD = defineTemplate('words', typeWordItem, (word) => !word.isNew && isTypeable(word));
const HEAR_SENTENCE = defineTemplate('sentences', listenSentenceItem);
const BUILD_SENTENCE = defineTemplate('sentences', buildItem, ({ albanian }) =>
  albanian.includes(' '),
);
const COMPLETE_SENTENCE = defineTemplate(
  'sentences',
  (sentence, _pool, random) => completeItem(sentence, random),
  ({ gap }) => Boolean(gap),
);
const TYPE_SENTENCE = defineTemplate(
  'sentences',
  typeSentenceItem,
  ({ isNew, spans }) => !isNew && spans.length <= MAX_TYPED_WORD_COUNT,
);

const repeatTemplates = (count, templates) => Array(count).fill(templates).flat();

/**
 * One item for each of `templates`, each on a different entry of `pool`, known entries before new
 * ones. A template that accepts no remaining entry is skipped.
 */
function createRound(templates, pool, random) {
  const sortKnownFirst = (entries) =>
    sortedBy(shuffle(entries, random), ({ isNew }) => [Boolean(isNew)]);
  const unused = { words: sortKnownFirst(pool.words), sentences: sortKnownFirst(pool.sentences) };
  const items = templates.flatMap(({ source, accepts, create }) => {
    const index = unused[source].findIndex(accepts);
    if (index < 0) return [];
    const [entry] = unused[source].splice(index, 1);
    return [{ ...create(entry, pool[source], random), isNew: entry.isNew }];
  });
  return addIntroductions(items, random);
}

export const createListeningRound = (pool, random) =>
  createRound(repeatTemplates(5, [HEAR_WORD, HEAR_SENTENCE]), pool, random);

export const createFirstWordsRound = (pool, random) =>
  createRound(repeatTemplates(4, [RECOGNISE_WORD, HEAR_WORD]), pool, random);

export const createBuildRound = (pool, random) =>
  createRound(repeatTemplates(8, [BUILD_SENTENCE]), pool, random);

export const createCompletionRound = (pool, random) =>
  createRound(repeatTemplates(10, [COMPLETE_SENTENCE]), pool, random);

export function createUnitRound(pool, random) {
  const recognition = repeatTemplates(2, [RECOGNISE_WORD, COMPLETE_SENTENCE, HEAR_SENTENCE]);
  const recall = [BUILD_SENTENCE, HEAR_WORD, TYPE_WORD, BUILD_SENTENCE, TYPE_WORD, TYPE_SENTENCE];
  return createRound([...recognition, ...recall], pool, random);
}

/** One item for each of `words`, in order, with distractors from `distractorPool`. */
export function createWordsRound(words, distractorPool, random) {
  const templates = [RECOGNISE_WORD, HEAR_WORD, TYPE_WORD];
  return words.map((word, index) => {
    const template = templates[index % templates.length];
    const { create } = template.accepts(word) ? template : RECOGNISE_WORD;
    return create(word, distractorPool, random);
  });
}

/** Two batches of `phrases`. Each batch is introduced, heard, and then partly produced. */
export function createFirstPhrasesRound(phrases, random) {
  const selected = sample(phrases, 2 * INTRODUCTION_SIZE, random);
  const batches = [selected.slice(0, INTRODUCTION_SIZE), selected.slice(INTRODUCTION_SIZE)];
  return batches.flatMap((sentences) => {
    const listening = sentences.map((sentence) => ({
      ...listenSentenceItem(sentence, selected, random),
      isNew: true,
    }));
    const pool = { words: [], sentences };
    const production = createRound([COMPLETE_SENTENCE, BUILD_SENTENCE], pool, random);
    return [...addIntroductions(listening, random), ...production];
  });
}
