import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE, chosen, progressWith } from '../../testing/learner.js';
import { createSentences, createWord, forEachSeed } from '../../testing/practice.js';
import { EMPTY_PROGRESS } from '../progress/records.js';
import { addCards } from '../study/review.js';
import { buildPracticePool, sampleUnitIds, selectPracticeLessons } from './pool.js';

const createResult = (lessonId, at = 1) => ({
  [`lesson/${lessonId}`]: { stars: 2, attempts: 1, at },
});
const selectLessons = (...records) =>
  selectPracticeLessons(progressWith(...records), CATALOGUE.units);
const mapIsNewById = (entries) =>
  Object.fromEntries(entries.map(({ id, isNew }) => [id, Boolean(isNew)]));

function buildPool(...records) {
  const lessonIds = ['l1-1', 'l1-2', 'l1-3'];
  const lexicon = lessonIds.map((lessonId) => createWord(lessonId, lessonId, { lessonId }));
  const lessons = lessonIds.map((id) => ({ id, sentences: createSentences(id, 1, { id }) }));
  const course = { lexicon, units: [{ lessons }] };
  return buildPracticePool(progressWith(...records), selectLessons(...records), course);
}

test('a new learner practises the first two lessons as new', () => {
  assert.deepEqual(mapIsNewById(selectLessons()), { 'l1-1': true, 'l1-2': true });
});

test('with two lessons finished nothing new is added', () => {
  const lessons = selectLessons(createResult('l1-1'), createResult('l3-2'));
  assert.deepEqual(mapIsNewById(lessons), { 'l1-1': false, 'l3-2': false });
});

test('lessons that the level test skipped count as known', () => {
  const lessons = selectLessons(chosen('placement', 7));
  assert.equal(lessons.filter((lesson) => !lesson.isNew).length, 30);
});

test('sentences always come from the most recently played unit', () => {
  const lessons = selectLessons(
    chosen('placement', 49),
    createResult('l9-1', 5),
    createResult('l50-1'),
  );
  forEachSeed((random) => assert.ok(sampleUnitIds(lessons, random).includes('u9')));
});

test('with no lesson played they come from the unit below the placement', () => {
  const lessons = selectLessons(chosen('placement', 49));
  forEachSeed((random) => assert.ok(sampleUnitIds(lessons, random).includes('u48')));
});

test('the pool holds only the selected lessons and marks the new ones', () => {
  const { words, sentences } = buildPool(createResult('l1-1'));
  const expected = { 'l1-1': false, 'l1-2': true };
  assert.deepEqual([mapIsNewById(words), mapIsNewById(sentences)], [expected, expected]);
});

test('a word with a card is known, whatever its lesson', () => {
  const { words } = buildPool(addCards(EMPTY_PROGRESS, ['l1-3'], 1));
  assert.equal(mapIsNewById(words)['l1-3'], false);
});
