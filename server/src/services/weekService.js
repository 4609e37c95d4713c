// The race and the friend quest. Both are among a learner's own friends, for one UTC week.
import { utcWeek, weekEndsAt } from '@fole/core';
import * as accounts from '../models/accounts.js';
import * as friendships from '../models/friendships.js';
import { byName, publicCard } from './friendsService.js';

const QUEST_XP_PER_MEMBER = 100;

const spanOfWeek = (now) => ({ weekStart: utcWeek(now), endsAt: new Date(weekEndsAt(now)) });

const byXp = (members, week) =>
  members
    .map((member) => publicCard(member, week))
    .sort((a, b) => b.weeklyXp - a.weeklyXp || byName(a, b));

export async function getRace({ db, clock }, accountId) {
  const span = spanOfWeek(clock().getTime());
  const racers = byXp(await friendships.circle(db, { accountId }), span.weekStart);
  const rankOf = (xp) => racers.findIndex(({ weeklyXp }) => weeklyXp === xp) + 1;
  return {
    ...span,
    standings: racers.map((racer) => ({ ...racer, rank: rankOf(racer.weeklyXp) })),
  };
}

export async function getQuest({ db, clock }, accountId) {
  const span = spanOfWeek(clock().getTime());
  const circle = await friendships.circle(db, { accountId });
  const members = byXp(
    circle.filter(({ questWeek }) => questWeek === span.weekStart),
    span.weekStart,
  );
  const joined = members.some(({ userId }) => userId === accountId);
  const targetXp = QUEST_XP_PER_MEMBER * Math.max(1, members.length);
  const progressXp = members.reduce((sum, { weeklyXp }) => sum + weeklyXp, 0);
  const completed = joined && members.length > 1 && progressXp >= targetXp;
  return { ...span, joined, members, targetXp, progressXp, completed };
}

export async function joinQuest(context, accountId) {
  await accounts.setQuestWeek(context.db, accountId, utcWeek(context.clock().getTime()));
  return getQuest(context, accountId);
}
