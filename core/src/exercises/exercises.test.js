import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forEachSeed } from '../../testing/practice.js';
import { locateWords } from '../answers/difference.js';
import { seededRandom } from '../random.js';
import { buildItem, completeItem, listenSentenceItem } from './sentenceItems.js';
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

test('a homonym, a synonym or the same picture is never a distractor', () =>
  forEachSeed((random) => {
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
  forEachSeed((random) => {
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

/** A sentence in which each word is a span, with `spanFields` added to every span. */
const createTaggedSentence = (albanian, english, spanFields) =>
  sentence(albanian, english, {
    spans: locateWords(albanian).map(({ word: text, from, to }) => ({
      from,
      to,
      wordId: text,
      stressed: text,
      meaning: english,
      ...spanFields,
    })),
  });

test('listening distractors are the sentences that share content words', () =>
  forEachSeed((random) => {
    const asked = createTaggedSentence('Jam në stacion.', 'I am at the station.');
    const pool = [
      createTaggedSentence('Fle në dhomë.', 'She sleeps in the room.'),
      createTaggedSentence('Ka stacion këtu.', 'There is a station here.'),
      createTaggedSentence('Kërkoj një stacion.', 'I am looking for a station.'),
    ];
    assert.ok(!listenSentenceItem(asked, pool, random).options.includes(pool[0].english));
  }));

test('a sentence that only adds a word is never a distractor', () => {
  const asked = sentence('Mirë, faleminderit.', 'Fine, thanks.');
  const pool = [sentence('Jam mirë, faleminderit.', "I'm well, thank you.")];
  assert.deepEqual(listenSentenceItem(asked, pool, seededRandom('')).options, [asked.english]);
});

test('a sentence that shares an English clause is never a distractor', () => {
  const asked = sentence('Të lumtë, buka është e mirë!', 'Well done, the bread is good!');
  const pool = [sentence('Bravo, buka qenka e mirë!', 'Bravo, the bread is good!')];
  assert.deepEqual(listenSentenceItem(asked, pool, seededRandom('')).options, [asked.english]);
});

test('a name is never a spare tile', () => {
  const asked = createTaggedSentence('dua çaj', 'I want tea');
  const pool = [
    createTaggedSentence('Kosova', 'Kosovo', { isNoun: true }),
    createTaggedSentence('ujë', 'water', { isNoun: true }),
  ];
  assert.deepEqual(buildItem(asked, pool, seededRandom('')).options.toSorted(), [
    'dua',
    'ujë',
    'çaj',
  ]);
});

test('a word spelt as in English is asked without its spelling', () => {
  const createItem = (asked) => listenWordItem(asked, others, seededRandom(''), { showText: true });
  assert.equal(createItem(word('album', 'album')).showText, false);
  assert.equal(createItem(wine).showText, true);
});
