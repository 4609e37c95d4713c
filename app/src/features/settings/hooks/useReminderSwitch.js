import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { changeSettings, selectSettings } from '../../../shared/store';

/**
 * The reminder's switch. A reminder that is wanted but not permitted is `blocked`, and comes on by
 * itself when the learner returns from allowing it.
 */
export function useReminderSwitch(reminders) {
  const dispatch = useDispatch();
  const { reminderOn } = useSelector(selectSettings);
  const [permitted, setPermitted] = useState(true);

  useEffect(() => {
    const look = () => reminders.hasPermission().then(setPermitted);
    look();
    const returning = AppState.addEventListener('change', look);
    return () => returning.remove();
  }, [reminders]);

  async function turn(on) {
    // It goes through off, so that a blocked reminder is laid afresh once it is permitted.
    dispatch(changeSettings({ reminderOn: false }));
    if (!on) return;
    setPermitted(await reminders.requestPermission());
    dispatch(changeSettings({ reminderOn: true }));
  }

  return { on: reminderOn && permitted, blocked: reminderOn && !permitted, turn };
}
