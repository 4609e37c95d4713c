import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gradeAnswer } from './grade.js';
import { foldTyped, stressRuns } from './spelling.js';

const known = new Set(
  [
    'jam',
    'kam',
    'jemi',
    'jeni',
    'shtëpinë',
    'shtëpisë',
    'mësoj',
    'mendoj',
    'vendos',
    'mendon',
    'këndon',
  ].map(foldTyped),
);
const grade = (type, answer, given) => gradeAnswer({ type, answer: [answer].flat() }, given, known);
const marked = ({ expected, marks }) => marks.map(({ from, to }) => expected.slice(from, to));
const BREAD = ['Unë ha bukë.', 'Ha bukë.'];

for (const [answer, given, remark, marks = []] of [
  ['Si jeni?', ' si  JENI. ', null],
  ["S'ka problem.", 'S’ka problem', null],
  ["S'ka problem.", "s' ka problem", null],
  ['është', 'është'.normalize('NFD'), null],
  ['Duan njëri-tjetrin.', 'duan njëri tjetrin', null],
  [BREAD, 'Ha bukë', null],
  ['është', 'eshte', 'spelling', ['është']],
  ['Dua çaj.', 'dua caj', 'spelling', ['çaj']],
  ['faleminderit', 'faleminderti', 'slip', ['faleminderit']],
  ['Jo, faleminderit.', 'jo falminderit', 'slip', ['faleminderit']],
]) {
  test(`typing "${given}" is right for "${answer}"`, () => {
    const verdict = grade('type', answer, given);
    assert.deepEqual([verdict.right, verdict.remark, marked(verdict)], [true, remark, marks]);
  });
}

for (const [answer, given, marks = [answer]] of [
  ['jam', 'kam'],
  ['jemi', 'jeni'],
  ['shtëpinë', 'shtëpisë'],
  ['mendon', 'këndon'],
  ['punojmë', 'punojnë'],
  ['qytetin', 'qyteti'],
  ['bukë', 'bkuë'],
  ['faleminderit', 'flaeminderti'],
  [BREAD, 'Ti ha buke', ['Unë']],
  [BREAD, '', ['Unë', 'ha', 'bukë']],
]) {
  test(`typing "${given}" is wrong for "${answer}"`, () => {
    const verdict = grade('type', answer, given);
    assert.deepEqual([verdict.right, marked(verdict)], [false, marks]);
  });
}

test('tiles are judged by their words, with ë and ç kept apart', () => {
  assert.ok(grade('build', 'Dua të mësoj të flas.', 'dua të mësoj të flas').right);
  assert.ok(!grade('build', 'Ne jemi në shtëpi.', 'në jemi ne shtëpi').right);
});

test('a choice must be the answer, and pairs must have no mismatch', () => {
  assert.deepEqual(
    ['është', 'eshte'].map((one) => grade('complete', 'është', one).right),
    [true, false],
  );
  assert.deepEqual(
    [[], ['w1', 'w2']].map((missed) => grade('pairs', ['a', 'b'], missed).right),
    [true, false],
  );
});

test('case, spacing and punctuation never change a verdict', () => {
  const words = fc.array(fc.constantFrom('unë', 'është', 'çaj', "s'ka", 'shtëpinë', 'jam'), {
    minLength: 1,
  });
  const noise = fc.constantFrom('  ', ', ', '… ', '! ', '\u00a0', ' – ');
  fc.assert(
    fc.property(words, words, noise, (answer, given, between) => {
      const isRight = (text) => grade('type', answer.join(' '), text).right;
      assert.ok(isRight(answer.join(between).toUpperCase()));
      assert.equal(isRight(given.join(between).toUpperCase()), isRight(given.join(' ')));
    }),
    { seed: 36 },
  );
});

test('stress marks become runs to underline', () => {
  assert.deepEqual(stressRuns('ë\u0301shtë'), [
    { text: 'ë', marked: true },
    { text: 'shtë', marked: false },
  ]);
});
