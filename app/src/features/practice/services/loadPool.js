import { canOpen, packPaths } from '@fole/core';
import {
  buildPracticePool,
  sampleUnitIds,
  selectPracticeLessons,
} from '@fole/core/src/practice/pool.js';
import { readCourse } from '../../../shared/course/reader';
import { reconcileCards, selectFullAccess, selectProgress } from '../../../shared/store';

/** Loads the learner's practice pool. Its `sentences` are empty unless `includeSentences` is set. */
export const loadPool =
  ({ includeSentences = false } = {}) =>
  async (dispatch, getState) => {
    const paths = [packPaths.catalogue, packPaths.lexicon];
    const [catalogue, lexicon] = await Promise.all(paths.map(readCourse));
    dispatch(reconcileCards(lexicon));

    const progress = selectProgress(getState());
    const fullAccess = selectFullAccess(getState());
    const accessibleUnits = catalogue.units.filter((unit) => canOpen(unit, fullAccess));
    const lessons = selectPracticeLessons(progress, accessibleUnits);
    const unitIds = includeSentences ? sampleUnitIds(lessons, Math.random) : [];
    const units = await Promise.all(unitIds.map((id) => readCourse(packPaths.unit(id))));

    return {
      ...buildPracticePool(progress, lessons, { lexicon, units }),
      accessibleUnitIds: accessibleUnits.map((unit) => unit.id),
    };
  };

/** Loads a practice pool that is limited to `unit`. */
export const loadUnitPool = (unit) => async (_dispatch, getState) => {
  const lexicon = (await readCourse(packPaths.lexicon)).filter((word) => word.unitId === unit.id);
  const progress = selectProgress(getState());
  const lessons = selectPracticeLessons(progress, [unit]);
  return buildPracticePool(progress, lessons, { lexicon, units: [unit] });
};
