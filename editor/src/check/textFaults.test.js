import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { loadCourse } from '../course/loadCourse.js';
import { stampIds } from '../course/stampIds.js';
import { textFaults } from './textFaults.js';

const UNIT = `id: cafe
title: At the café
titleSq: Në kafene
pic: hot-beverage
lessons:
  - id: wine
    title: Wine
    words:
      - { id: w1, sq: dúa, en: I want, pos: verb }
      - { id: w2, sq: vérë, sense: wine, en: wine, pos: noun, gender: f, def: véra }
      - { id: w3, sq: i mírë, en: good, pos: adjective }
      - { id: w4, sq: nuk, en: not, pos: adverb }
    sentences:
      - id: s1
        sq: Ema nuk do verë{wine} të mirë.
        en: Ema doesn't want good wine.
        also:
          - Verë të mirë nuk do (Ema|ajo).
        gap: do / dua / duan
glosses:
  - { id: w5, sq: vérë, sense: summer, en: summer, pos: noun }
forms:
  dua: { do: he/she wants }
names: [Éma]
`;

function load(unit, guidebook = '', otherFiles = {}) {
  const files = { 'units/01.yaml': unit, 'units/01.md': guidebook, ...otherFiles };
  return loadCourse(createTempDirectory(files));
}

const sentenceOf = (unit) => load(unit).units[0].lessons[0].sentences[0];
const rows = (course) =>
  textFaults(course).map(({ file, line, cause }) => `${file}:${line}: ${cause}`);
// The sample is far smaller than a real course, which is all that is wrong with it.
const tooSmall = rows(load(UNIT));

test('each running word resolves to its sense, its meaning there and its stress', () => {
  const { albanian, speech, spans } = sentenceOf(UNIT);
  assert.equal(albanian, 'Ema nuk do verë të mirë.');
  assert.equal(speech, 'Éma nuk do vérë të mírë.');
  assert.deepEqual(
    spans.map(({ from, to, word, meaning }) => [albanian.slice(from, to), word.id, meaning].join()),
    ['nuk,w4,not', 'do,w1,he/she wants', 'verë,w2,wine', 'të mirë,w3,good'],
  );
  assert.deepEqual(
    tooSmall.filter((row) => !/needs .*but has|file is missing/.test(row)),
    [],
  );
});

test('accepted answers hold every choice, with either negation', () => {
  assert.deepEqual(sentenceOf(UNIT).answers.slice(1), [
    "Ema s'do verë të mirë.",
    'Verë të mirë nuk do Ema.',
    "Verë të mirë s'do Ema.",
    'Verë të mirë nuk do ajo.',
    "Verë të mirë s'do ajo.",
  ]);
});

test('a file saved on Windows, or with combining accents, reads the same', () => {
  const saved = `\ufeff${UNIT.replace('dúa', 'du´a').normalize('NFD').replaceAll('\n', '\r\n')}`;
  assert.deepEqual(rows(load(saved)), tooSmall);
  assert.equal(sentenceOf(saved).speech, sentenceOf(UNIT).speech);
});

test('a file that is not UTF-8 is reported at its first invalid line', () => {
  assert.match(rows(load(Buffer.from(UNIT, 'latin1')))[0], /^units\/01.yaml:2: .*as UTF-8/);
});

for (const [written, changed, expected] of [
  ['nuk do verë', 'nuk pi verë', '15: "pi" has no meaning or stress'],
  ['sq: dúa', 'sq: dua', '9: "dua" has no stress'],
  ['do: he/she wants', 'do: wants, duá: I want', '23: "duá" is stressed "dúa" at units/01.yaml:9'],
  ['verë{wine}', 'verë', '15: "verë" needs a label: {wine} or {summer}'],
  ['verë{wine}', 'verë{beer}', '15: "verë" has no sense "beer"'],
  ['id: w4', 'id: w1', '12: the id "w1" is already used at units/01.yaml:9'],
  ['sense: summer', 'sense: wine', '21: "verë/wine" is already taught'],
  [
    'Verë të mirë nuk do (Ema|ajo)',
    'Ema nuk duan verë të mirë',
    '15: the distractor "duan" is also right',
  ],
  ['gap: do', 'gap: doni', '19: the gap\'s first option "doni" is not in the sentence'],
  ['verë{wine}', 'verë{summer}', '6: too many untaught words (1 of 5): verë'],
  [' të mirë.\n        en', '.\n        en', '11: "i mírë" is in no sentence of its lesson'],
  ['en: good', 'en: good, fine', '11: unknown field "fine"'],
  ['title: Wine', 'title: Wine: red', '7: Nested mappings'],
  ['title: Wine', 'title: *Wine*', '7: a value that starts with * needs quotes'],
  ['[Éma]', '[&first Éma, *first]', '24: a value that starts with * needs quotes'],
  ['hot-beverage', 'espresso', '1: there is no picture named "espresso"'],
]) {
  test(`check reports line ${expected}`, () => {
    const found = rows(load(UNIT.replace(written, changed)));
    assert.ok(
      found.some((row) => row.startsWith(`units/01.yaml:${expected}`)),
      found.join('\n'),
    );
  });
}

test("a guidebook's Albanian is resolved, and its endings and mistakes are left alone", () => {
  const course = load(
    UNIT,
    '**Say** *nuk dua*, not ~~jo dua~~ or `-oj`.\n> Dua verë{wine}. = I want wine.\n*pi*',
  );
  const { markdown, examples } = course.units[0].guidebook;
  assert.match(markdown, /^\*\*Say\*\* \[nuk dua\]\(#0\), not ~~jo dua~~ or `-oj`.\n```1\n/);
  assert.deepEqual(
    examples.map((example) => example.speech),
    ['dúa vérë.'],
  );
  assert.ok(rows(course).some((row) => row.startsWith('units/01.md:3: "pi" has no meaning')));
});

test("a unit's own wording of a form holds in its guidebook", () => {
  const { units } = load(UNIT, '*do*', {
    'units/02.yaml': '{ title: You, titleSq: Ti, pic: house, forms: { dua: { do: you want } } }',
    'units/02.md': '*do*',
  });
  const meanings = units.map((unit) => unit.guidebook.phrases[0].spans[0].meaning);
  assert.deepEqual(meanings, ['he/she wants', 'you want']);
});

test('stamping adds only the missing ids', () => {
  const { stamped, count } = stampIds(UNIT.replace(/id: (cafe|s1|w3)[,\s]+/g, ''));
  const withoutIds = (text) => text.replace(/id: \w+/g, 'id');
  assert.equal(count, 3);
  assert.equal(withoutIds(stamped), withoutIds(UNIT));
  assert.equal(stampIds(stamped).stamped, stamped);
});
