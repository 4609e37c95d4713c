import { HOUR, MINUTE } from '@fole/core';

/** When the next heart comes, as a sentence. */
export function describeRefill({ count, max, nextAt }, now) {
  if (count >= max) return 'Your hearts are full.';
  const wait = Math.max(1, Math.ceil((nextAt - now) / MINUTE)) * MINUTE;
  const [hours, minutes] = [Math.floor(wait / HOUR), (wait % HOUR) / MINUTE];
  const time = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
  return `Your next heart comes in ${time}.`;
}
