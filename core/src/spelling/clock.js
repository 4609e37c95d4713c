import { withoutStress } from '../answers/spelling.js';
import { belowHundred, CLOCK_PHRASES, WORDS } from './pieces.js';

const isWithin = (number, most) => Number.isInteger(number) && number >= 0 && number <= most;

function minuteParts(minute) {
  if (minute === 0) return [];
  if (minute in CLOCK_PHRASES) return [CLOCK_PHRASES[minute]];
  return minute < 30 ? [WORDS.and, belowHundred(minute)] : [WORDS.less, belowHundred(60 - minute)];
}

function clockParts(hour, minute) {
  if (!isWithin(hour, 23) || !isWithin(minute, 59)) {
    throw new RangeError(`${hour}:${minute} is not a time from 0:00 to 23:59`);
  }
  // After half past, Albanian counts down to the next hour.
  const spokenHour = (minute > 30 ? hour + 1 : hour) % 12 || 12;
  return [belowHundred(spokenHour), ...minuteParts(minute)].map(withoutStress);
}

/** The spoken pieces of the sentence that tells a time: `['ora është', 'dy', 'e gjysmë']`. */
export const timeParts = (hour, minute) => [withoutStress(WORDS.itIs), ...clockParts(hour, minute)];

/** A time as it is read from a clock face: 14:30 is "dy e gjysmë". */
export const spellTime = (hour, minute) => clockParts(hour, minute).join(' ');
