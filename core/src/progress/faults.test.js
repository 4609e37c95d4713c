import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordFault } from './faults.js';

const NOW = Date.parse('2026-03-04T12:00Z');
const card = {
  ease: 2.5,
  intervalDays: 1,
  dueAt: NOW,
  lapses: 0,
  correctStreak: 1,
  reviewedAt: NOW,
};

const FAULTS = [
  ['entitlement/me', { status: 'active' }, /not a kind of progress/],
  ['constructor/a', 1, /not a kind of progress/],
  ['lesson/a', null, /must be an object/],
  ['lesson/a', { stars: 4, attempts: 1, at: NOW }, /lesson\/a: stars must be a number from 0 to 3/],
  ['lesson/a', { stars: '3', attempts: 1, at: NOW }, /stars must be a number/],
  ['lesson/a', { stars: 3, attempts: 1 }, /at must be a time/],
  ['place/1', { mastery: 1, at: NOW, free: true }, /"free" is not one of its fields/],
  ['story/a/b', true, /key must end in id/],
  ['story/a\u0000', true, /id must be/],
  [`story/${'a'.repeat(81)}`, true, /id must be/],
  ['card/a', { ...card, ease: 9 }, /ease must be/],
  ['card/a', { ...card, reviewedAt: NOW * 2 }, /reviewedAt is too far in the future/],
  ['day/2099-01-01', ['met'], /date is too far in the future/],
  ['day/2026-02-30', ['met'], /real date/],
  ['day/2026-03-04', ['plan', 'plan'], /different marks/],
  ['day/2026-03-04', ['quest4'], /each mark must be one of/],
  ['earned/2026-03-04/2026-03-02/a', { xp: 1e9 }, /xp must be a number/],
  ['earned/2026-03-04/2026-03-02/a', { xp: 1.5 }, /xp must be a whole number/],
  ['earned/2026-01-04/2026-03-02/a', { xp: 5 }, /week must be the Monday/],
  ['bought/plis', -80, /must be a number from 0/],
  ['choice/goal', { value: 1, at: NOW, device: 'a' }, /value must be one of 10, 20, 30, 50/],
  ['choice/access', { value: 'active', at: NOW, device: 'a' }, /choice must be one of/],
];

test('a malformed record, impossible figure or far-future date is named', () => {
  for (const [key, value, cause] of FAULTS) assert.match(recordFault(key, value, NOW), cause);
});

test('an unknown id and a date from a zone ahead are no fault', () => {
  assert.equal(recordFault('card/from-a-later-pack', card, NOW), null);
  assert.equal(recordFault('day/2026-03-05', ['met'], NOW), null);
});

test('no JSON value makes the check throw', () => {
  const keys = fc.oneof(fc.constantFrom(...FAULTS.map(([key]) => key)), fc.jsonValue());
  const property = fc.property(keys, fc.jsonValue(), (key, value) => {
    const fault = recordFault(key, value, NOW);
    return fault === null || typeof fault === 'string';
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
