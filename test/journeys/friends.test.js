import { utcDate } from '@fole/core';
import { befriend } from '@fole/server/testing/apiClient.js';
import { expectAccessible } from '../support/axe.js';
import { button, expect, signIn, test } from '../support/backend.js';
import { arriveWith, earnedOn, streakUntil } from '../support/progressFile.js';

test.use({ timezoneId: 'UTC' });

const studied = (days, xp) => ({
  ...streakUntil(utcDate(Date.now()), days),
  ...earnedOn(utcDate(Date.now()), { xp }),
});

async function openFriends(page, backend, { name, email, records }) {
  await arriveWith(page, records);
  await page.goto('/friends');
  await button(page, 'Sign in').click();
  await signIn(page, backend, email);
  await page.getByLabel('Display name').fill(name);
  await button(page, 'Save name').click();
}

async function addFriend(page, code) {
  await page.getByLabel('A friend’s invite code').fill(code);
  await button(page, 'Add friend').click();
}

test('two learners become friends, race, cheer once a day and finish a quest', async ({
  page: ana,
  newDevice,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 404/);
  const besa = await newDevice();
  await openFriends(ana, backend, { name: 'Ana', records: studied(2, 80) });
  await openFriends(besa, backend, { name: 'Besa', records: studied(5, 130) });

  await addFriend(ana, 'AAAA AAAA');
  await expect(ana.getByRole('alert')).toContainText('Nobody has that invite code');
  const code = await besa.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();
  await addFriend(ana, code.toLowerCase());
  await expect(button(ana, 'Besa, streak 5 days, 2 together')).toBeVisible();
  await expect(ana.getByRole('listitem')).toHaveText([/Besa130 XP/, /You80 XP/]);

  await button(ana, 'Send a Bravo to Besa').dblclick();
  await expect(button(ana, 'Bravo sent to Besa')).toBeDisabled();
  await button(ana, 'Join the quest').click();
  await expect(ana.getByText('80 of 100 XP')).toBeVisible();
  await ana.reload();
  await expect(button(ana, 'Bravo sent to Besa')).toBeDisabled();

  await button(besa, 'Refresh').click();
  await expect(besa.getByText('Bravo from Ana!')).toBeVisible();
  await button(besa, 'Join the quest').click();
  await expect(besa.getByText('Done! You earned 10 lekë.')).toBeVisible();
  await expectAccessible(besa);

  await besa.getByRole('button', { name: 'Ana, streak' }).click();
  await button(besa, 'Remove friend').click();
  await button(besa, 'Remove Ana').click();
  await expect(besa.getByText('Invite your first friend')).toBeVisible();
  await button(besa, 'Replace invite code').click();
  await button(besa, 'Replace code').click();
  await expect(besa.getByText(code)).toHaveCount(0);
});

test('offline, Friends shows its cache and keeps actions across a restart', async ({
  page,
  context,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED|status of 404/);
  const [ana, besa] = [await backend.signIn(), await backend.signIn()];
  await besa.call('PATCH /account', { displayName: 'Besa' });
  await befriend(ana, besa);
  await openFriends(page, backend, { name: 'Ana', email: ana.email });
  await expect.poll(() => ana.get('/account')).toHaveProperty('displayName', 'Ana');

  // Only the server is cut off, since the page itself has to load again.
  await context.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
  await button(page, 'Send a Bravo to Besa').click();
  await addFriend(page, 'AAAAAAAA');
  await expect(page.getByText(/2 actions are waiting/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Last updated .*2 actions are waiting/)).toBeVisible();
  await expect(button(page, 'Bravo sent to Besa')).toBeDisabled();
  expect((await besa.get('/friends')).bravos).toEqual([]);

  await context.unroute('**/api/v1/**');
  await expect(
    page.getByText('AAAAAAAA was not added. Nobody has that invite code.'),
  ).toBeVisible();
  await expect(page.getByText('Last updated')).toHaveCount(0);
  expect((await besa.get('/friends')).bravos).toHaveLength(1);
});
