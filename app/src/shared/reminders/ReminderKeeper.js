import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services';
import { selectReminderKey, upcomingReminders } from '../store';
import { reminderLayer } from './reminderLayer';

/** Lays the reminders again when the app opens, the goal is met, or the time or zone changes. */
export function ReminderKeeper() {
  const { reminders } = useServices();
  const dispatch = useDispatch();
  const key = useSelector(selectReminderKey);
  const lay = useMemo(
    () => reminders && reminderLayer(reminders, () => dispatch(upcomingReminders())),
    [reminders, dispatch],
  );

  useEffect(() => {
    if (!lay) return undefined;
    lay();
    const opening = AppState.addEventListener('change', (state) => state === 'active' && lay());
    return () => opening.remove();
  }, [lay, key]);

  return null;
}
