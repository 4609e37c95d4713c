import { makeItem } from '../exercises/item.js';
import { wordPhrase } from '../exercises/wordItems.js';
import { shuffle } from '../random.js';
import { addIntroductions } from './introductions.js';

/**
 * One card for each of `words`, half with English on the front. An example's clip is stored with
 * its unit, so it has no audio unless that unit is in `accessibleUnitIds`.
 */
export function createFlashcardRound(words, accessibleUnitIds, random) {
  const fronts = shuffle(
    words.map((_, index) => (index % 2 === 0 ? 'albanian' : 'english')),
    random,
  );
  const cards = words.map(({ example, ...word }, index) => {
    const audioFile = accessibleUnitIds.includes(word.unitId) ? example?.audioFile : null;
    return makeItem('flashcard', wordPhrase(word), {
      word,
      isNew: word.isNew,
      front: fronts[index],
      example: example && { ...example, audioFile, spans: [] },
    });
  });
  return addIntroductions(cards, random);
}
