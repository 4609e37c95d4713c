import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, utcDate } from '@fole/core';
import { assertRefused } from '../../testing/assertRefused.js';
import { startTestBackend } from '../../testing/testBackend.js';
import * as roster from '../models/roster.js';

const { signIn, store, db, time, close } = await startTestBackend();
after(close);

const buy = () => store.buy({ shopper: 'shopper', planId: 'monthly', freeWeek: true });
const statusOf = async (learner) => (await learner.get('/entitlement')).status;
const inDays = (days) => new Date(time.now + days * DAY).toISOString();

async function subscriber() {
  const [learner, purchase] = [await signIn(), await buy()];
  await learner.call('POST /purchases', purchase);
  return { ...learner, ...purchase };
}

test('a subscription starts with a free week, then follows the store', async () => {
  const learner = await signIn();
  assert.equal((await learner.get('/entitlement')).freeWeekAvailable, true);
  const { receipt } = await buy();
  assert.deepEqual((await learner.call('POST /purchases', { receipt })).body, {
    status: 'trial',
    expiresAt: inDays(7),
    source: 'store',
    freeWeekAvailable: false,
  });
  for (const state of ['active', 'grace', 'expired', 'active']) {
    await store.move(receipt, state);
    assert.equal(await statusOf(learner), state);
  }
  await store.move(receipt, 'failed');
  assert.equal(await statusOf(learner), 'expired');
});

test('a trial, a paid month and a grace period each run out', async () => {
  const learner = await subscriber();
  for (const state of ['trial', 'active', 'grace']) {
    await store.move(learner.receipt, state);
    time.now = Date.parse((await learner.get('/entitlement')).expiresAt);
    assert.equal(await statusOf(learner), 'expired');
  }
});

test("access is never taken on the app's word", async () => {
  const learner = await signIn();
  const active = { status: 'active', expiresAt: inDays(30) };
  assertRefused(
    await learner.call('POST /purchases', { receipt: 'made-up', ...active }),
    422,
    /did not confirm/,
  );
  assertRefused(await learner.call('PUT /progress', { entitlement: active }), 400, /entitlement/);
  assertRefused(
    await learner.call('PUT /progress', { records: { entitlement: active } }),
    422,
    /not a kind of progress/,
  );
  await learner.call('PATCH /account', { displayName: 'Ana', claimed_student: true });
  assert.equal(await statusOf(learner), 'free');
});

test('a purchase belongs to one account, even when two claim it at once', async () => {
  const learners = [await signIn(), await signIn()];
  const purchase = await buy();
  const replies = await Promise.all(learners.map(({ call }) => call('POST /purchases', purchase)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual((await Promise.all(learners.map(statusOf))).sort(), ['free', 'trial']);
});

test('an account gets one free week', async () => {
  const learner = await subscriber();
  time.now += 8 * DAY;
  const second = await buy();
  assert.equal((await learner.call('POST /purchases', second)).body.status, 'expired');
  await store.move(second.receipt, 'active');
  assert.equal(await statusOf(learner), 'active');
});

test('while the store is down, nobody is told that they have expired', async (t) => {
  const learner = await subscriber();
  t.mock.method(store, 'confirm', () => Promise.reject(new Error('down')));
  assert.equal(await statusOf(learner), 'trial');
  time.now += 8 * DAY;
  assertRefused(await learner.call('GET /entitlement'), 503, /store isn’t answering/);
  assertRefused(await learner.call('POST /purchases', await buy()), 503, /purchase is safe/);
});

test('student access runs 30 days, and renews while the address is on the roster', async () => {
  const [student, other] = [await signIn(), await signIn()];
  await roster.replace(db, [{ email: student.email, endsOn: null }]);
  assertRefused(
    await other.call('POST /student/claim', { email: student.email }),
    403,
    /student list/,
  );

  const { body } = await student.call('POST /student/claim');
  assert.deepEqual([body.status, body.source, body.expiresAt], ['student', 'school', inDays(30)]);
  time.now += 45 * DAY;
  assert.equal((await student.get('/entitlement')).expiresAt, inDays(30));
  await roster.replace(db, []);
  assert.equal(await statusOf(student), 'expired');
});

test("student access ends with the roster's end date, and a subscription takes over", async () => {
  const student = await signIn();
  const endsOn = utcDate(time.now);
  await roster.replace(db, [{ email: student.email, endsOn }]);
  assert.equal(
    (await student.call('POST /student/claim')).body.expiresAt,
    `${endsOn}T23:59:59.999Z`,
  );
  time.now += DAY;
  assert.equal(await statusOf(student), 'expired');
  assertRefused(await student.call('POST /student/claim'), 403, /has ended/);
  assert.equal((await student.call('POST /purchases', await buy())).body.status, 'trial');
});
