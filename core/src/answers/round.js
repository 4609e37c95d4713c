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

export const isRoundOver = (round) => round.queue.length === 0;
export const roundProgress = (round) => 1 - round.queue.length / round.items.length;
export const roundMistakes = (round) => round.misses.reduce((sum, misses) => sum + misses, 0);
export const isRetry = (round) => round.misses[round.queue[0]] > 0;
export const earnsLightning = (round) => LIGHTNING_COMBOS.includes(round.combo);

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
