import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPlan, selectTodayPlan } from './selectors';
import { selectDate, selectNow } from './slices/runtime';
import { planChosen } from './slices/today';

/** The time, which moves on at least every minute and on returning to the app. */
export const useNow = () => useSelector(selectNow);

/** The local date, which turns over at midnight. */
export const useToday = () => useSelector(selectDate);

/** Today's three items with their ticks, or null until there is a catalogue. */
export function useTodayPlan(catalogue) {
  const dispatch = useDispatch();
  const unsaved = useSelector((state) => {
    const plan = selectPlan(state, catalogue);
    return plan === state.today ? null : plan;
  });
  useEffect(() => {
    if (unsaved) dispatch(planChosen(unsaved));
  }, [dispatch, unsaved]);
  return useSelector((state) => selectTodayPlan(state, catalogue));
}
