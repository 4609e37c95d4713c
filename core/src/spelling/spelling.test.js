import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { spellTime, timeParts } from './clock.js';
import { LARGEST_NUMBER, numberParts, priceParts, spellNumber } from './numbers.js';
import { SPOKEN_PARTS } from './pieces.js';

test('numbers are spelt by rule', () => {
  const expected = {
    0: 'zero',
    9: 'nëntë',
    13: 'trembëdhjetë',
    20: 'njëzet',
    33: 'tridhjetë e tre',
    40: 'dyzet',
    99: 'nëntëdhjetë e nëntë',
    300: 'treqind',
    1000: 'një mijë',
    1999: 'një mijë e nëntëqind e nëntëdhjetë e nëntë',
    21_005: 'njëzet e një mijë e pesë',
    150_000: 'njëqind e pesëdhjetë mijë',
    1_000_001: 'një milion e një',
    3_200_000: 'tre milionë e dyqind mijë',
  };
  for (const [number, words] of Object.entries(expected)) {
    assert.equal(spellNumber(Number(number)), words);
  }
});

test('one lek is singular', () => {
  assert.deepEqual(priceParts(1), ['një', 'lek']);
  assert.deepEqual(priceParts(225), ['dyqind', 'e', 'njëzet e pesë', 'lekë']);
});

test('times count up to half past, then down to the next hour', () => {
  assert.equal(spellTime(0, 0), 'dymbëdhjetë');
  assert.equal(spellTime(1, 15), 'një e një çerek');
  assert.equal(spellTime(14, 30), 'dy e gjysmë');
  assert.equal(spellTime(12, 35), 'një pa njëzet e pesë');
  assert.equal(spellTime(23, 58), 'dymbëdhjetë pa dy');
  assert.deepEqual(timeParts(3, 45), ['ora është', 'katër', 'pa një çerek']);
});

test('what cannot be spelt is refused', () => {
  for (const number of [-1, 1.5, NaN, '3', LARGEST_NUMBER + 1]) {
    assert.throws(() => numberParts(number), RangeError);
  }
  assert.throws(() => spellTime(25, 0), RangeError);
  assert.throws(() => spellTime(1, 60), RangeError);
});

test('every price and time is made of pieces that have a clip', () => {
  fc.assert(
    fc.property(fc.nat(LARGEST_NUMBER), fc.nat(23), fc.nat(59), (amount, hour, minute) =>
      [...priceParts(amount), ...timeParts(hour, minute)].every((part) => part in SPOKEN_PARTS),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a word has one stress mark exactly when it has several vowels', () => {
  assert.equal(SPOKEN_PARTS['njëzet e pesë'], 'njëzét e pésë');
  for (const word of Object.values(SPOKEN_PARTS).join(' ').normalize('NFD').split(' ')) {
    const marks = word.split('\u0301').length - 1;
    assert.equal(marks, word.match(/[aeiouy]/g).length > 1 ? 1 : 0, word);
  }
});
