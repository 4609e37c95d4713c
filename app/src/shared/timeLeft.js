import { DAY, HOUR, MINUTE } from '@fole/core';

/** A wait in its two largest units: "3 d 4 h", "4 h 12 min" or "12 min". */
export function timeLeft(milliseconds) {
  const wait = Math.max(1, Math.ceil(milliseconds / MINUTE)) * MINUTE;
  const days = Math.floor(wait / DAY);
  const hours = Math.floor((wait % DAY) / HOUR);
  const minutes = days ? 0 : (wait % HOUR) / MINUTE;
  return [days && `${days} d`, hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
