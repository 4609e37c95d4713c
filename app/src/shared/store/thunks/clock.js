import { deviceZone, settleDay } from '@fole/core';
import { clockTicked } from '../actions';
import { selectProgress } from '../selectors';
import { recordsChanged } from '../slices/progress';
import { selectDate } from '../slices/runtime';

/** Spends freezes on missed dates, and marks whatever today has earned. */
export const settleToday = () => (dispatch, getState) => {
  dispatch(recordsChanged(settleDay(selectProgress(getState()), selectDate(getState()))));
};

/** Brings the store's clock up to date. */
export const tick = () => (dispatch, getState) => {
  const before = selectDate(getState());
  dispatch(clockTicked());
  if (selectDate(getState()) !== before) dispatch(settleToday());
};

/** Makes a thunk creator whose `run` gets what core's rules need, as of this instant. */
export const timed = (run) => (input) => (dispatch, getState) => {
  dispatch(tick());
  const { now, deviceId } = getState().runtime;
  return run(input, {
    dispatch,
    getState,
    progress: selectProgress(getState()),
    moment: { now, zone: deviceZone, deviceId },
    change: (records) => void dispatch(recordsChanged(records)),
  });
};
