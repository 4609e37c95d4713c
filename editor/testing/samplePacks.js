import { packPaths } from '@fole/core';
import { packFiles } from '../src/build/packCourse.js';

export const PAID_UNIT_PATH = packPaths.unit('bank');

const createUnitOutline = (id) => ({ id, title: id, lessons: [{ id: `${id}1`, title: 'First' }] });

const createFile = (pack, path, json) => ({
  pack,
  path,
  free: pack !== 'b1',
  bytes: Buffer.from(JSON.stringify(json)),
});

/** A packed course with one free and one paid unit. The ids of `words` are w1, w2 and so on. */
export function createSamplePacks({
  freeText = 'Dua çaj.',
  paidText = 'Dua kredi.',
  words = ['çaj', 'kredi'],
} = {}) {
  const catalogue = {
    units: ['cafe', 'bank'].map(createUnitOutline),
    places: [{ id: 1, title: 'Market' }],
  };
  const lexicon = words.map((albanian, index) => ({ id: `w${index + 1}`, albanian }));
  return packFiles([
    createFile('common', packPaths.catalogue, catalogue),
    createFile('common', packPaths.lexicon, lexicon),
    createFile('a1', packPaths.unit('cafe'), freeText),
    createFile('b1', PAID_UNIT_PATH, paidText),
  ]);
}
