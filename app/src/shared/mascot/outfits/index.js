import { badges } from './badges.js';
import { hats } from './hats.js';
import { neckwear } from './neck.js';

const slots = { head: hats, neck: neckwear, icon: badges };

/** What is worn in each slot. An id that this release cannot draw is passed over. */
export const outfitsBySlot = (ids) =>
  Object.fromEntries(
    Object.entries(slots).map(([slot, items]) => [slot, items[ids.find((id) => items[id])]]),
  );
