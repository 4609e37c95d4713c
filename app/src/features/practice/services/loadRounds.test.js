import { canOpen, cardCount, packPaths, REVIEW_SIZE, seededRandom } from '@fole/core';
import { readCourse } from '../../../shared/course/reader';
import * as app from '../../../shared/store';
import * as loaders from './loadRounds';

// The real course, read from the built packs.
jest.mock('../../../shared/course/packFiles', () => ({
  openPackFile: async (path) => ({
    text: () =>
      require('node:fs/promises').readFile(`${__dirname}/../../../../packs/${path}`, 'utf8'),
  }),
}));

const BREAK_DAYS = { first: 100, last: 159 };

let catalogue;
let store;

const selectFromStore = (selector, ...args) => selector(store.getState(), ...args);
const listWordIds = ({ items }) => items.flatMap((item) => item.wordIds);

function setDay(dayIndex) {
  jest.setSystemTime(new Date(2027, 0, 1 + dayIndex, 12));
  store.dispatch(app.tick());
}

function setFullAccess(fullAccess) {
  const status = fullAccess ? 'active' : 'expired';
  store.dispatch(app.entitlementReceived({ status, expiresAt: null, source: 'store' }));
}

async function finishPlan({ lesson, talk }, reviewItems) {
  for (const wordId of reviewItems.flatMap((item) => item.wordIds)) {
    store.dispatch(app.answerFlashcard({ wordId, correct: Math.random() < 0.85 }));
  }
  const lessonId = lesson.lesson.id;
  const lexicon = await readCourse(packPaths.lexicon);
  const wordIds = lexicon.filter((word) => word.lessonId === lessonId).map((word) => word.id);
  store.dispatch(app.finishReview());
  store.dispatch(app.finishLesson({ lessonId, mistakes: Math.floor(Math.random() * 4), wordIds }));
  store.dispatch(
    app.finishTalk({ placeId: talk.place.id, masteryPct: Math.random() < 0.5 ? 80 : 100 }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  Math.random = seededRandom('practice');
  catalogue = await readCourse(packPaths.catalogue);
  store = app.createStore();
  setDay(0);
});

describe('a year of daily study with a 60-day break always has a playable Today', () => {
  test.each([
    { learner: 'a free beginner', testScore: 0, subscribedDayCount: 0 },
    { learner: 'a B1 learner whose subscription ends', testScore: 12, subscribedDayCount: 250 },
  ])('for $learner', async ({ testScore, subscribedDayCount }) => {
    store.dispatch(app.finishPlacement({ reason: 'travel', score: testScore }));
    for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
      if (dayIndex >= BREAK_DAYS.first && dayIndex <= BREAK_DAYS.last) continue;
      const fullAccess = dayIndex < subscribedDayCount;
      setDay(dayIndex);
      setFullAccess(fullAccess);

      const plan = selectFromStore(app.selectTodayPlan, catalogue);
      const { items } = await store.dispatch(loaders.loadTodayReviewRound());
      expect(canOpen(plan.lesson.unit, fullAccess)).toBe(true);
      expect(canOpen(plan.talk.place, fullAccess)).toBe(true);
      expect(items.length).toBeGreaterThan(0);
      expect(items.length).toBeLessThanOrEqual(REVIEW_SIZE);
      await finishPlan(plan, items);
    }
  });
});

test('every unit has at least eight practice items before its first lesson', async () => {
  for (const { id } of catalogue.units) {
    const unit = await readCourse(packPaths.unit(id));
    const { items } = await store.dispatch(loaders.loadUnitRound(unit));
    expect(items.length).toBeGreaterThanOrEqual(8);
  }
});

test('a card from a locked unit can still be reviewed', async () => {
  const { id } = (await readCourse(packPaths.lexicon)).find((word) => word.unitId && !word.free);
  store.dispatch(app.addToReview(id));
  expect(listWordIds(await store.dispatch(loaders.loadFlashcardRound()))).toEqual([id]);
});

test('a single weak word is padded to a round of nine different words', async () => {
  const [{ id }] = await readCourse(packPaths.lexicon);
  store.dispatch(app.addToReview(id));
  const wordIds = listWordIds(await store.dispatch(loaders.loadWeakestRound()));
  expect(wordIds).toContain(id);
  expect(new Set(wordIds).size).toBe(9);
});

describe('a card whose word is missing from the lexicon', () => {
  let round;

  beforeEach(async () => {
    store.dispatch(app.addToReview('removed'));
    round = await store.dispatch(loaders.loadTodayReviewRound());
  });

  test("does not leave Today's review empty", () => {
    expect(round.items.length).toBeGreaterThan(0);
  });

  test('is not counted as due', () => {
    expect(selectFromStore(app.selectDueCount)).toBe(0);
  });

  test('is kept', () => {
    expect(cardCount(selectFromStore(app.selectProgress))).toBe(1);
  });
});
