/**
 * What an entry point hands in as `services.reminders`, or null where there are no reminders.
 * @typedef {object} Reminders
 * @property {() => Promise<boolean>} hasPermission Looks without asking.
 * @property {() => Promise<boolean>} requestPermission Asks, if the system still allows that.
 * @property {(time: number) => Promise<void>} schedule Adds one reminder, at a time in ms.
 * @property {() => Promise<void>} cancel Removes every reminder that has yet to fire.
 * @property {() => void} [openSettings] Opens the system's settings for the app.
 */

/**
 * Makes `lay()`, which replaces the reminders with those at `getTimes()`. Calls take turns, so
 * that two quick changes never leave both sets behind. A failed turn is made good by the next.
 * @param {Reminders} reminders
 */
export function reminderLayer(reminders, getTimes) {
  let turn = Promise.resolve();

  async function replace() {
    await reminders.cancel();
    if (!(await reminders.hasPermission())) return;
    await Promise.allSettled(getTimes().map((time) => reminders.schedule(time)));
  }

  return function lay() {
    turn = turn.then(replace).catch((error) => console.warn('Reminders were not set.', error));
    return turn;
  };
}
