import { deviceZone, localDate } from '@fole/core';

/** "today at 14:05" or "7 Jan at 14:05". */
export function pastMoment(time, now) {
  const moment = new Date(time);
  const isToday = localDate(moment.getTime(), deviceZone) === localDate(now, deviceZone);
  const day = isToday
    ? 'today'
    : moment.toLocaleDateString('en-GB', { day: 'numeric', month: 'short' });
  return `${day} at ${moment.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}
