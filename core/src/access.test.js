import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canPractise, entitlementStatus, hasFullAccess } from './access.js';
import { DAY } from './time.js';

const expiresAt = '2026-03-01T00:00:00.000Z';
const END = Date.parse(expiresAt);

test('trial, active, grace and student are trusted for 7 days past their end', () => {
  for (const status of ['trial', 'active', 'grace', 'student']) {
    assert.equal(hasFullAccess({ status, expiresAt }, END + 7 * DAY), true);
    assert.equal(entitlementStatus({ status, expiresAt }, END + 7 * DAY + 1), 'expired');
  }
});

test('offline trust never outweighs the server’s "expired"', () => {
  assert.equal(hasFullAccess({ status: 'expired', expiresAt }, END - DAY), false);
  assert.equal(hasFullAccess({ status: 'free', expiresAt: null }, END), false);
  assert.equal(hasFullAccess(null, END), false);
});

test('flashcards, weakest words and listening are free, and the other modes need access', () => {
  const modes = [
    'flashcards',
    'weakest',
    'listening',
    'build',
    'complete',
    'numbers',
    'clock',
    'matching',
  ];
  assert.deepEqual(
    modes.filter((mode) => canPractise(mode, false)),
    modes.slice(0, 3),
  );
  assert.ok(modes.every((mode) => canPractise(mode, true)));
});
