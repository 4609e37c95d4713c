import { createSlice } from '@reduxjs/toolkit';
import { ownerChanged } from '../actions';

const initialState = { date: null, basis: null, lessonId: null, placeId: null, review: null };

/** The lesson, talk and review chosen for a date. Their ticks come from the progress. */
export const todaySlice = createSlice({
  name: 'today',
  initialState,
  reducers: {
    planChosen: (plan, { payload }) => payload,
    /** Progress came from elsewhere, so the items still to do are chosen again. */
    planOutdated(plan) {
      plan.basis = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (plan, { payload }) => (payload.carried ? plan : initialState)),
});

export const { planChosen, planOutdated } = todaySlice.actions;
