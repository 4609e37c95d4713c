import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toMnemonics } from './mnemonics.js';

const CONVERSIONS = {
  'a stop and a fricative do not merge into an affricate': ['tʃˈa', "[[t|S|'a]]"],
  'a final unstressed ë is light': ['ˈəʃtə', "[['V|S|t|@/]]"],
  'a clitic keeps its full ë': ['tə dˈy', "[[t|@ d|'y]]"],
  'a final l stays clear': ['mˈal', "[[m|'a|l/4]]"],
  'r is a flap before a vowel and a released tap elsewhere': ['ɾˈaɾ', "[[**|'a|*]]"],
  'rr is lengthened after a vowel': ['rˈar', "[[R2|'a|R|R2]]"],
  'q glides into a stressed back vowel': ['cˈaj', "[[c|;|'a|j]]"],
  'a nasal before a stop is syllabic only after a pause': ['mbi mbˈi', "[[m-|b|i m|b|'i]]"],
  'n is velar before k': ['bˈanka', "[[b|'a|N|k|a]]"],
};
for (const [description, [phrase, expected]] of Object.entries(CONVERSIONS)) {
  test(description, () => assert.equal(toMnemonics(phrase), expected));
}

test('rejects a symbol that is not an Albanian phoneme', () => {
  assert.throws(() => toMnemonics('wˈifi'), /"w" is not an Albanian phoneme/);
});
