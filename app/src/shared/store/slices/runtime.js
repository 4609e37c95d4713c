import { createSlice } from '@reduxjs/toolkit';
import { clockTicked, newId, ownerChanged, readClock } from '../actions';

/**
 * What lasts only while the app runs. That includes the device id under which XP and lekë are
 * counted: as it is never saved, no two tabs and no restored backup can share a counter.
 */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: () => ({ ...readClock(), deviceId: newId(), saveFailed: false, lastRound: null }),
  reducers: {
    roundFinished(runtime, { payload }) {
      runtime.lastRound = payload;
    },
    saveEnded(runtime, { payload: { failed } }) {
      runtime.saveFailed = failed;
    },
    /** Any change of state tries the waiting writes again. */
    retrySave(runtime) {
      runtime.saveFailed = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockTicked, (runtime, { payload }) => Object.assign(runtime, payload))
      .addCase(ownerChanged, (runtime, { payload: { deviceId } }) =>
        Object.assign(runtime, { deviceId, lastRound: null }),
      ),
});

export const { roundFinished, saveEnded, retrySave } = runtimeSlice.actions;

export const selectNow = (state) => state.runtime.now;
export const selectDate = (state) => state.runtime.date;
export const selectSaveFailed = (state) => state.runtime.saveFailed;
export const selectLastResult = (state) => state.runtime.lastRound?.result ?? null;
