import { addDays, weekOf } from '@fole/core';

// A month is 'YYYY-MM', and a date 'YYYY-MM-DD'.

export const monthOf = (date) => date.slice(0, 7);
export const monthBefore = (month) => monthOf(addDays(`${month}-01`, -1));
export const monthAfter = (month) => monthOf(addDays(`${month}-01`, 31));

/** Monday to Sunday of the week that holds a date. */
export const datesOfWeek = (date) =>
  Array.from({ length: 7 }, (_, day) => addDays(weekOf(date), day));

/** The weeks of a month, with null for the days that belong to its neighbours. */
export const weeksOfMonth = (month) =>
  Array.from({ length: 6 }, (_, week) => datesOfWeek(addDays(`${month}-01`, week * 7)))
    .map((dates) => dates.map((date) => (monthOf(date) === month ? date : null)))
    .filter((dates) => dates.some(Boolean));

const formatter = (parts) =>
  new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC', ...parts });
const months = formatter({ year: 'numeric' });
const days = formatter({ day: 'numeric' });

export const monthName = (month) => months.format(new Date(`${month}-01`));
export const dateName = (date) => days.format(new Date(date));
