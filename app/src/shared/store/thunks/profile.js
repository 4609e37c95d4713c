import { choose, reminderTimes, unitIndexForScore } from '@fole/core';
import { settleToday, timed } from './clock';

export const setReason = timed((reason, { progress, moment, change }) =>
  change(choose(progress, 'reason', reason, moment)),
);

/** Ends onboarding or a retaken level test, and returns the index of the unit to start in. */
export const finishPlacement = timed(
  ({ reason, score }, { dispatch, progress, moment, change }) => {
    const unitIndex = unitIndexForScore(score);
    if (reason) dispatch(setReason(reason));
    change(choose(progress, 'placement', unitIndex, moment));
    return unitIndex;
  },
);

/** A lower goal may be met at once. A higher one never undoes a met date. */
export const setDailyGoal = timed((xp, { dispatch, progress, moment, change }) => {
  change(choose(progress, 'goal', xp, moment));
  dispatch(settleToday());
});

/** The times at which to remind from now on. */
export const upcomingReminders = timed((input, { getState, progress, moment }) => {
  const { reminderOn, reminderTime } = getState().settings;
  return reminderOn ? reminderTimes(progress, reminderTime, moment) : [];
});
