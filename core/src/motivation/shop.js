import { sumOf } from '../lists.js';
import { choiceOf, choose } from '../progress/choices.js';
import { monthSummaries } from '../progress/days.js';
import { SLOTS, subjectOf } from '../progress/format.js';
import { recordOf } from '../progress/records.js';
import { localDate } from '../time.js';
import { freezesOwned, MAX_FREEZES } from './streak.js';

export const FREEZE_PRICE = 40;

// A day's plan and quests pay about 40 lekë: the first items take a day, and the last two weeks.
export const SHOP_ITEMS = [
  { id: 'flower-crown', name: 'Flower crown', slot: 'head', priceLeke: 50 },
  { id: 'plis', name: 'Plis', slot: 'head', priceLeke: 80 },
  { id: 'straw-hat', name: 'Straw hat', slot: 'head', priceLeke: 100 },
  { id: 'headscarf', name: 'Headscarf', slot: 'head', priceLeke: 140 },
  { id: 'chef-hat', name: 'Chef’s hat', slot: 'head', priceLeke: 180 },
  { id: 'graduation-cap', name: 'Graduation cap', slot: 'head', priceLeke: 350 },
  { id: 'skanderbeg-helmet', name: 'Skanderbeg’s helmet', slot: 'head', priceLeke: 500 },
  { id: 'bow-tie', name: 'Bow tie', slot: 'neck', priceLeke: 30 },
  { id: 'football-scarf', name: 'Football scarf', slot: 'neck', priceLeke: 120 },
  { id: 'filigree-necklace', name: 'Filigree necklace', slot: 'neck', priceLeke: 220 },
  { id: 'coin-necklace', name: 'Coin necklace', slot: 'neck', priceLeke: 300 },
  { id: 'heart-badge', name: 'Heart badge', slot: 'icon', priceLeke: 20 },
  { id: 'coffee-badge', name: 'Coffee badge', slot: 'icon', priceLeke: 40 },
  { id: 'flag-badge', name: 'Flag badge', slot: 'icon', priceLeke: 60 },
  { id: 'star-badge', name: 'Star badge', slot: 'icon', priceLeke: 150 },
];

const itemOf = (itemId) => SHOP_ITEMS.find((item) => item.id === itemId);
const purchases = (progress) => progress.profile.bought ?? {};
const owns = (progress, itemId) => `bought/${itemId}` in purchases(progress);

export const ownedItemIds = (progress) => Object.keys(purchases(progress)).map(subjectOf);

/** Lekë earned less lekë spent. It shows 0 when two offline devices have overspent. */
export function lekeBalance(progress) {
  const earned = sumOf(monthSummaries(progress), (month) => month.leke);
  return Math.max(0, earned - sumOf(Object.values(purchases(progress)), Number));
}

/** What the mascot wears in each slot: an owned item's id, or null. */
export const outfitOf = (progress) =>
  Object.fromEntries(
    SLOTS.map((slot) => {
      const item = itemOf(choiceOf(progress, slot));
      return [slot, item?.slot === slot && owns(progress, item.id) ? item.id : null];
    }),
  );

const refusal = (reason, missing = 0) => ({ ok: false, reason, missing, changes: {} });

function pay(progress, price, changes) {
  const missing = price - lekeBalance(progress);
  return missing > 0 ? refusal('balance', missing) : { ok: true, changes };
}

/** @returns {{ ok: boolean, changes: object, reason?: string, missing?: number }} */
export function purchase(progress, itemId) {
  const item = itemOf(itemId);
  if (!item) return refusal('unknown');
  if (owns(progress, itemId)) return refusal('owned');
  // The price paid is kept, so that a new price never moves anyone's balance.
  return pay(progress, item.priceLeke, { [`bought/${itemId}`]: item.priceLeke });
}

export function purchaseFreeze(progress, { now, zone, deviceId }) {
  if (freezesOwned(progress) >= MAX_FREEZES) return refusal('full');
  const key = `freeze/${localDate(now, zone)}/${deviceId}`;
  const { count = 0, leke = 0 } = recordOf(progress, key) ?? {};
  return pay(progress, FREEZE_PRICE, { [key]: { count: count + 1, leke: leke + FREEZE_PRICE } });
}

/** The changes that put an owned item on, in place of whatever is in its slot. */
export function wear(progress, itemId, moment) {
  const item = itemOf(itemId);
  return item && owns(progress, itemId) ? choose(progress, item.slot, itemId, moment) : {};
}
