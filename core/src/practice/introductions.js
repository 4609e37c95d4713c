import { shuffle } from '../random.js';

export const INTRODUCTION_SIZE = 4;

/** Splits the `isNew` items into batches, and sets `introducesPhrases` on the first of each. */
export function addIntroductions(items, random) {
  const newItems = items.filter((item) => item.isNew);
  return items.map((item) => {
    const index = newItems.indexOf(item);
    if (index < 0 || index % INTRODUCTION_SIZE !== 0) return item;
    const phrases = newItems.slice(index, index + INTRODUCTION_SIZE).map(({ phrase }) => phrase);
    return { ...item, introducesPhrases: shuffle(phrases, random) };
  });
}
