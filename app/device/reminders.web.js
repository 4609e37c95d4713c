/** A closed tab cannot remind without a push service, so the website points to the phone app. */
export const reminders = null;
