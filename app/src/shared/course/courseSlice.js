import { createSlice } from '@reduxjs/toolkit';

/**
 * The updater's status. It is not persisted.
 * - `prefetch.status`: unknown, downloading, complete, paused or storageError
 * - `updateStatus`: checking, current, unsupportedFormat, networkError, checksumError or storageError
 */
export const courseSlice = createSlice({
  name: 'course',
  initialState: {
    prefetch: { status: 'unknown', storedBytes: 0, totalBytes: 0 },
    updateStatus: 'checking',
    updateRequestCount: 0,
  },
  reducers: {
    prefetchChanged(state, { payload }) {
      Object.assign(state.prefetch, payload);
    },
    updateStatusChanged(state, { payload }) {
      state.updateStatus = payload;
    },
    updateRequested(state) {
      state.updateRequestCount += 1;
    },
  },
});

export const { prefetchChanged, updateStatusChanged, updateRequested } = courseSlice.actions;

export const selectPrefetch = (state) => state.course.prefetch;
export const selectUpdateStatus = (state) => state.course.updateStatus;
export const selectUpdateRequestCount = (state) => state.course.updateRequestCount;

export function selectPrefetchPercent(state) {
  const { storedBytes, totalBytes } = selectPrefetch(state);
  return totalBytes === 0 ? 0 : Math.floor((100 * storedBytes) / totalBytes);
}
