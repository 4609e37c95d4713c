import { streakTier } from '@fole/core';
import { formatCount } from '../../shared/formatCount';
import { flames } from './drawings/flame';

const UNLIT = { days: 0, flame: flames.unlit, picture: 'An unlit flame', glow: 'well' };

/** What the streak screen becomes as the streak grows. `glow` names its gradient's colour. */
export const MILESTONES = [
  {
    days: 1,
    title: 'You started a streak!',
    albanian: 'Shkëndijë',
    english: 'Spark',
    flame: flames.spark,
    picture: 'A small flame',
    glow: 'streakSpark',
  },
  {
    days: 7,
    title: 'A whole week!',
    albanian: 'Flakë',
    english: 'Flame',
    flame: flames.fire,
    picture: 'A tall flame',
    glow: 'streakFlame',
  },
  {
    days: 30,
    title: 'A whole month!',
    albanian: 'Zjarr',
    english: 'Fire',
    flame: flames.blue,
    picture: 'A blue flame',
    glow: 'streakFire',
  },
  {
    days: 100,
    title: 'You won the crown!',
    albanian: 'Kurorë',
    english: 'Crown',
    flame: flames.crowned,
    picture: 'A flame with a crown',
    glow: 'streakCrown',
  },
];

export const milestoneOf = (streak) =>
  MILESTONES.find(({ days }) => days === streakTier(streak)) ?? UNLIT;

/** The heading of the celebration for a streak that has just grown to `streak` days. */
export const getCelebrationTitle = (streak) =>
  MILESTONES.find(({ days }) => days === streak)?.title ?? 'Your streak grew!';

/** A line about what the streak is heading for. */
export function outlook(streak) {
  if (streak === 0) return 'Meet your daily goal to light the flame.';
  const next = MILESTONES.find(({ days }) => days > streak);
  if (!next) return 'Keep the streak, keep the crown.';
  return `${formatCount(next.days - streak, 'day')} to go until the ${next.english}.`;
}
