import { streakTier } from '@fole/core';
import { flames } from './drawings/flame';

const UNLIT = { days: 0, flame: flames.unlit, picture: 'An unlit flame', glow: 'well' };

/** What the streak screen becomes as the streak grows. `glow` names its gradient's colour. */
export const MILESTONES = [
  {
    days: 1,
    albanian: 'Shkëndijë',
    english: 'Spark',
    flame: flames.spark,
    picture: 'A small flame',
    glow: 'streakSpark',
  },
  {
    days: 7,
    albanian: 'Flakë',
    english: 'Flame',
    flame: flames.fire,
    picture: 'A tall flame',
    glow: 'streakFlame',
  },
  {
    days: 30,
    albanian: 'Zjarr',
    english: 'Fire',
    flame: flames.blue,
    picture: 'A blue flame',
    glow: 'streakFire',
  },
  {
    days: 100,
    albanian: 'Kurorë',
    english: 'Crown',
    flame: flames.crowned,
    picture: 'A flame with a crown',
    glow: 'streakCrown',
  },
];

export const milestoneOf = (streak) =>
  MILESTONES.find(({ days }) => days === streakTier(streak)) ?? UNLIT;

export const inDays = (count) => `${count} ${count === 1 ? 'day' : 'days'}`;

/** A line about what the streak is heading for. */
export function outlook(streak) {
  if (streak === 0) return 'Meet your daily goal to light the flame.';
  const next = MILESTONES.find(({ days }) => days > streak);
  if (!next) return 'The crown is yours for as long as the streak lasts.';
  return `${inDays(next.days - streak)} to go until the ${next.english}.`;
}
