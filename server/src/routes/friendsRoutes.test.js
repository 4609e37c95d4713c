import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, weekOf } from '@fole/core';
import { befriend } from '../../testing/apiClient.js';
import { assertRefused } from '../../testing/assertRefused.js';
import { startTestBackend, WEDNESDAY_NOON } from '../../testing/testBackend.js';
import { tidy } from '../services/housekeeping.js';

const { signIn, time, db, context, close } = await startTestBackend();
after(close);
beforeEach(() => {
  time.now = WEDNESDAY_NOON;
});

async function learnerNamed(displayName) {
  const learner = await signIn();
  await learner.call('PATCH /account', { displayName });
  return learner;
}

async function twoFriends() {
  const [ana, besa] = [await learnerNamed('Ana'), await learnerNamed('Besa')];
  await befriend(ana, besa);
  return [ana, besa];
}

const earn = (learner, date, xp, week = weekOf(date)) =>
  learner.call('PUT /progress', {
    records: { [`earned/${date}/${week}/phone`]: { xp }, [`day/${date}`]: ['met'] },
  });

const cheer = (from, to) => from.call('POST /bravo', { toUserId: to.id });

const raceOf = async (learner) =>
  (await learner.get('/race')).standings.map((racer) => [
    racer.rank,
    racer.displayName,
    racer.weeklyXp,
  ]);

test('an invite code, however it is typed, makes two friends once', async () => {
  const [ana, besa] = [await learnerNamed('Ana'), await signIn()];
  const { inviteCode } = await ana.get('/friends');
  const typed = ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
  await Promise.all([besa.call('POST /friends', { inviteCode: typed }), befriend(ana, besa)]);
  assert.equal((await besa.call('POST /friends', { inviteCode: typed })).body.displayName, 'Ana');

  const names = async (learner) =>
    (await learner.get('/friends')).friends.map((friend) => friend.displayName);
  assert.deepEqual([await names(besa), await names(ana)], [['Ana'], ['Learner']]);
  assertRefused(await ana.call('POST /friends', { inviteCode }), 422, /your own code/);
});

test('a replaced invite code stops working, and guessing is limited', async () => {
  const [ana, besa] = [await signIn(), await signIn()];
  const { inviteCode } = await ana.get('/friends');
  const { body: replaced } = await ana.call('POST /friends/invite-code');
  assert.equal((await besa.call('POST /friends', replaced)).status, 200);
  for (let tried = 0; tried < 20; tried++) {
    assertRefused(await besa.call('POST /friends', { inviteCode }), 404, /Nobody has that/);
  }
  assertRefused(await besa.call('POST /friends', { inviteCode }), 429, /Too many invite codes/);
});

test('a learner has at most 100 friends', async () => {
  const [popular, newcomer] = [await signIn(), await signIn()];
  const rows = Array.from({ length: 100 }, (_, n) => ({
    email: `${n}@example.com`,
    invite_code: n,
  }));
  const others = await db('accounts').insert(rows, ['id']);
  await db('friendships').insert(
    others.map(({ id }) => ({ account_id: popular.id, friend_id: id })),
  );
  assertRefused(await befriend(newcomer, popular), 409, /limit of 100 friends/);
});

test('friends see streaks, shared streaks and XP, and never an address', async () => {
  const [ana, besa] = await twoFriends();
  for (const day of ['10', '07', '08', '09']) await earn(besa, `2027-03-${day}`, 20);
  for (const day of ['08', '09']) await earn(ana, `2027-03-${day}`, 20);
  await besa.call('POST /quest/join');

  assert.deepEqual((await ana.get('/friends')).friends, [
    {
      userId: besa.id,
      displayName: 'Besa',
      weeklyXp: 60,
      streak: 4,
      sharedStreak: 2,
      bravoSentToday: false,
    },
  ]);
  const seen = await Promise.all(['/friends', '/race', '/quest'].map(ana.get));
  assert.doesNotMatch(JSON.stringify(seen), /@/);
  time.now += 2 * DAY;
  const [{ streak, sharedStreak }] = (await ana.get('/friends')).friends;
  assert.deepEqual([streak, sharedStreak], [0, 0]);
});

test('the race counts XP in the UTC week that earned it, and resets on Monday', async () => {
  const [ana, besa] = await twoFriends();
  await earn(await signIn(), '2027-03-10', 500);
  await earn(ana, '2027-03-08', 90, '2027-03-01');
  for (const xp of [10, 15, 15, 10]) await earn(ana, '2027-03-08', xp);
  await earn(besa, '2027-03-09', 30);

  time.now = Date.parse('2027-03-14T23:59:59.999Z');
  assert.equal((await ana.get('/race')).endsAt, '2027-03-15T00:00:00.000Z');
  assert.deepEqual(await raceOf(ana), [
    [1, 'Besa', 30],
    [2, 'Ana', 15],
  ]);
  time.now += 1;
  assert.deepEqual(await raceOf(ana), [
    [1, 'Ana', 0],
    [1, 'Besa', 0],
  ]);
});

test('the quest is joined by choice, for one week, and grows with its members', async () => {
  const [ana, besa] = await twoFriends();
  const stand = ({ joined, targetXp, progressXp, completed }) => [
    joined,
    targetXp,
    progressXp,
    completed,
  ];
  await earn(ana, '2027-03-09', 150);
  await earn(besa, '2027-03-09', 40);
  assert.deepEqual(stand((await ana.call('POST /quest/join')).body), [true, 100, 150, false]);
  assert.deepEqual(stand(await besa.get('/quest')), [false, 100, 150, false]);
  assert.deepEqual(stand((await besa.call('POST /quest/join')).body), [true, 200, 190, false]);
  await earn(besa, '2027-03-10', 10);
  assert.deepEqual(stand(await ana.get('/quest')), [true, 200, 200, true]);
  time.now += 7 * DAY;
  assert.deepEqual(stand(await ana.get('/quest')), [false, 100, 0, false]);
});

test('each friend can be cheered once a UTC day, and sees it for a week', async () => {
  const [ana, besa] = await twoFriends();
  const { body: bravo } = await cheer(ana, besa);
  assert.deepEqual((await besa.get('/friends')).bravos, [{ ...bravo, fromName: 'Ana' }]);
  assert.equal((await ana.get('/friends')).friends[0].bravoSentToday, true);
  assertRefused(await cheer(ana, besa), 409, /already sent/);
  assert.equal((await cheer(besa, ana)).status, 200);

  time.now = Date.parse('2027-03-11T00:00:00Z');
  assert.equal((await cheer(ana, besa)).status, 200);
  time.now += 6 * DAY;
  await tidy(context);
  assert.equal((await besa.get('/friends')).bravos.length, 1);
  assert.equal((await db('bravos').where({ to_id: besa.id })).length, 1);
});

test('a stranger or a removed friend can neither be cheered nor part two others', async () => {
  const [ana, besa] = await twoFriends();
  const stranger = await signIn();
  assertRefused(await cheer(stranger, ana), 403, /only send a Bravo to a friend/);
  assertRefused(await cheer(ana, ana), 403, /to a friend/);
  await stranger.call(`DELETE /friends/${besa.id}`);
  assert.equal((await cheer(ana, besa)).status, 200);

  await besa.call(`DELETE /friends/${ana.id}`);
  assert.deepEqual((await ana.get('/friends')).friends, []);
  assertRefused(await cheer(besa, ana), 403, /to a friend/);
  await befriend(ana, besa);
  assertRefused(await cheer(ana, besa), 409, /already sent/);
});
