import { deviceZone, FULL_HEARTS, refillHearts, spendHeart } from '@fole/core';
import { createSlice } from '@reduxjs/toolkit';
import { clockTicked } from '../actions';

export const heartsSlice = createSlice({
  name: 'hearts',
  initialState: FULL_HEARTS,
  reducers: {
    heartSpent: (hearts, { payload: { fullAccess, now } }) =>
      spendHeart(hearts, fullAccess, { now, zone: deviceZone }),
  },
  // Refills are taken in as they come, so a clock set back later cannot take them away.
  extraReducers: (builder) =>
    builder.addCase(clockTicked, (hearts, { payload: { now } }) =>
      Object.assign(hearts, refillHearts(hearts, { now, zone: deviceZone })),
    ),
});

export const { heartSpent } = heartsSlice.actions;
