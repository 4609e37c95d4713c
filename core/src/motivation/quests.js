import { marksOn, QUEST_LEKE, talliesOn } from '../progress/days.js';
import { QUEST_MARKS } from '../progress/format.js';
import { sample, seededRandom } from '../random.js';

export const QUEST_COMBO = 5;

const quest = (id, title, icon, target) => ({ id, title, icon, target });

// A quest's id is the tally that it counts. Each can be done on the first day, for free and
// offline, so the choice needs only the date and every device makes the same one.
const GROUPS = [
  [
    quest('lessons', 'Finish 2 lessons', 'school', 2),
    quest('stars', 'Earn 5 stars', 'star', 5),
    quest('perfect', 'Finish a lesson with no mistakes', 'ribbon', 1),
    quest('combos', `Get ${QUEST_COMBO} in a row in a lesson`, 'flash', 1),
  ],
  [quest('talks', 'Finish a talk', 'mic', 1), quest('stories', 'Follow a story', 'book', 1)],
  [
    quest('reviews', 'Finish a review', 'albums', 1),
    quest('rounds', 'Finish a practice round', 'barbell', 1),
    quest('xp', 'Earn 30 XP', 'trending-up', 30),
  ],
];

/** The three quests of a local date, and how far each has come. */
export function questsOn(progress, date) {
  const random = seededRandom(`quests/${date}`);
  const tallies = talliesOn(progress, date);
  const marks = marksOn(progress, date);
  return GROUPS.map((group, slot) => {
    const [chosen] = sample(group, 1, random);
    const mark = QUEST_MARKS[slot];
    const done = marks.includes(mark) || tallies[chosen.id] >= chosen.target;
    const count = done ? chosen.target : tallies[chosen.id];
    return { ...chosen, mark, count, done, leke: QUEST_LEKE };
  });
}
