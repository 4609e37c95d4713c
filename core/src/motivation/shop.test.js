import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chosen, noon, progressWith, savings } from '../../testing/learner.js';
import { withRecords } from '../progress/records.js';
import { lekeBalance, outfitOf, ownedItemIds, purchase, purchaseFreeze, wear } from './shop.js';

const moment = noon('2026-03-04');
const buy = (progress, itemId) => withRecords(progress, purchase(progress, itemId).changes);
const putOn = (progress, itemId) => withRecords(progress, wear(progress, itemId, moment));

test('the flower crown is refused at 40 lekë, bought at 50, and never bought twice', () => {
  assert.deepEqual(purchase(progressWith(savings(40)), 'flower-crown'), {
    ok: false,
    reason: 'balance',
    missing: 10,
    changes: {},
  });
  const owner = buy(progressWith(savings(50)), 'flower-crown');
  assert.deepEqual([lekeBalance(owner), ownedItemIds(owner)], [0, ['flower-crown']]);
  assert.equal(purchase(owner, 'flower-crown').reason, 'owned');
  assert.equal(purchase(owner, 'cape').reason, 'unknown');
});

test('a freeze is paid for', () => {
  const progress = progressWith(savings(50));
  const after = withRecords(progress, purchaseFreeze(progress, moment).changes);
  assert.deepEqual([lekeBalance(after), purchaseFreeze(after, moment).missing], [10, 30]);
});

test('when two offline devices overspend, both purchases stay and the balance shows 0', () => {
  const start = progressWith(savings(100));
  const progress = withRecords(buy(start, 'plis'), purchase(start, 'flower-crown').changes);
  assert.deepEqual([lekeBalance(progress), ownedItemIds(progress)], [0, ['plis', 'flower-crown']]);
});

test('a slot holds one item, and only one that is owned', () => {
  const items = ['plis', 'bow-tie', 'flower-crown'];
  const progress = [...items, 'chef-hat'].reduce(
    putOn,
    items.reduce(buy, progressWith(savings(500))),
  );
  assert.deepEqual(outfitOf(progress), { head: 'flower-crown', neck: 'bow-tie', icon: null });
  assert.equal(outfitOf(progressWith(chosen('head', 'plis'))).head, null);
});
