import { expectAccessible } from '../support/axe.js';
import { button, expect, signIn, test } from '../support/backend.js';
import { catalogue } from '../support/course.js';
import { arriveWith } from '../support/progressFile.js';

const firstPaid = catalogue.units.find(({ level }) => level === 'A2');
const PLACED_IN_A2 = { 'choice/placement': { value: firstPaid.index, at: 1, device: 'earlier' } };

const paidUnit = (page) =>
  page.getByRole('button', { name: new RegExp(`^Unit ${firstPaid.index}\\b`, 'i') });
const hearts = (page, count) => page.getByLabel(`Hearts: ${count}`, { exact: true });

test('a locked unit leads through sign-in to the Paywall, and subscribing opens it', async ({
  page,
  context,
  backend,
}) => {
  await arriveWith(page, PLACED_IN_A2);
  await page.goto('/path');
  await expect(hearts(page, 5)).toBeVisible();
  await paidUnit(page).click();
  await signIn(page, backend);

  await expect(page.getByRole('radio', { name: /Yearly.*Free week.*\$59\.99/i })).toBeChecked();
  await page.getByRole('radio', { name: /Monthly.*\$9\.99/ }).click();
  await expectAccessible(page);
  const bought = (await backend.store.list()).length;
  await button(page, 'Start my free week').dblclick();
  await button(page, 'Continue').click();
  expect(await backend.store.list()).toHaveLength(bought + 1);
  await expect(hearts(page, 200)).toBeVisible();
  await paidUnit(page).click();
  await expect(page).toHaveURL(`/unit/${firstPaid.id}`);

  const store = await context.newPage();
  await store.goto(backend.storeUrl);
  const newest = store.getByRole('article').nth(1);
  for (const [state, words] of [
    ['Active', 'Subscribed'],
    ['Grace', 'Payment problem'],
    ['Expired', 'Subscription ended'],
  ]) {
    await button(newest, state).click();
    await expect(button(newest, state)).toBeDisabled();
    await page.goto('/paywall');
    await expect(page.getByText(words)).toBeVisible();
  }
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText('Free week')).toHaveCount(0);

  await button(newest, 'Active').click();
  await expect(button(newest, 'Active')).toBeDisabled();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('The whole course is open')).toBeVisible();
});

test('a purchase that the server missed opens nothing until it is confirmed, by itself', async ({
  page,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_FAILED/);
  await page.goto('/paywall');
  await signIn(page, backend);
  await page.route('**/api/v1/purchases', (route) => route.abort());
  await button(page, 'Start my free week').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.unroute('**/api/v1/purchases');
  await expect(page.getByText('The whole course is open')).toBeVisible();
});

test('a student is let in once the school has listed the address', async ({
  page,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 403/);
  await arriveWith(page);
  await page.goto('/account');
  await button(page, 'I’m a student').click();
  const email = await signIn(page, backend);
  await button(page, 'Claim student access').click();
  await expect(page.getByRole('alert')).toContainText('isn’t on the school’s student list');
  await expectAccessible(page);

  await backend.db('roster').insert({ email });
  await button(page, 'Claim student access').click();
  await button(page, 'Continue').click();
  await page.goto('/path');
  await expect(hearts(page, 200)).toBeVisible();
});
