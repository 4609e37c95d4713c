import { sumOf } from '../lists.js';
import { addDays, weekOf } from '../time.js';
import { QUEST_MARKS, TALLIES } from './format.js';
import { addressOf, recordOf, remembered } from './records.js';

const PLAN_LEKE = 5;
export const QUEST_LEKE = 10;

export function lekeForMark(mark) {
  if (mark === 'plan') return PLAN_LEKE;
  return mark === 'friendQuest' || QUEST_MARKS.includes(mark) ? QUEST_LEKE : 0;
}

/** The changes that pay for a week's friend quest: a mark on its Monday, so it is paid once. */
export const friendQuestReward = (week) => ({ [`day/${week}`]: ['friendQuest'] });

/** One month's totals. `leke` is what was earned, less what was spent on freezes. */
export const monthSummary = remembered((bucket) => {
  const month = { xp: 0, leke: 0, met: [], frozen: [], freezesBought: [] };
  for (const [key, value] of Object.entries(bucket)) {
    const [kind, date] = key.split('/');
    if (kind === 'earned') {
      const { xp = 0, leke = 0 } = value;
      month.xp += xp;
      month.leke += leke;
    } else if (kind === 'freeze') {
      month.leke -= value.leke;
      month.freezesBought.push({ date, count: value.count });
    } else {
      month.leke += sumOf(value, lekeForMark);
      // A date that another device turns out to have met needed no freeze.
      if (value.includes('met')) month.met.push(date);
      else if (value.includes('frozen')) month.frozen.push(date);
    }
  }
  return month;
});

export const monthSummaries = (progress) => Object.values(progress.days).map(monthSummary);

export const totalXp = (progress) => sumOf(monthSummaries(progress), (month) => month.xp);

export const marksOn = (progress, date) => recordOf(progress, `day/${date}`) ?? [];

/** Everything counted on a local date, summed over devices. */
export function talliesOn(progress, date) {
  const prefix = `earned/${date}/`;
  const [shelf, bucket] = addressOf(prefix);
  const month = progress[shelf][bucket] ?? {};
  const keys = Object.keys(month).filter((key) => key.startsWith(prefix));
  return Object.fromEntries(
    TALLIES.map((name) => [name, sumOf(keys, (key) => month[key][name] ?? 0)]),
  );
}

export function dayRecord(progress, date) {
  const tallies = talliesOn(progress, date);
  const marks = marksOn(progress, date);
  const met = marks.includes('met');
  return {
    date,
    xp: tallies.xp,
    met,
    frozen: !met && marks.includes('frozen'),
    lessonDone: tallies.lessons > 0,
    talkDone: tallies.talks > 0,
    reviewDone: tallies.reviews > 0,
  };
}

/** The day records from Monday to Sunday of the week that holds a local date. */
export const weekRecords = (progress, date) =>
  Array.from({ length: 7 }, (_, index) => dayRecord(progress, addDays(weekOf(date), index)));
