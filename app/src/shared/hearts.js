import { timeLeft } from './timeLeft';

/** When the next heart comes, as a sentence. */
export function describeRefill({ count, max, nextAt }, now) {
  if (count >= max) return 'Your hearts are full.';
  return `Your next heart comes in ${timeLeft(nextAt - now)}.`;
}
