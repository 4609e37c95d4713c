/**
 * What a learner can do in Friends without a connection. Each action has its call, words for when
 * it is refused, and its effect on the circle, which shows before the server has answered.
 */
export const FRIEND_ACTIONS = {
  add: {
    call: ({ inviteCode }) => ['POST /friends', { inviteCode }],
    failure: ({ inviteCode }) => `${inviteCode} was not added.`,
    effect: () => ({}),
  },
  remove: {
    call: ({ userId }) => [`DELETE /friends/${userId}`],
    failure: ({ name }) => `${name} was not removed.`,
    effect: ({ friends, race }, { userId }) => ({
      friends: friends.filter((friend) => friend.userId !== userId),
      race: { ...race, standings: race.standings.filter((racer) => racer.userId !== userId) },
    }),
  },
  bravo: {
    call: ({ userId }) => ['POST /bravo', { toUserId: userId }],
    failure: ({ name }) => `Your Bravo to ${name} was not sent.`,
    effect: ({ friends }, { userId }, today) => ({
      friends: friends.map((friend) =>
        friend.userId === userId ? { ...friend, cheeredOn: today } : friend,
      ),
    }),
  },
  joinQuest: {
    call: () => ['POST /quest/join'],
    failure: () => 'You did not join the quest.',
    effect: ({ quest }) => ({ quest: { ...quest, joined: true } }),
  },
  rename: {
    call: ({ displayName }) => ['PATCH /account', { displayName }],
    failure: () => 'Your name was not changed.',
    effect: (circle, { displayName }) => ({ displayName }),
  },
};

/** The circle as it is once the action has been done on the UTC date `today`. */
export const circleAfter = (circle, action, today) =>
  circle && { ...circle, ...FRIEND_ACTIONS[action.kind].effect(circle, action, today) };
