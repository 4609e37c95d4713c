import { reminderMessage } from '@fole/app/src/shared/reminders/reminderMessage';

// A longer timer overflows and fires at once. The app lays its reminders again every day.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = [];

/** Reminders as browser notifications, for as long as the tab stays open. */
export const localReminders = {
  hasPermission: async () => Notification.permission === 'granted',

  requestPermission: async () => (await Notification.requestPermission()) === 'granted',

  async schedule(time) {
    const wait = time - Date.now();
    if (wait > LONGEST_TIMER_MS) return;
    const { title, body } = reminderMessage(time);
    timers.push(setTimeout(() => new Notification(title, { body, tag: `fole-${time}` }), wait));
  },

  async cancel() {
    timers.splice(0).forEach(clearTimeout);
  },
};
