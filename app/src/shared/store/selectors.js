import * as core from '@fole/core';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectEntitlement } from './slices/account';
import { selectDate, selectNow } from './slices/runtime';
import { selectUnknownWordIds } from './slices/unknownCards';

// Keeps one result, and keeps its identity while it is equal, so that the clock renders nothing.
const derive = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** All of the progress, for core's readers. It changes with every answer. */
export const selectProgress = (state) => state.progress.records;

/** A view of the progress that changes only when one of these shelves does. */
const shelves = (...names) =>
  derive([selectProgress], (progress) =>
    Object.fromEntries(names.map((name) => [name, progress[name]])),
  );

export const selectCourseProgress = shelves('course', 'profile');
export const selectCardProgress = shelves('cards');
export const selectDayProgress = shelves('days', 'profile');
const selectProfile = shelves('profile');

const read = (reader) => (state, id) => reader(selectProgress(state), id);

export const selectIsOnboarded = read(core.isOnboarded);
export const selectReason = read(core.reasonOf);
export const selectStartUnitIndex = read(core.startUnitIndex);
export const selectLessonStars = read(core.lessonStars);
export const selectMastery = read(core.placeMastery);
export const selectStoryRead = read(core.isStoryRead);
export const selectMatchingBest = read(core.matchingBest);
export const selectCard = read(core.cardOf);

export const selectTotalStars = derive([selectCourseProgress], core.totalStars);
export const selectCardCount = derive([selectCardProgress], core.cardCount);

/** The progress without the cards whose words are missing from the installed lexicon. */
export const selectReviewableProgress = derive(
  [selectProgress, selectUnknownWordIds],
  core.omitCards,
);
export const selectDueCount = derive([selectReviewableProgress, selectNow], core.dueCount);
export const selectNextDueAt = derive([selectReviewableProgress], core.getNextDueAt);

export const selectTotalXp = derive([selectDayProgress], core.totalXp);
export const selectBalance = derive([selectDayProgress], core.lekeBalance);
export const selectGoal = derive([selectDayProgress, selectDate], core.goalOn);
export const selectStreak = derive([selectDayProgress, selectDate], core.learnerStreak);
export const selectQuests = derive([selectDayProgress, selectDate], core.questsOn);
export const selectWeekXp = derive([selectDayProgress, selectDate], core.weekRecords);

export const selectOwnedItemIds = derive([selectProfile], core.ownedItemIds);
export const selectOutfit = derive([selectProfile], core.outfitOf);
export const selectWornItemIds = derive([selectOutfit], (outfit) =>
  Object.values(outfit).filter(Boolean),
);

export const selectFullAccess = derive([selectEntitlement, selectNow], core.hasFullAccess);

/** `hidden` in relaxed mode, and `empty` when a lesson cannot go on. */
export const selectHearts = derive(
  [(state) => state.hearts, (state) => state.settings.relaxedMode, selectFullAccess, selectNow],
  (hearts, hidden, fullAccess, now) => {
    const left = core.heartsLeft(hearts, fullAccess, { now, zone: core.deviceZone });
    return { ...left, hidden, empty: !hidden && left.count === 0 };
  },
);

const givenCatalogue = (state, catalogue) => catalogue;
const pathInputs = [selectCourseProgress, givenCatalogue, selectFullAccess];

export const selectNextLesson = derive(pathInputs, core.nextLesson);
export const selectPlacementLocked = derive(pathInputs, core.isPlacementLocked);

/** The saved plan while it holds, else the one to save in its place. */
export const selectPlan = derive(
  [
    (state) => state.today,
    selectReviewableProgress,
    givenCatalogue,
    selectFullAccess,
    selectNow,
    selectDate,
  ],
  (saved, progress, catalogue, fullAccess, now, date) =>
    catalogue ? core.planToday(saved, progress, { catalogue, fullAccess, now, date }) : null,
);

export const selectTodayPlan = derive(
  [selectPlan, selectDayProgress, givenCatalogue],
  (plan, progress, catalogue) => plan && core.describePlan(plan, progress, catalogue),
);

const hasEntries = core.remembered((bucket) => Object.keys(bucket).length > 0);

export const selectHasUnsynced = derive([(state) => state.progress.unsynced], (unsynced) =>
  Object.values(unsynced).some((shelf) => Object.values(shelf).some(hasEntries)),
);

/** Changes whenever the reminders must be laid again. */
export function selectReminderKey(state) {
  const { reminderOn, reminderTime } = state.settings;
  const { date, offset } = state.runtime;
  return reminderOn ? [reminderTime, date, offset, selectGoal(state).met].join(' ') : 'off';
}
