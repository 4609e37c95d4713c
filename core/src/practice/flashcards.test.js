import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWords, forEachSeed } from '../../testing/practice.js';
import { seededRandom } from '../random.js';
import { createFlashcardRound } from './flashcards.js';

const example = { albanian: 'Dua çaj.', english: 'I want tea.', audioFile: 'u30#tea' };
const WORDS = createWords('word', 20, { unitId: 'u30', example });

const getFirstExample = (accessibleUnitIds) =>
  createFlashcardRound(WORDS, accessibleUnitIds, seededRandom(''))[0].example;

test('half of the cards have English on the front', () => {
  forEachSeed((random) => {
    const cards = createFlashcardRound(WORDS, [], random);
    assert.equal(cards.filter((card) => card.front === 'english').length, 10);
  });
});

test('an example from an accessible unit has audio', () => {
  assert.equal(getFirstExample(['u30']).audioFile, 'u30#tea');
});

test('an example from a locked unit is text only', () => {
  assert.deepEqual(getFirstExample([]), { ...example, audioFile: null, spans: [] });
});
