import { createSlice } from '@reduxjs/toolkit';
import { ownerChanged } from '../actions';

export const GUEST_FOLDER = 'guest';

/**
 * Whose progress is on show (`userId` is null for a guest), the storage folder that holds it, and
 * the folder that the last change of owner left to be removed.
 */
export const ownerSlice = createSlice({
  name: 'owner',
  initialState: { userId: null, folder: GUEST_FOLDER, discarded: null },
  reducers: {},
  extraReducers: (builder) => builder.addCase(ownerChanged, (owner, { payload }) => payload.owner),
});
