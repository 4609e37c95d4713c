import {
  buildItem,
  completeItem,
  isTypeable,
  listenSentenceItem,
  listenWordItem,
  pairsItem,
  pictureItem,
  shuffle,
  typeSentenceItem,
  typeWordItem,
} from '@fole/core';

const MOST_ITEMS = 16;
const FEWEST_RIVALS = 12;
const NEW_WORDS_IN_PAIRS = 3;
const NEW_FORM_EFFORT = 2;
// A batch exceeds this only when a single sentence has more new forms.
const MAX_FORMS_PER_SCREEN = 6;

const overlap = (one, other) =>
  one.promptText === other.promptText || one.wordIds.some((id) => other.wordIds.includes(id));

/** Adds a stage's items in the order that keeps neighbours most unlike. */
function appendVaried(items, stage) {
  const waiting = [...stage];
  while (waiting.length) {
    const last = items.at(-1);
    const likeness = (item) =>
      (item.type === last?.type ? 1 : 0) + (last && overlap(item, last) ? 2 : 0);
    waiting.sort((one, other) => likeness(one) - likeness(other));
    items.push(waiting.shift());
  }
}

/** Shows half of the new words and asks each of them back, then the other half. */
function meetWords({ words, earlierWords, laterWords }, asked, random) {
  const known = [...words, ...earlierWords];
  const pictured = [...known, ...laterWords].filter((word) => word.imageFile);
  const pictures = pictured.filter((word, at) => at < FEWEST_RIVALS || known.includes(word));
  const half = Math.ceil(words.length / 2);
  return [words.slice(0, half), words.slice(half)].flatMap((shown) => {
    const items = [];
    const questions = shuffle(shown, random)
      .filter((word) => asked.includes(word))
      .map(
        (word) =>
          pictureItem(word, pictures, random) ??
          listenWordItem(word, known, random, { showText: true }),
      );
    appendVaried(items, questions);
    return [{ ...items[0], introduces: shown }, ...items.slice(1)];
  });
}

/** Gives each sentence one job: the easiest to write is typed, and the rest are shared out. */
function castSentences(sentences, newFormsIn) {
  const completed = sentences.filter((sentence) => sentence.gap).slice(-2);
  const [first, ...rest] = sentences.filter((sentence) => !completed.includes(sentence));
  const effort = (sentence) =>
    sentence.spans.length + NEW_FORM_EFFORT * newFormsIn([sentence]).length;
  const [typed] = rest.toSorted((one, other) => effort(one) - effort(other));
  const left = rest.filter((sentence) => sentence !== typed);
  return { completed, typed, built: left.slice(0, 2), heard: [first, ...left.slice(2)] };
}

/** Sets `introducesForms` on `items`, in batches, each just before the first item that needs it. */
function addFormIntroductions(items, newFormsIn) {
  const phrases = items.map((item) => item.phrase);
  let shownCount = 0;
  let batch = null;
  for (const [index, item] of items.entries()) {
    const forms = newFormsIn(phrases.slice(0, index + 1)).slice(shownCount);
    if (forms.length === 0) continue;
    shownCount += forms.length;
    if (!batch || batch.length + forms.length > MAX_FORMS_PER_SCREEN) {
      batch = [];
      item.introducesForms = batch;
    }
    batch.push(...forms);
  }
}

/**
 * A lesson's exercises, climbing from recognising its words, through understanding and arranging
 * its sentences, to writing them. The pairs and one sentence come from earlier lessons.
 * @param {{words, sentences, earlierWords, laterWords, earlierSentences, newFormsIn,
 *   findRelatedSentences}} material
 */
export function lessonItems(material, random) {
  const { words, sentences, earlierWords, earlierSentences, newFormsIn, findRelatedSentences } =
    material;
  const recycled = shuffle(earlierSentences, random).slice(0, 1);
  const pool = [...sentences, ...earlierSentences];
  const { completed, typed, built, heard } = castSentences(sentences, newFormsIn);

  // A word that finds no room for a question of its own is asked in the pairs.
  const room = MOST_ITEMS - sentences.length - recycled.length - ['pairs', 'typed word'].length;
  const byNeed = shuffle(words, random).sort((one, other) => !one.imageFile - !other.imageFile);
  const items = meetWords(material, byNeed.slice(0, room), random);
  const paired = byNeed.toReversed().slice(0, NEW_WORDS_IN_PAIRS);

  const typeable = words.filter(isTypeable);
  const [typedWord] = [...shuffle(typeable, random), ...words].sort(
    (one, other) => typed.wordIds.includes(one.id) - typed.wordIds.includes(other.id),
  );

  items.push(pairsItem([...paired, ...shuffle(earlierWords, random), ...words], random));
  const firstOnSentences = items.length;
  appendVaried(items, [
    ...heard.map((sentence) =>
      listenSentenceItem(sentence, [...pool, ...findRelatedSentences(sentence)], random),
    ),
    ...completed.map((sentence) => completeItem(sentence, random)),
  ]);
  appendVaried(items, [
    ...[...built, ...recycled].map((sentence) => buildItem(sentence, pool, random)),
    typeWordItem(typedWord, [...words, ...earlierWords], random),
  ]);
  items.push(typeSentenceItem(typed, pool, random));
  addFormIntroductions(items.slice(firstOnSentences), newFormsIn);
  return items;
}
