import { createSlice } from '@reduxjs/toolkit';
import { ownerChanged } from '../actions';

const MOST_KEPT = 3;

/** The lessons last left unfinished, by id. A session is any JSON that the lesson screen needs. */
export const pausedLessonsSlice = createSlice({
  name: 'pausedLessons',
  initialState: {},
  reducers: {
    pauseLesson: {
      prepare: (pause) => ({ payload: { ...pause, at: Date.now() } }),
      reducer(paused, { payload: { lessonId, session, at } }) {
        const others = Object.keys(paused).filter((id) => id !== lessonId);
        others.sort((a, b) => paused[b].at - paused[a].at);
        for (const id of others.slice(MOST_KEPT - 1)) delete paused[id];
        paused[lessonId] = { session, at };
      },
    },
    discardPausedLesson(paused, { payload: lessonId }) {
      delete paused[lessonId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (paused, { payload }) => (payload.carried ? paused : {})),
});

export const { pauseLesson, discardPausedLesson } = pausedLessonsSlice.actions;

export const selectPausedLesson = (state, lessonId) =>
  state.pausedLessons[lessonId]?.session ?? null;
