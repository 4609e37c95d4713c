import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CATALOGUE,
  chosen,
  datesFrom,
  noon,
  PERFECT_LESSON,
  progressWith,
  range,
  study,
} from '../../testing/learner.js';
import * as core from '../index.js';

const DATE = '2026-03-04';

const plan = (saved, progress, { date = DATE, fullAccess = false, catalogue = CATALOGUE } = {}) =>
  core.planToday(saved, progress, { catalogue, fullAccess, date, now: noon(date).now });

test('the review is the first phrases with no cards, and the weakest words with none due', () => {
  const answer = { wordId: 'w', correct: true };
  const progress = progressWith(core.gradeFlashcard(core.EMPTY_PROGRESS, answer, noon(DATE).now));
  assert.deepEqual(plan({}, core.EMPTY_PROGRESS).review, { kind: 'phrases', wordIds: [] });
  assert.deepEqual(plan({}, progress).review, { kind: 'weakest', wordIds: ['w'] });
  assert.deepEqual(plan({}, progress, { date: '2026-03-05' }).review, {
    kind: 'due',
    wordIds: ['w'],
  });
});

test('the plan is fixed for its date and turns over with it', () => {
  const first = plan({}, core.EMPTY_PROGRESS);
  const progress = study(core.EMPTY_PROGRESS, [{ ...PERFECT_LESSON, wordIds: ['w'] }], noon(DATE));
  assert.equal(plan(first, progress), first);
  const { lesson, talk, done } = core.describePlan(first, progress, CATALOGUE);
  assert.deepEqual([lesson.done, talk.done, done], [true, false, false]);
  assert.equal(plan(first, progress, { date: '2026-03-05' }).lessonId, 'l1-2');
});

test('a change of access replaces what is still to do, and keeps what is done', () => {
  const placed = progressWith(chosen('placement', 25));
  const [locked, open] = [false, true].map((fullAccess) => plan({}, placed, { fullAccess }));
  assert.equal(plan(locked, placed, { fullAccess: true }).lessonId, 'l25-1');
  assert.equal(plan(open, placed).lessonId, 'l7-1');
  const studied = study(placed, [{ ...PERFECT_LESSON, lessonId: 'l7-1' }], noon(DATE));
  assert.equal(plan(locked, studied, { fullAccess: true }).lessonId, 'l7-1');
});

test('a lesson that a new pack has dropped is replaced', () => {
  const catalogue = { ...CATALOGUE, units: CATALOGUE.units.slice(1) };
  assert.equal(
    plan(plan({}, core.EMPTY_PROGRESS), core.EMPTY_PROGRESS, { catalogue }).lessonId,
    'l2-1',
  );
});

const YEARS = {
  'a free beginner': { placement: 1, hasAccess: () => false },
  'a B1 subscriber who lapses': { placement: 49, hasAccess: (day) => day < 250 },
};

for (const [who, { placement, hasAccess }] of Object.entries(YEARS)) {
  test(`a year with a 60-day break always gives ${who} a Today that can be done`, () => {
    const random = core.seededRandom(who);
    const dates = datesFrom('2026-01-01', 365);
    let progress = progressWith(chosen('placement', placement));
    let saved = {};
    for (const [day, date] of dates.entries()) {
      if (day >= 100 && day < 160) continue;
      const [fullAccess, moment] = [hasAccess(day), noon(date)];
      saved = plan(saved, progress, { date, fullAccess });
      const { lesson, talk, review } = core.describePlan(saved, progress, CATALOGUE);
      assert.ok(core.canOpen(lesson.unit, fullAccess) && core.canOpen(talk.place, fullAccess));
      assert.ok(review.wordIds.length <= 20 && (review.wordIds.length > 0 || day === 0));

      for (const wordId of review.wordIds) {
        const answer = { wordId, correct: random() < 0.85 };
        progress = core.withRecords(progress, core.gradeFlashcard(progress, answer, moment.now));
      }
      const wordIds = range(6).map((word) => `${saved.lessonId}-${word}`);
      const activities = [
        { kind: 'review' },
        { kind: 'lesson', lessonId: saved.lessonId, mistakes: Math.floor(random() * 4), wordIds },
        { kind: 'talk', placeId: saved.placeId, masteryPct: random() < 0.5 ? 80 : 100 },
      ];
      progress = study(progress, activities, moment);
      assert.ok(['met', 'plan'].every((mark) => core.marksOn(progress, date).includes(mark)));
    }
    assert.equal(core.learnerStreak(progress, dates[364]).current, 205);
  });
}
