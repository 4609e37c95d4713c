import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE, chosen, progressWith } from '../../testing/learner.js';
import { isPlacementLocked, isSkipped, nextLesson, nextPlace } from './path.js';

const starred = (id, stars = 3) => ({ [`lesson/${id}`]: { stars, attempts: 1, at: 1 } });
const talked = (id, mastery, at) => ({ [`place/${id}`]: { mastery, at } });
const lessonIds = (from, to) =>
  CATALOGUE.units.slice(from - 1, to).flatMap((unit) => unit.lessons.map(({ id }) => id));
const nextId = (progress, fullAccess) => nextLesson(progress, CATALOGUE, fullAccess).lesson.id;

test('the path starts at the placement, and earlier units are skipped until they are played', () => {
  const progress = progressWith(chosen('placement', 7), starred('l7-1'), starred('l2-1'));
  assert.equal(nextId(progress, false), 'l7-2');
  const skipped = CATALOGUE.units.filter((unit) => isSkipped(progress, unit));
  assert.deepEqual(
    skipped.map((unit) => unit.index),
    [1, 3, 4, 5, 6],
  );
});

test('a guest placed in B1 keeps the placement, and studies late A1 until it opens', () => {
  const progress = progressWith(chosen('placement', 49));
  assert.deepEqual(
    [isPlacementLocked(progress, CATALOGUE, false), nextId(progress, false)],
    [true, 'l7-1'],
  );
  assert.deepEqual(
    [isPlacementLocked(progress, CATALOGUE, true), nextId(progress, true)],
    [false, 'l49-1'],
  );
});

test('after the last open lesson come the nearest skipped unit, then the weakest lesson', () => {
  const played = (ids) => ids.map((id) => starred(id, id === 'l9-2' ? 1 : 3));
  assert.equal(
    nextId(progressWith(chosen('placement', 7), ...played(lessonIds(7, 24))), false),
    'l6-1',
  );
  assert.equal(nextId(progressWith(...played(lessonIds(1, 24))), false), 'l9-2');
});

test('the reason orders the talks within the learner’s level', () => {
  const family = chosen('reason', 'family');
  const placeFor = (progress, level) => nextPlace(progress, CATALOGUE, true, level).id;
  assert.equal(placeFor(progressWith(family), 'A1'), 2);
  assert.equal(placeFor(progressWith(family), 'B1'), 16);
  assert.equal(
    placeFor(progressWith(family, ...[2, 4, 6, 8].map((id) => talked(id, 100, 1))), 'A1'),
    1,
  );
});

test('the talk is the next unmastered open place, else the least recent', () => {
  const placeFor = (...records) => nextPlace(progressWith(...records), CATALOGUE, false, 'A1').id;
  assert.equal(placeFor(talked(1, 80, 9), talked(2, 100, 5)), 1);
  assert.equal(placeFor(talked(1, 100, 9), talked(2, 100, 5)), 2);
});
