import { makeItem } from '../exercises/item.js';
import { sample, shuffle } from '../random.js';
import { spellTime, timeParts } from '../spelling/clock.js';
import { createSpokenPhrase } from './spokenPhrase.js';

const HALF_DAY_MINUTES = 12 * 60;
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const QUARTER_MINUTES = [0, 15, 30, 45];
const OTHER_MINUTES = [5, 10, 20, 25, 35, 40, 50, 55];
const ROUND_SIZE = 10;
const DISTRACTOR_TILE_COUNT = 3;
const ACCEPTED_PREFIXES = ['Ora është ', 'Është ora ', 'Është ', 'Ora ', ''];

export const formatTime = ({ hour, minute }) => `${hour}:${String(minute).padStart(2, '0')}`;

const formatTimeInWords = ({ hour, minute }) => spellTime(hour, minute);

export const createTimePhrase = (time, clips) => ({
  ...createSpokenPhrase(timeParts(time.hour, time.minute), formatTime(time), clips),
  albanian: `${ACCEPTED_PREFIXES[0]}${formatTimeInWords(time)}.`,
});

function addMinutes({ hour, minute }, offset) {
  const total = (60 * hour + minute + offset + HALF_DAY_MINUTES) % HALF_DAY_MINUTES;
  return { hour: Math.floor(total / 60) || 12, minute: total % 60 };
}

/** The likeliest misreadings of `time`: "past" swapped with "to" first, then nearby times. */
function pickDistractorTimes(time, count, random) {
  const offsetFromHour = time.minute > 30 ? time.minute - 60 : time.minute;
  const mirrorOffset = offsetFromHour === 0 ? 30 : -2 * offsetFromHour;
  const offsets = new Set([mirrorOffset, ...shuffle([60, -60, 15, -15], random)]);
  return [...offsets].slice(0, count).map((offset) => addMinutes(time, offset));
}

function createReadItem(time, phrase, random) {
  const times = shuffle([time, ...pickDistractorTimes(time, 2, random)], random);
  return makeItem('readClock', phrase, {
    options: times.map(formatTimeInWords),
    answer: [formatTimeInWords(time)],
  });
}

function createFindItem(time, phrase, random) {
  const optionTimes = shuffle([time, ...pickDistractorTimes(time, 3, random)], random);
  return makeItem('findClock', phrase, {
    optionTimes,
    options: optionTimes.map(formatTime),
    answer: [formatTime(time)],
  });
}

function createBuildItem(time, phrase, random) {
  const tiles = timeParts(time.hour, time.minute).flatMap((part) => part.split(' '));
  const otherWords = pickDistractorTimes(time, 3, random).flatMap((other) =>
    formatTimeInWords(other).split(' '),
  );
  const distractors = [...new Set(otherWords)].filter((word) => !tiles.includes(word));
  const words = formatTimeInWords(time);
  const variants = [...new Set([words, words.replace('një çerek', 'çerek')])];
  return makeItem('build', phrase, {
    options: shuffle([...tiles, ...distractors.slice(0, DISTRACTOR_TILE_COUNT)], random),
    answer: variants.flatMap((variant) =>
      ACCEPTED_PREFIXES.map((prefix) => `${prefix}${variant}.`),
    ),
  });
}

const ITEM_FACTORIES = [createReadItem, createFindItem, createBuildItem];

/** Ten items on different hours, with the quarter hours first. */
export function createClockRound(clips, random) {
  const hours = shuffle(HOURS, random);
  const minutes = [
    ...shuffle(QUARTER_MINUTES, random),
    ...sample(OTHER_MINUTES, ROUND_SIZE - QUARTER_MINUTES.length, random),
  ];
  return minutes.map((minute, index) => {
    const time = { hour: hours[index], minute };
    const createItem = ITEM_FACTORIES[index % ITEM_FACTORIES.length];
    return { ...createItem(time, createTimePhrase(time, clips), random), time };
  });
}
