const REQUEUE_DISTANCE = 3;
const MISSES_BEFORE_TILES = 2;
const LIGHTNING_COMBOS = [5, 10, 15];

/** A round is plain data, so a paused lesson is saved as it stands. */
export const startRound = (items) => ({
  items,
  queue: items.map((_, index) => index),
  misses: items.map(() => 0),
  combo: 0,
  bestCombo: 0,
});

/** Maps the `paused` round onto `items`, which a course update may have edited, added or removed. */
export function resumeRound(paused, items) {
  const oldIndexes = items.map(({ id }) => paused.items.findIndex((item) => item.id === id));
  const pending = paused.queue
    .map((oldIndex) => oldIndexes.indexOf(oldIndex))
    .filter((index) => index >= 0);
  const added = [...items.keys()].filter((index) => oldIndexes[index] < 0);
  // Lesson order guarantees that a word is introduced before an added item asks for it.
  const queue = added.length > 0 ? [...pending, ...added].sort((a, b) => a - b) : pending;
  return {
    ...paused,
    items,
    // The final answer completes the lesson, so `queue` must not be empty.
    queue: queue.length > 0 ? queue : [items.length - 1],
    misses: oldIndexes.map((oldIndex) => paused.misses[oldIndex] ?? 0),
  };
}

export const isRoundOver = (round) => round.queue.length === 0;
export const roundProgress = (round) => 1 - round.queue.length / round.items.length;
export const roundMistakes = (round) => round.misses.reduce((sum, misses) => sum + misses, 0);
export const isRetry = (round) => round.misses[round.queue[0]] > 0;
export const earnsLightning = (round) => LIGHTNING_COMBOS.includes(round.combo);

/** The percentage of items that were answered correctly at the first attempt. */
export const getRoundScore = ({ misses }) =>
  Math.round((100 * misses.filter((count) => count === 0).length) / misses.length);

/** The item to ask now. A typed item that was missed twice comes back as tiles. */
export function currentItem({ items, queue, misses }) {
  const item = items[queue[0]];
  const asTiles = item?.type === 'type' && misses[queue[0]] >= MISSES_BEFORE_TILES;
  return asTiles ? { ...item, type: 'build' } : item;
}

/** Moves on from the current item. A miss returns three items later, unless the round is a test. */
export function answerItem(round, right, { requeue = true } = {}) {
  const [asked, ...queue] = round.queue;
  const combo = round.combo + 1;
  if (right) return { ...round, queue, combo, bestCombo: Math.max(combo, round.bestCombo) };
  if (requeue) queue.splice(REQUEUE_DISTANCE, 0, asked);
  const misses = round.misses.map((count, index) => (index === asked ? count + 1 : count));
  return { ...round, queue, misses, combo: 0 };
}
