import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@fole/core';
import { newEmail, otherThan } from '../../testing/apiClient.js';
import { assertRefused } from '../../testing/assertRefused.js';
import { dumpDatabase, startTestBackend } from '../../testing/testBackend.js';

const backend = await startTestBackend();
const { call, requestCode, signIn, time } = backend;
after(backend.close);

const ask = (email) => call('POST /auth/code', { email });
const verify = (email, code) => call('POST /auth/verify', { email, code });

test('a mailed code signs in once, however the address and code are typed', async () => {
  await ask('  Ana.Hoxha@Example.COM ');
  const code = backend.codeSentTo('ana.hoxha@example.com');
  const { status, body } = await verify(
    'ANA.hoxha@example.com',
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  assert.equal(status, 200);
  assert.equal(body.account.email, 'ana.hoxha@example.com');
  assert.equal(body.entitlement.status, 'free');
  assert.deepEqual((await call('GET /account', undefined, body.token)).body, body.account);
  assertRefused(await verify('ana.hoxha@example.com', code), 401, /request a new code/);
});

test('the fifth failure uses the code up, and a new code works', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  for (const left of [4, 3, 2, 1]) {
    assertRefused(await verify(email, otherThan(code)), 401, new RegExp(`Incorrect code. ${left}`));
  }
  assertRefused(await verify(email, otherThan(code)), 429, /request a new code/);
  assertRefused(await verify(email, code), 429, /request a new code/);
  time.now += MINUTE;
  assert.equal((await verify(email, await requestCode(email))).status, 200);
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const codes = [await requestCode(early), await requestCode(late)];
  time.now += 10 * MINUTE - 1;
  assert.equal((await verify(early, codes[0])).status, 200);
  time.now += 1;
  assertRefused(await verify(late, codes[1]), 401, /expired/);
});

test('a resend waits 60 seconds, and replaces the code', async () => {
  const email = newEmail();
  const first = await requestCode(email);
  time.now += 45_000;
  const early = await ask(email);
  assertRefused(early, 429, /in 15 s/);
  assert.equal(early.headers.get('Retry-After'), '15');
  time.now += 15_000;
  const second = await requestCode(email);
  if (first !== second) assertRefused(await verify(email, first), 401, /Incorrect/);
  assert.equal((await verify(email, second)).status, 200);
});

test('simultaneous requests mail one code', async () => {
  const email = newEmail();
  await Promise.all(Array.from({ length: 10 }, () => ask(email)));
  assert.equal(backend.mail.messages.filter(({ to }) => to === email).length, 1);
});

test('an address gets 20 failures a day across codes', async () => {
  const email = newEmail();
  let code;
  for (let failure = 0; failure < 20; failure++) {
    time.now += MINUTE;
    if (failure % 4 === 0) code = await requestCode(email);
    assert.equal((await verify(email, otherThan(code))).status, 401);
  }
  assertRefused(await verify(email, code), 429, /Too many incorrect codes were entered/);
  assertRefused(await ask(email), 429, /Try again in/);
});

test('sends are limited by address', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 10; sent++, time.now += MINUTE) await requestCode(email);
  assertRefused(await ask(email), 429, /sent to this address/);
});

test('sends are limited by caller, who is named only by a trusted proxy', async (t) => {
  async function statusesFrom(proxyHops, callers) {
    const { apiUrl, close } = await startTestBackend({
      settings: { codesPerCaller: 1, proxyHops },
    });
    t.after(close);
    const statuses = [];
    for (const caller of callers) {
      const { status } = await fetch(`${apiUrl}/api/v1/auth/code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': caller },
        body: JSON.stringify({ email: newEmail() }),
      });
      statuses.push(status);
    }
    return statuses;
  }
  const callers = ['192.0.2.1', '2001:db8::1', '2001:db8::2'];
  assert.deepEqual(await statusesFrom(0, callers), [200, 429, 429]);
  assert.deepEqual(await statusesFrom(1, callers), [200, 200, 429]);
});

test('no reply tells whether an account exists', async () => {
  async function repliesTo(email) {
    const replies = [await verify(email, '123456'), await ask(email), await ask(email)];
    replies.push(await verify(email, otherThan(backend.codeSentTo(email))));
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const { email } = await signIn();
  assert.deepEqual(await repliesTo(email), await repliesTo(newEmail()));
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await signIn();
  const code = await requestCode(newEmail());
  const stored = await dumpDatabase(backend.db);
  assert.ok(!stored.includes(token) && !stored.includes(`"${code}"`));
});

test('signing out ends only that sign-in', async () => {
  const phone = await signIn();
  const laptop = await signIn(phone.email);
  assert.equal((await phone.call('DELETE /auth/session')).status, 204);
  assertRefused(await phone.call('GET /account'), 401, /sign in again/);
  assert.equal((await laptop.get('/account')).id, phone.id);
});
