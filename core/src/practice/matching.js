import { pairsItem } from '../exercises/wordItems.js';
import { sortedBy } from '../lists.js';
import { shuffle } from '../random.js';

export const MATCHING_SECONDS = 60;
const MIN_WORD_COUNT = 6;

/** The known entries of `words`, padded to `MIN_WORD_COUNT` with new ones. */
export function selectMatchingWords(words) {
  const known = words.filter((word) => !word.isNew);
  const missingCount = Math.max(0, MIN_WORD_COUNT - known.length);
  return [...known, ...words.filter((word) => word.isNew).slice(0, missingCount)];
}

/** A pairs item that reuses words of `previousBoard` only when `words` has too few others. */
export function createMatchingBoard(words, previousBoard, random) {
  const previousIds = previousBoard?.wordIds ?? [];
  const unusedFirst = sortedBy(shuffle(words, random), (word) => [previousIds.includes(word.id)]);
  return pairsItem(unusedFirst, random);
}
