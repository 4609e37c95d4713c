import {
  allRecords,
  DAY,
  deviceZone,
  EMPTY_PROGRESS,
  finishActivity,
  withRecords,
} from '@fole/core';
import * as accounts from '@fole/server/src/models/accounts.js';
import { addFriend } from '@fole/server/src/services/friendsService.js';
import { syncProgress } from '@fole/server/src/services/progressService.js';
import { joinQuest } from '@fole/server/src/services/weekService.js';

// Test logins. Like anyone else, they sign in with a random code that arrives by mail.
export const STUDENT = { email: 'student@example.com', name: 'Sam', inviteCode: 'SAMM2345' };
export const FRIENDS = [
  { email: 'arta@example.com', name: 'Arta', inviteCode: 'ARTA2345', days: 12, roundsADay: 6 },
  { email: 'besnik@example.com', name: 'Besnik', inviteCode: 'BESA2345', days: 3, roundsADay: 4 },
];

function historyOf({ days, roundsADay }, today) {
  let progress = EMPTY_PROGRESS;
  for (let round = days * roundsADay - 1; round >= 0; round--) {
    const now = today - Math.floor(round / roundsADay) * DAY;
    const moment = { now, zone: deviceZone, deviceId: 'seed' };
    progress = withRecords(
      progress,
      finishActivity(progress, { kind: 'practice' }, moment).changes,
    );
  }
  return allRecords(progress);
}

async function createAccount({ db }, { email, name, inviteCode }) {
  const { id, displayName } = await accounts.findOrCreate(db, email, inviteCode);
  if (!displayName) await accounts.setDisplayName(db, id, name);
  await accounts.setInviteCode(db, id, inviteCode);
  return id;
}

/** Adds a student on the roster, with two friends who have studied up to today. Safe to repeat. */
export async function seed(context) {
  const now = context.clock().getTime();
  await context.db('roster').insert({ email: STUDENT.email }).onConflict().ignore();
  await createAccount(context, STUDENT);
  for (const friend of FRIENDS) {
    const id = await createAccount(context, friend);
    await syncProgress(context, id, {
      records: historyOf(friend, now),
      utcOffset: deviceZone(now),
    });
    await addFriend(context, id, STUDENT.inviteCode);
    await joinQuest(context, id);
  }
}
