import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  allRecords,
  DAY,
  EMPTY_PROGRESS,
  finishActivity,
  learnerStreak,
  ownedItemIds,
  purchase,
  sameRecord,
  totalXp,
  utcDate,
  utcWeek,
  withRecords,
} from '@fole/core';
import fc from 'fast-check';
import { befriend } from '../../testing/apiClient.js';
import { assertRefused } from '../../testing/assertRefused.js';
import { startTestBackend, WEDNESDAY_NOON as NOW } from '../../testing/testBackend.js';

const { signIn, close } = await startTestBackend();
after(close);

const cardIds = (prefix, length) => Array.from({ length }, (_, n) => `${prefix}-word-${n}`);

class Device {
  progress = EMPTY_PROGRESS;
  synced = {};

  constructor(learner, deviceId) {
    Object.assign(this, { learner, deviceId });
  }

  study({ lessonId, mistakes = 0, daysAgo = 0, wordIds = cardIds(lessonId, 3) }) {
    const moment = { now: NOW - daysAgo * DAY, zone: () => 0, deviceId: this.deviceId };
    const lesson = { kind: 'lesson', lessonId, mistakes, wordIds };
    const { changes, result } = finishActivity(this.progress, lesson, moment);
    this.progress = withRecords(this.progress, changes);
    return result.xp;
  }

  buy({ itemId }) {
    const { ok, changes } = purchase(this.progress, itemId);
    this.progress = withRecords(this.progress, changes);
    return ok;
  }

  async sync({ replyIsLost } = {}) {
    const unsent = Object.entries(allRecords(this.progress)).filter(
      ([key, value]) => !sameRecord(value, this.synced[key]),
    );
    const request = { records: Object.fromEntries(unsent), cursor: this.cursor };
    const { status, body } = await this.learner.call('PUT /progress', request);
    assert.equal(status, 200, body.message);
    if (replyIsLost) return undefined;
    this.progress = withRecords(this.progress, body.records);
    Object.assign(this, { synced: allRecords(this.progress), cursor: body.cursor });
    return body.more ? this.sync() : { request, reply: body };
  }
}

test('three devices that study, buy and sync in any order end equal, with nothing lost or doubled', async () => {
  const step = fc.record({
    device: fc.nat(2),
    action: fc.constantFrom('study', 'study', 'buy', 'sync', 'sync'),
    lessonId: fc.constantFrom('one', 'two', 'three'),
    mistakes: fc.nat(4),
    daysAgo: fc.nat(3),
    itemId: fc.constantFrom('heart-badge', 'bow-tie'),
    replyIsLost: fc.boolean(),
  });
  const watcher = await signIn();

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 60 }),
    async (steps) => {
      const learner = await signIn();
      const devices = ['a', 'b', 'c'].map((id) => new Device(learner, id));
      const bought = new Set();
      let xp = 0;
      let weeklyXp = 0;
      for (const { device, action, ...details } of steps) {
        const outcome = await devices[device][action](details);
        const isThisWeek = utcWeek(NOW - details.daysAgo * DAY) === utcWeek(NOW);
        if (action === 'study') xp += outcome;
        if (action === 'study' && isThisWeek) weeklyXp += outcome;
        if (action === 'buy' && outcome) bought.add(details.itemId);
      }
      for (let round = 0; round < 2; round++)
        await Promise.all(devices.map((device) => device.sync()));

      const [{ progress }, ...others] = devices;
      for (const other of others)
        assert.deepEqual(allRecords(other.progress), allRecords(progress));
      assert.equal(totalXp(progress), xp);
      assert.deepEqual(new Set(ownedItemIds(progress)), bought);

      await befriend(watcher, learner);
      const seen = (await watcher.get('/friends')).friends.find(
        ({ userId }) => userId === learner.id,
      );
      assert.equal(seen.weeklyXp, weeklyXp);
      assert.equal(seen.streak, learnerStreak(progress, utcDate(NOW)).current);
    },
  );
  await fc.assert(property, { numRuns: 20, seed: 7 });
});

test('simultaneous syncs of one account all count', async () => {
  const learner = await signIn();
  const devices = Array.from({ length: 30 }, (_, n) => new Device(learner, `device-${n}`));
  for (const device of devices) device.study({ lessonId: 'one' });
  await Promise.all(devices.map((device) => device.sync()));
  assert.equal((await learner.get('/race')).standings[0].weeklyXp, 30 * 15);
});

test('a long history arrives in pages, and the next lesson still costs under 5 KB each way', async () => {
  const learner = await signIn();
  const [phone, laptop] = [new Device(learner, 'phone'), new Device(learner, 'laptop')];
  for (const lessonId of ['one', 'two', 'three']) {
    phone.study({ lessonId, wordIds: cardIds(lessonId, 900) });
    await phone.sync();
  }
  laptop.study({ lessonId: 'four' });
  await laptop.sync();
  await phone.sync();
  assert.deepEqual(allRecords(laptop.progress), allRecords(phone.progress));

  phone.study({ lessonId: 'five', wordIds: cardIds('five', 20) });
  const { request, reply } = await phone.sync();
  assert.deepEqual(reply.records, {});
  for (const body of [request, (await laptop.sync()).reply])
    assert.ok(JSON.stringify(body).length < 5000);
});

test("nobody reads or writes another's progress", async () => {
  const [owner, other] = [await signIn(), await signIn()];
  await owner.call('PUT /progress', { records: { 'story/mine': true } });
  const records = { 'story/theirs': true };
  assertRefused(
    await other.call('PUT /progress', { records, accountId: owner.id }),
    400,
    /accountId/,
  );
  assert.deepEqual((await other.call('PUT /progress', { records })).body.records, {});
  assert.deepEqual((await owner.call('PUT /progress', {})).body.records, { 'story/mine': true });
});

test('every bad record is named, so that the rest can be sent without them', async () => {
  const learner = await signIn();
  const good = { 'story/first': true };
  const bad = {
    'lesson/one': { stars: 4, attempts: 1, at: NOW },
    'day/2099-01-01': ['met'],
    'earned/2027-03-10/2027-03-08/phone': { xp: 1e9 },
    'card/\0': null,
  };
  const reply = await learner.call('PUT /progress', { records: { ...good, ...bad } });
  assertRefused(reply, 422, /lesson\/one: stars/);
  assert.deepEqual(
    reply.body.rejected.map(({ key }) => key),
    Object.keys(bad),
  );
  assert.match(reply.body.rejected[1].reason, /future/);
  assert.equal((await learner.call('PUT /progress', { records: good })).status, 200);
});

test('a cursor from beyond a restored backup asks the app to start over', async () => {
  const { status, body } = await (await signIn()).call('PUT /progress', { cursor: 40 });
  assert.deepEqual([status, body.error], [409, 'unknown_cursor']);
});
