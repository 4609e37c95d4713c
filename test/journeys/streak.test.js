import { addDays } from '@fole/core';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { arriveWith, earnedOn, NOON, streakUntil, TODAY } from '../support/progressFile.js';

const count = (page, days) =>
  page.getByRole('heading', { name: `${days} day streak`, exact: true });

test.beforeEach(({ page }) => page.clock.install({ time: NOON }));

test('the streak screen changes at 1, 7, 30 and 100 days', async ({ page }) => {
  const flames = {
    1: 'A small flame',
    7: 'A tall flame',
    30: 'A blue flame',
    100: 'A flame with a crown',
  };
  for (const [days, name] of Object.entries(flames)) {
    await arriveWith(page, streakUntil(TODAY, days));
    await page.goto('/streak');
    await expect(count(page, days)).toBeVisible();
    await expect(page.getByRole('img', { name })).toBeVisible();
  }

  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByRole('img', { name: /April, goal met/ })).toHaveCount(30);
  await expectAccessible(page);
});

test('a freeze carries the streak over one missed day, and no further', async ({ page }) => {
  await arriveWith(page, {
    ...streakUntil(addDays(TODAY, -1), 5),
    ...earnedOn(TODAY, { leke: 40 }),
  });
  await page.goto('/streak');
  await page.getByRole('button', { name: 'Buy a freeze' }).click();

  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('img', { name: '12 May, frozen' })).toBeVisible();
  await expect(count(page, 5)).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(count(page, 0)).toBeVisible();
  await expect(page.getByText('Best: 5 days')).toBeVisible();
});
