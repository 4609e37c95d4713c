import { makeItem } from '../exercises/item.js';
import { sample, shuffle } from '../random.js';

const MAX_ROUND_SIZE = 10;

/** Items that play one word of a pair from `contrasts`. Each pair is asked at most twice. */
export function createSoundsRound(contrasts, random) {
  const entries = shuffle(
    contrasts.flatMap(({ tip, pairs }) => pairs.map((pair) => ({ tip, pair }))),
    random,
  );
  return [...entries, ...entries].slice(0, MAX_ROUND_SIZE).map(({ tip, pair }) => {
    const [target] = sample(pair, 1, random);
    return makeItem(
      'contrast',
      { ...target, id: target.albanian, wordIds: [] },
      { tip, pair, options: pair.map((word) => word.albanian), answer: [target.albanian] },
    );
  });
}
