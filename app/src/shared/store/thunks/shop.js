import { choose, purchase, purchaseFreeze, wear } from '@fole/core';
import { timed } from './clock';

function conclude({ changes, ...outcome }, change) {
  change(changes);
  return outcome;
}

/** Returns `{ ok: true }`, or `{ ok: false, reason, missing }`. */
export const buyItem = timed((itemId, { progress, change }) =>
  conclude(purchase(progress, itemId), change),
);

export const buyFreeze = timed((input, { progress, moment, change }) =>
  conclude(purchaseFreeze(progress, moment), change),
);

export const equipItem = timed((itemId, { progress, moment, change }) =>
  change(wear(progress, itemId, moment)),
);

export const takeOff = timed((slot, { progress, moment, change }) =>
  change(choose(progress, slot, null, moment)),
);
