import { utcDate } from '@fole/core';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { newId, ownerChanged } from '../store/actions';
import { selectNow } from '../store/slices/runtime';
import { circleAfter } from './friendActions';

/**
 * The last `circle` that the server sent (friends, Bravos, race and quest), and the `queue` of
 * actions that it has yet to hear. An action waits for its owner, across sign-outs.
 */
export const friendsSlice = createSlice({
  name: 'friends',
  initialState: { circle: null, queue: [] },
  reducers: {
    circleReceived(state, { payload: { friends, updatedAt, ...rest } }) {
      const dated = friends.map(({ bravoSentToday, ...friend }) => ({
        ...friend,
        cheeredOn: bravoSentToday ? utcDate(updatedAt) : null,
      }));
      state.circle = { ...rest, friends: dated, updatedAt };
    },
    actionQueued(state, { payload: action }) {
      state.queue.push(action);
    },
    /** `doneAt` is absent when the action was refused. */
    actionSettled(state, { payload: { action, doneAt } }) {
      state.queue = state.queue.filter(({ id }) => id !== action.id);
      if (doneAt) state.circle = circleAfter(state.circle, action, utcDate(doneAt));
    },
    queueDiscarded(state, { payload: ownerId }) {
      state.queue = state.queue.filter((action) => action.ownerId !== ownerId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (state) => {
      state.circle = null;
    }),
});

export const { circleReceived, actionSettled, queueDiscarded } = friendsSlice.actions;

/** Queues one of FRIEND_ACTIONS, such as `{ kind: 'bravo', userId, name }`. */
export const queueFriendAction = (action) => (dispatch, getState) => {
  const ownerId = getState().owner.userId;
  dispatch(friendsSlice.actions.actionQueued({ ...action, id: newId(), ownerId }));
};

export const selectQueue = createSelector(
  [(state) => state.friends.queue, (state) => state.owner.userId],
  (queue, userId) => queue.filter(({ ownerId }) => ownerId === userId),
);

/** The circle, with the waiting actions shown as done. */
export const selectCircle = createSelector(
  [(state) => state.friends.circle, selectQueue, (state) => utcDate(selectNow(state))],
  (circle, queue, today) =>
    queue.reduce((view, action) => circleAfter(view, action, today), circle),
);
