import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countDistinct,
  createSentences,
  createWords,
  forEachSeed,
} from '../../testing/practice.js';
import { seededRandom } from '../random.js';
import * as rounds from './rounds.js';

const ROUND_FACTORIES = {
  listening: rounds.createListeningRound,
  'first words': rounds.createFirstWordsRound,
  build: rounds.createBuildRound,
  completion: rounds.createCompletionRound,
  unit: rounds.createUnitRound,
};

const createPool = ({ knownCount, newCount }) => ({
  words: [...createWords('new', newCount, { isNew: true }), ...createWords('known', knownCount)],
  sentences: [
    ...createSentences('new', newCount, { isNew: true }),
    ...createSentences('known', knownCount),
  ],
});
const listTexts = (items) => items.map((item) => item.phrase.albanian);

function assertNewTextIsIntroduced(items) {
  const introduced = new Set();
  for (const { phrase, introducesPhrases = [] } of items) {
    for (const { albanian } of introducesPhrases) introduced.add(albanian);
    assert.ok(phrase.albanian.includes('known') || introduced.has(phrase.albanian));
  }
}

for (const [name, createRound] of Object.entries(ROUND_FACTORIES)) {
  const largePool = createPool({ knownCount: 12, newCount: 6 });

  test(`a ${name} round asks at least eight items, each on different text`, () => {
    forEachSeed((random) => {
      const texts = listTexts(createRound(createPool({ knownCount: 0, newCount: 12 }), random));
      assert.ok(texts.length >= 8);
      assert.equal(countDistinct(texts), texts.length);
    });
  });

  test(`a ${name} round uses no new text while there is enough known text`, () => {
    forEachSeed((random) => {
      assert.ok(listTexts(createRound(largePool, random)).every((text) => text.includes('known')));
    });
  });

  test(`a ${name} round introduces new text before asking it`, () => {
    const pool = createPool({ knownCount: 2, newCount: 10 });
    forEachSeed((random) => assertNewTextIsIntroduced(createRound(pool, random)));
  });

  test(`consecutive ${name} rounds differ`, () => {
    const random = seededRandom(name);
    assert.notDeepEqual(
      listTexts(createRound(largePool, random)),
      listTexts(createRound(largePool, random)),
    );
  });
}

test('new text is never typed', () => {
  forEachSeed((random) => {
    const items = rounds.createUnitRound(createPool({ knownCount: 0, newCount: 12 }), random);
    assert.ok(items.every((item) => item.type !== 'type'));
  });
});

test('a words round asks each word once', () => {
  const words = createWords('known', 15);
  const items = rounds.createWordsRound(words, words, seededRandom(''));
  assert.deepEqual(
    items.flatMap((item) => item.wordIds),
    words.map((word) => word.id),
  );
});

test('a words round never asks to type a function word', () => {
  const words = createWords('known', 15, { partOfSpeech: 'particle' });
  const items = rounds.createWordsRound(words, words, seededRandom(''));
  assert.ok(items.every((item) => item.type !== 'type'));
});

test('first phrases are introduced before they are asked', () => {
  const phrases = createSentences('new', 12);
  forEachSeed((random) =>
    assertNewTextIsIntroduced(rounds.createFirstPhrasesRound(phrases, random)),
  );
});
