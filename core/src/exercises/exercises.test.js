import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../random.js';
import { completeItem, listenSentenceItem } from './sentenceItems.js';
import { listenWordItem, pairsItem, pictureItem } from './wordItems.js';

const word = (albanian, english, imageFile) => ({
  id: english,
  albanian,
  english,
  imageFile,
  spellings: [albanian],
});
const sentence = (albanian, english, more) => ({
  albanian,
  english,
  answers: [albanian],
  spans: [],
  ...more,
});
const wine = word('verë', 'wine', 'glass');
const lookalikes = [
  word('verë', 'summer', 'sun'),
  word('venë', 'the wine (Kosovo)', 'jug'),
  word('gotë', 'glass', 'glass'),
];
const others = [
  word('bukë', 'bread', 'loaf'),
  word('ujë', 'water', 'drop'),
  word('çaj', 'tea', 'cup'),
];
const forAnySeed = (check) =>
  fc.assert(
    fc.property(fc.string(), (seed) => check(seededRandom(seed))),
    { seed: 36 },
  );

test('a homonym, a synonym or the same picture is never a distractor', () =>
  forAnySeed((random) => {
    const pool = [wine, ...lookalikes, ...others];
    const meanings = [
      pictureItem(wine, pool, random).options,
      listenWordItem(wine, pool, random).options,
      pairsItem(pool, random).answer,
    ];
    for (const offered of meanings)
      assert.deepEqual(offered.toSorted(), ['bread', 'tea', 'water', 'wine']);
  }));

test('a picture card needs four pictures', () => {
  assert.equal(pictureItem(wine, others.slice(1), seededRandom('')), null);
});

test('a sentence that means the same is never a distractor', () =>
  forAnySeed((random) => {
    const asked = sentence('Si je?', 'How are you? (informal)');
    const pool = [
      sentence('Si jeni?', 'How are you? (polite)'),
      sentence("Ç'kemi?", "How's it going?", { answers: ["Ç'kemi?", 'Si je?'] }),
      sentence('Ku je?', 'Where are you?'),
    ];
    assert.deepEqual(listenSentenceItem(asked, pool, random).options.toSorted(), [
      asked.english,
      'Where are you?',
    ]);
  }));

test('a capital does not give a gap away', () => {
  const asked = sentence('Dua çaj.', 'I want tea.', {
    gap: { from: 0, to: 3, wrong: ['do', 'duan'] },
  });
  assert.deepEqual(completeItem(asked, seededRandom('')).options.toSorted(), ['Do', 'Dua', 'Duan']);
});
