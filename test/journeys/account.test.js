import { MINUTE } from '@fole/core';
import { newEmail, otherThan } from '@fole/server/testing/apiClient.js';
import { expectAccessible } from '../support/axe.js';
import { askForCode, button, codeField, expect, signIn, test } from '../support/backend.js';
import { unitAt } from '../support/course.js';
import { playItems, today } from '../support/learner.js';
import { arriveWith } from '../support/progressFile.js';

const unit = unitAt(1);
const [first, second] = unit.lessons;
const TWO_STARS = { [`lesson/${first.id}`]: { stars: 2, attempts: 1, at: 1 } };

const recordsOf = async (learner) => (await learner.call('PUT /progress', {})).body.records;

async function expectStars(page, count) {
  await page.goto(`/unit/${unit.id}`);
  await expect(page.getByRole('img', { name: `${count} of 3 stars` }).first()).toBeVisible();
}

async function signInFromAccount(page, backend, email) {
  await page.goto('/account');
  await button(page, 'Sign in').click();
  await signIn(page, backend, email);
  await expect(page.getByText('Progress is synced')).toBeVisible();
}

test('after five wrong codes a new one signs in, and the stars reach a second device', async ({
  page,
  backend,
  newDevice,
  allowConsoleError,
}) => {
  allowConsoleError(/status of (401|429)/);
  const email = newEmail();
  await page.clock.install();
  await arriveWith(page, TWO_STARS);
  await page.goto('/account');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill('ana@example');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expectAccessible(page);

  await askForCode(page, ` ${email.toUpperCase()}`);
  for (const words of ['Incorrect code. 4', '3 tries', '2 tries', '1 try', 'request a new code']) {
    await page.keyboard.type(otherThan(backend.codeSentTo(email)));
    await expect(page.getByRole('alert')).toContainText(words);
  }
  await expect(page.getByRole('button', { name: /Request new code in \d+ s/ })).toBeDisabled();
  await expectAccessible(page);

  backend.skipMinute();
  await page.clock.fastForward(MINUTE);
  await button(page, 'Request new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await codeField(page).fill(backend.codeSentTo(email).replace(/.../, '$& '));
  await expect(page.getByText('Progress is synced')).toBeVisible();
  await expectAccessible(page);
  await expectStars(page, 2);

  const laptop = await newDevice();
  await laptop.goto('/');
  await button(laptop, 'I already have an account').click();
  await signIn(laptop, backend, email);
  await today(laptop).getByRole('button', { name: 'Lesson' }).click();
  await playItems(laptop, second.items);
  const learner = await backend.signIn(email);
  await expect.poll(() => recordsOf(learner)).toHaveProperty([`lesson/${second.id}`, 'stars'], 3);
  await expectStars(page, 3);
});

test("unsynced progress waits for its owner, and never reaches the device's next account", async ({
  page,
  context,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_FAILED/);
  const [owner, other] = [await backend.signIn(), await backend.signIn()];
  await signInFromAccount(page, backend, owner.email);
  await context.route('**/api/v1/progress', (route) => route.abort());
  await arriveWith(page, TWO_STARS);
  await page.goto('/account');
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('waits on this device');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  await context.unroute('**/api/v1/progress');

  await signInFromAccount(page, backend, other.email);
  expect(await recordsOf(other)).toEqual({});
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/welcome');

  await signInFromAccount(page, backend, owner.email);
  expect(await recordsOf(owner)).toMatchObject(TWO_STARS);
});

test('deleting an account keeps the progress on the device, unless asked to clear it', async ({
  page,
  backend,
}) => {
  const learner = await backend.signIn();
  await arriveWith(page, TWO_STARS);
  await signInFromAccount(page, backend, learner.email);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('Cancel that in your app store');
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('You are a guest')).toBeVisible();
  expect((await learner.call('GET /account')).status).toBe(401);
  await expectStars(page, 2);

  await signInFromAccount(page, backend, learner.email);
  await button(page, 'Delete account').click();
  await page.getByRole('switch', { name: 'Keep my progress' }).click();
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/welcome');
});
