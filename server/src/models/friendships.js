import { preparedQuery } from '../config/database.js';

const MEMBER = `a.id as "userId", a.display_name as "displayName", a.summary,
  to_char(a.quest_week, 'YYYY-MM-DD') as "questWeek"`;

const IN_CIRCLE = `a.id = any(
  array(select friend_id from friendships where account_id = :accountId) || cast(:accountId as uuid))`;

/** The account and its friends, each with the summary of their progress. */
export const circle = preparedQuery(
  'circle',
  `select ${MEMBER} from accounts a where ${IN_CIRCLE}`,
);

/** The circle, with the Bravos that passed between the account and each member. */
export const circleWithBravos = preparedQuery(
  'circle with bravos',
  `select ${MEMBER},
     case when a.id = :accountId then a.invite_code end as "inviteCode",
     (select true from bravos where from_id = :accountId and to_id = a.id and day = :today) as cheered,
     (select json_agg(json_build_object('id', id, 'sentAt', sent_at)) from bravos
       where from_id = a.id and to_id = :accountId and day >= :since) as bravos
   from accounts a where ${IN_CIRCLE}`,
);

export const friendIdsOf = (db, accountId) =>
  db('friendships').where({ account_id: accountId }).pluck('friend_id');

export const exists = async (db, accountId, friendId) =>
  Boolean(await db('friendships').where({ account_id: accountId, friend_id: friendId }).first());

export const create = (db, one, other) =>
  db('friendships').insert([
    { account_id: one, friend_id: other },
    { account_id: other, friend_id: one },
  ]);

export const remove = (db, one, other) =>
  db('friendships').whereIn('account_id', [one, other]).whereIn('friend_id', [one, other]).delete();
