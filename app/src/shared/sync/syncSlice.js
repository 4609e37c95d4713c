import { createSlice } from '@reduxjs/toolkit';
import { ownerChanged } from '../store/actions';

const initialState = { phase: 'syncing', problem: null, setAside: [], requests: 0, news: 0 };

/** How the sync of progress stands. It lasts only while the app runs. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Asks for everything to be exchanged with the server now, whatever failed before. */
    syncRequested(sync) {
      sync.requests += 1;
      sync.news += 1;
    },
    /** Something was sent to the server, or failed to reach it. */
    serverTold(sync) {
      sync.news += 1;
    },
    syncStarted(sync) {
      sync.phase = 'syncing';
    },
    /** Takes the reasons for which the server would not have some records. */
    syncFinished(sync, { payload: setAside }) {
      Object.assign(sync, { phase: 'done', problem: null, setAside });
    },
    syncFailed(sync, { payload: problem }) {
      Object.assign(sync, { phase: 'failed', problem });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, ({ requests }) => ({ ...initialState, requests })),
});

export const { syncRequested, serverTold, syncStarted, syncFinished, syncFailed } =
  syncSlice.actions;

export const selectSync = (state) => state.sync;
export const selectSyncRequests = (state) => state.sync.requests;

/** Moves on whenever what was last fetched from the server may be out of date. */
export const selectServerNews = (state) => state.sync.news;
