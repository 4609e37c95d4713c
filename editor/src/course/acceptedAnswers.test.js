import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptedAnswers } from './acceptedAnswers.js';

test('expands optional words and choices after the model answer', () => {
  assert.deepEqual(acceptedAnswers('Dua çaj.', ['(Unë) dua (çaj|një çaj).']), [
    'Dua çaj.',
    'Unë dua çaj.',
    'Unë dua një çaj.',
    'Dua një çaj.',
  ]);
});

test("accepts nuk or s' at each negation independently", () => {
  assert.deepEqual(acceptedAnswers('Nuk ha dhe nuk pi.', []), [
    'Nuk ha dhe nuk pi.',
    "Nuk ha dhe s'pi.",
    "S'ha dhe nuk pi.",
    "S'ha dhe s'pi.",
  ]);
});
