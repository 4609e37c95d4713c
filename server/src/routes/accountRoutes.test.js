import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { befriend } from '../../testing/apiClient.js';
import { assertRefused } from '../../testing/assertRefused.js';
import { dumpDatabase, startTestBackend } from '../../testing/testBackend.js';

const backend = await startTestBackend();
after(backend.close);

test('a display name is tidied and kept as text', async () => {
  const learner = await backend.signIn();
  const rename = (displayName) => learner.call('PATCH /account', { displayName });
  assert.equal((await rename('  Drite\u0308 \n Çela ')).body.displayName, 'Dritë Çela');
  assert.equal((await rename(`<b>O'Neil?</b> :id`)).body.displayName, `<b>O'Neil?</b> :id`);
  assertRefused(await rename(' '), 400, /displayName: Enter the name/);
  assertRefused(await rename('x'.repeat(31)), 400, /at most 30/);
  assertRefused(await rename('ana@example.com'), 400, /e-mail address/);
  assertRefused(await rename('Ana\0'), 400, /can be seen/);
});

test('deleting an account removes its data, sign-ins and friendships', async () => {
  const [leaver, friend] = [await backend.signIn(), await backend.signIn()];
  const otherDevice = await backend.signIn(leaver.email);
  await befriend(leaver, friend);
  await leaver.call('POST /bravo', { toUserId: friend.id });
  await leaver.call('PUT /progress', { records: { 'story/first': true } });
  await leaver.call(
    'POST /purchases',
    await backend.store.buy({ shopper: 'a', planId: 'monthly' }),
  );
  await backend.requestCode(leaver.email);

  assert.equal((await leaver.call('DELETE /account')).status, 204);

  assertRefused(await otherDevice.call('GET /friends'), 401, /sign in/);
  const { friends, bravos } = await friend.get('/friends');
  assert.deepEqual([friends, bravos], [[], []]);
  const stored = await dumpDatabase(backend.db);
  assert.ok(!stored.includes(leaver.id) && !stored.includes(leaver.email));
  const returned = await backend.signIn(leaver.email);
  assert.deepEqual((await returned.call('PUT /progress', {})).body.records, {});
});
