import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { after, mock, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createScratchDatabase } from '../dev/server/localDatabase.js';
import { startMailCatcher } from '../dev/server/mailCatcher.js';
import { apiClient, befriend, newEmail, otherThan } from './testing/apiClient.js';
import { assertRefused } from './testing/assertRefused.js';

const ENTRY = fileURLToPath(new URL('index.js', import.meta.url));

const onMail = mock.fn();
const mail = await startMailCatcher(onMail);
const database = await createScratchDatabase();
const children = [];

// Run outside the project, where no .env of a developer's can reach it.
const optionsWith = (env) => ({
  cwd: tmpdir(),
  env: {
    ...process.env,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'fole@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    ...env,
  },
});

async function startRelease(databaseUrl = database.url) {
  const child = spawn(process.execPath, [ENTRY], optionsWith({ DATABASE_URL: databaseUrl }));
  children.push(child);
  const [line] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')]);
  assert.match(String(line), /listening/);
  const url = `http://127.0.0.1:${JSON.parse(line).port}`;
  return { child, url, ...apiClient(url, mail) };
}

after(async () => {
  for (const child of children) child.kill();
  await mail.close();
  await database.drop();
});

// Started together on an empty database, as two copies are on a first deploy.
const copies = await Promise.all([startRelease(), startRelease()]);

const onBoth = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, n) => call(copies[n % 2])));

test('it names every missing or wrong setting', () => {
  const env = { DATABASE_URL: '', SMTP_URL: 'mail.example.com', MAIL_FROM: '', PORT: 'http' };
  const { status, stderr } = spawnSync(process.execPath, [ENTRY], optionsWith(env));
  assert.equal(status, 1);
  assert.match(
    String(stderr),
    /DATABASE_URL is not set.*SMTP_URL must.*MAIL_FROM is not set.*PORT must/s,
  );
});

test('50 simultaneous guesses at two processes get 5 tries', async () => {
  const email = newEmail();
  const code = await copies[0].requestCode(email);
  const replies = await onBoth(50, ({ call }) =>
    call('POST /auth/verify', { email, code: otherThan(code) }),
  );
  const judged = replies.filter(({ status }) => status !== 429);
  assert.deepEqual(judged.map(({ body }) => body.triesLeft).sort(), [1, 2, 3, 4]);
  assertRefused(await copies[1].call('POST /auth/verify', { email, code }), 429, /new code/);
});

test('a code sent to two processes at once signs in once', async () => {
  const email = newEmail();
  const code = await copies[0].requestCode(email);
  const replies = await onBoth(4, ({ call }) => call('POST /auth/verify', { email, code }));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401, 401]);
});

test('simultaneous Bravos at two processes deliver one', async () => {
  const [ana, besa] = await onBoth(2, ({ signIn }) => signIn());
  await befriend(ana, besa);
  const replies = await onBoth(20, ({ call }) =>
    call('POST /bravo', { toUserId: besa.id }, ana.token),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
  assert.equal((await besa.get('/friends')).bravos.length, 1);
});

test('the release confirms no purchase', async () => {
  const learner = await copies[0].signIn();
  assertRefused(await learner.call('POST /purchases', { receipt: 'any' }), 422, /did not confirm/);
});

test('health follows the database, and the server outlives it', async () => {
  const doomed = await createScratchDatabase();
  const server = await startRelease(doomed.url);
  const learner = await server.signIn();
  assert.deepEqual(await (await fetch(`${server.url}/health`)).json(), {
    status: 'ok',
    database: 'up',
  });
  await doomed.drop();
  assert.equal((await fetch(`${server.url}/health`)).status, 503);
  assertRefused(await learner.call('GET /friends'), 503, /can’t reach its database/);
});

test('it finishes its requests on SIGTERM', async () => {
  const { child, call } = await startRelease();
  const exited = once(child, 'exit');
  onMail.mock.mockImplementationOnce(async () => {
    child.kill('SIGTERM');
    await once(child.stdout, 'data');
  });
  assert.equal((await call('POST /auth/code', { email: newEmail() })).status, 200);
  assert.deepEqual(await exited, [0, null]);
});
