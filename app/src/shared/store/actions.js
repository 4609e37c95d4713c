import { deviceZone, localDate } from '@fole/core';
import { createAction, nanoid } from '@reduxjs/toolkit';

export const newId = () => nanoid(10);

export function readClock() {
  const now = Date.now();
  return { now, date: localDate(now, deviceZone), offset: deviceZone(now) };
}

export const clockTicked = createAction('clockTicked', () => ({ payload: readClock() }));

/**
 * The progress on show now belongs to `owner`, who had `saved` on this device. `carried` says
 * whether it is the same person, whose progress comes along.
 */
export const ownerChanged = createAction('ownerChanged', ({ owner, saved, carried }) => ({
  payload: { owner, saved, carried, deviceId: newId() },
}));

/** Replaces whole slices with what another browser tab saved. */
export const slicesLoaded = createAction('slicesLoaded');
