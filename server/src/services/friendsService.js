import { DAY, utcDate, utcWeek } from '@fole/core';
import * as accounts from '../models/accounts.js';
import * as bravos from '../models/bravos.js';
import * as friendships from '../models/friendships.js';
import { Refusal, signedOut } from '../utils/Refusal.js';
import { newInviteCode } from '../utils/secrets.js';
import { currentStreak, streakTogether, xpInWeek } from './summary.js';

const MAX_FRIENDS = 100;
const BRAVO_DAYS = 7;

const nameOf = ({ displayName }) => displayName ?? 'Learner';

export const firstBravoDay = (now) => utcDate(now - (BRAVO_DAYS - 1) * DAY);

/** All that one learner is ever shown of another, streaks aside. */
export const publicCard = (member, week) => ({
  userId: member.userId,
  displayName: nameOf(member),
  weeklyXp: xpInWeek(member.summary, week),
});

export const byName = (a, b) => a.displayName.localeCompare(b.displayName);

const bravosFrom = (friend, toUserId) =>
  (friend.bravos ?? []).map(({ id, sentAt }) => ({
    id,
    fromUserId: friend.userId,
    fromName: nameOf(friend),
    toUserId,
    sentAt: new Date(sentAt),
  }));

export async function listFriends({ db, clock }, accountId) {
  const now = clock().getTime();
  const week = utcWeek(now);
  const days = { today: utcDate(now), since: firstBravoDay(now) };
  const circle = await friendships.circleWithBravos(db, { accountId, ...days });
  const self = circle.find(({ userId }) => userId === accountId);
  if (!self) throw signedOut();
  const friends = circle.filter((member) => member !== self);

  return {
    inviteCode: self.inviteCode,
    displayName: self.displayName,
    friends: friends
      .map((friend) => ({
        ...publicCard(friend, week),
        streak: currentStreak(friend.summary, now),
        sharedStreak: streakTogether(self.summary, friend.summary, now),
        bravoSentToday: Boolean(friend.cheered),
      }))
      .sort(byName),
    bravos: friends
      .flatMap((friend) => bravosFrom(friend, accountId))
      .sort((a, b) => b.sentAt - a.sentAt),
  };
}

/** Makes two learners each other's friend. Doing it twice is harmless, so it can be retried. */
export async function addFriend({ db, limits }, accountId, inviteCode) {
  await limits.wrongInvites.take(accountId);
  const friend = await accounts.findByInviteCode(db, inviteCode);
  if (!friend) {
    throw new Refusal(
      404,
      'unknown_invite',
      'Nobody has that invite code. Check it with your friend.',
    );
  }
  await limits.wrongInvites.giveBack(accountId);
  if (friend.id === accountId) {
    throw new Refusal(422, 'own_invite', 'That is your own code. Ask your friend for theirs.');
  }

  await db.transaction(async (transaction) => {
    await accounts.lock(transaction, [accountId, friend.id]);
    const mine = await friendships.friendIdsOf(transaction, accountId);
    if (mine.includes(friend.id)) return;
    const theirs = await friendships.friendIdsOf(transaction, friend.id);
    if (Math.max(mine.length, theirs.length) >= MAX_FRIENDS) {
      throw new Refusal(
        409,
        'friends_full',
        `One of you has reached the limit of ${MAX_FRIENDS} friends.`,
      );
    }
    await friendships.create(transaction, accountId, friend.id);
  });
  return { userId: friend.id, displayName: nameOf(friend) };
}

export const removeFriend = ({ db }, accountId, friendId) =>
  friendships.remove(db, accountId, friendId);

export async function replaceInviteCode({ db }, accountId) {
  const inviteCode = newInviteCode();
  await accounts.setInviteCode(db, accountId, inviteCode);
  return { inviteCode };
}

export async function sendBravo({ db, clock }, fromUserId, toUserId) {
  if (!(await friendships.exists(db, fromUserId, toUserId))) {
    throw new Refusal(403, 'not_a_friend', 'You can only send a Bravo to a friend.');
  }
  const sentAt = clock();
  const bravo = await bravos.create(db, {
    fromUserId,
    toUserId,
    sentAt,
    day: utcDate(sentAt.getTime()),
  });
  if (!bravo) {
    throw new Refusal(
      409,
      'bravo_already_sent',
      'You have already sent this friend a Bravo today.',
    );
  }
  return bravo;
}
