import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { MINUTE } from '@fole/core';
import { newEmail } from '../testing/apiClient.js';
import { assertRefused } from '../testing/assertRefused.js';
import { startTestBackend } from '../testing/testBackend.js';
import { apiRoutes } from './routes/index.js';

const onMail = mock.fn();
const backend = await startTestBackend({ onMail });
const learner = await backend.signIn();
after(backend.close);

const ROUTES = apiRoutes.stack
  .flatMap(({ handle }) => handle.stack ?? [])
  .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);

test('only sign-in and the packs answer without a valid token', async () => {
  for (const token of [undefined, 'made-up']) {
    const open = [];
    for (const route of ROUTES) {
      if ((await backend.call(route, undefined, token)).status !== 401) open.push(route);
    }
    assert.deepEqual(open, [
      'POST /auth/code',
      'POST /auth/verify',
      'GET /packs',
      'GET /packs/files/:checksum',
    ]);
  }
});

test('a malformed or oversized request is named', async () => {
  assertRefused(await learner.call('PUT /progress', '{"records":'), 400, /not a valid JSON/);
  assertRefused(await learner.call('PUT /progress', '[]'), 400, /must be a JSON object/);
  assertRefused(
    await learner.call('PUT /progress', { records: 'x'.repeat(300_000) }),
    413,
    /256 KB/,
  );
  const records = Object.fromEntries(Array.from({ length: 1001 }, (_, n) => [`story/${n}`, true]));
  assertRefused(
    await learner.call('PUT /progress', { records }),
    400,
    /records: send at most 1000/,
  );
  assertRefused(await learner.call('DELETE /friends/%E0'), 400, /unreadable/);
  assertRefused(await learner.call('DELETE /friends/7'), 400, /userId/);
  assertRefused(await learner.call('GET /nothing'), 404, /no such call/);
});

test('no field takes a value of the wrong kind', async () => {
  const fields = {
    'POST /auth/code': 'email',
    'POST /auth/verify': 'email',
    'PATCH /account': 'displayName',
    'POST /purchases': 'receipt',
    'POST /friends': 'inviteCode',
    'POST /bravo': 'toUserId',
    'PUT /progress': 'cursor',
  };
  const values = [
    '',
    -1,
    1e30,
    true,
    [],
    {},
    'a\0b',
    'x\ud800',
    'a@example.com\r\nBcc: b@example.com',
  ];
  for (const [route, field] of Object.entries(fields)) {
    for (const value of values) {
      assertRefused(await learner.call(route, { [field]: value }), 400, new RegExp(`^${field}: `));
    }
  }
});

test('when mail fails, the old code still works, a retry need not wait, and no address is logged', async () => {
  const email = newEmail();
  const code = await backend.requestCode(email);
  backend.time.now += MINUTE;
  for (let attempt = 0; attempt < 2; attempt++) {
    onMail.mock.mockImplementationOnce(({ to }) => Promise.reject(new Error(`No mailbox ${to}`)));
    assertRefused(
      await backend.call('POST /auth/code', { email }),
      503,
      /couldn’t send the e-mail/,
    );
  }
  assert.equal((await backend.call('POST /auth/verify', { email, code })).status, 200);
  assert.match(backend.logs.join(), /mail_unavailable/);
  assert.doesNotMatch(backend.logs.join(), /example\.com/);
});

test('a mail server or a database that hangs is given up on, and nothing is half saved', async () => {
  const records = { 'earned/2027-03-10/2027-03-08/phone': { xp: 15 } };
  onMail.mock.mockImplementationOnce(() => new Promise(() => {}));
  await backend.db.transaction(async (blocker) => {
    await blocker.raw('lock table progress_records in exclusive mode');
    const [sync, mail] = await Promise.all([
      learner.call('PUT /progress', { records }),
      backend.call('POST /auth/code', { email: newEmail() }),
    ]);
    assertRefused(sync, 503, /database/);
    assertRefused(mail, 503, /e-mail/);
  });
  await learner.call('PUT /progress', { records });
  assert.equal((await learner.get('/race')).standings[0].weeklyXp, 15);
});
