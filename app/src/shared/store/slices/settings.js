import { createSlice } from '@reduxjs/toolkit';

/** The choices that belong to this device and do not sync. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'system',
    voiceOn: true,
    speed: 1,
    relaxedMode: false,
    reminderOn: false,
    reminderTime: '19:00',
    iconId: 'classic',
  },
  reducers: {
    changeSettings: (settings, { payload }) => Object.assign(settings, payload),
  },
});

export const { changeSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
