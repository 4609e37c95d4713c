import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { courseSlice } from '../course/courseSlice';
import { syncSlice } from '../sync/syncSlice';
import { slicesLoaded } from './actions';
import { DEVICE_SLICES } from './deviceSlices';
import { progressReducer } from './slices/progress';
import { runtimeSlice } from './slices/runtime';

const slices = combineSlices(
  runtimeSlice,
  syncSlice,
  courseSlice,
  { progress: progressReducer },
  ...DEVICE_SLICES,
);

const reducer = (state, action) =>
  slicesLoaded.match(action) ? { ...state, ...action.payload } : slices(state, action);

/** A store that is ready at once. It saves nothing until it is handed to `startSaving`. */
export const createStore = (preloadedState) =>
  configureStore({
    reducer,
    preloadedState,
    // Both checks would walk the learner's whole history on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
