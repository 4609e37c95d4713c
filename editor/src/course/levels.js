/** What each level holds and asks of its units. */
export const LEVELS = [
  { name: 'A1', lastUnit: 24, lastPlace: 8, lessons: 5, storyLines: 10 },
  { name: 'A2', lastUnit: 48, lastPlace: 15, lessons: 6, storyLines: 12 },
  { name: 'B1', lastUnit: Infinity, lastPlace: Infinity, lessons: 6, storyLines: 14 },
];

export const FREE_LEVEL = 'A1';
export const FREE_PLACES = 2;

export const levelOfUnit = (index) => LEVELS.find((level) => index <= level.lastUnit);
export const levelOfPlace = (number) => LEVELS.find((level) => number <= level.lastPlace);
