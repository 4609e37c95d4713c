import { packPaths } from '@fole/core';
import { expectAccessible } from '../support/axe.js';
import { readPack, unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';
import { continueButton, giveReason, playItems, startFromZero, today } from '../support/learner.js';

const bank = readPack(packPaths.levelTest);
const unitCard = (page, index) =>
  page.getByRole('button', { name: new RegExp(`^Unit ${index}\\b`) });

test('a new learner who skips the test gets unit 1 and three things to do today', async ({
  page,
}) => {
  await startFromZero(page);
  await expect(today(page).getByRole('button')).toHaveText([/Lesson/, /Talk/, /Review/]);
  await expect(unitCard(page, 25).getByRole('img', { name: 'Locked' })).toBeVisible();
  await expectAccessible(page);

  await unitCard(page, 1).click();
  await expect(page.getByRole('button', { name: unitAt(1).lessons[0].title })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await expect(today(page)).toBeVisible();
});

test('nine right answers place a guest in A2, with a Today from late A1', async ({ page }) => {
  await giveReason(page, 'My roots');
  await page.getByRole('button', { name: 'Take the level test' }).click();
  const asked = await playItems(page, Object.values(bank).flat(), 9);
  expect(bank.earlyA1).toEqual(expect.arrayContaining(asked.slice(0, 5)));
  expect(bank.lateA1).toEqual(expect.arrayContaining(asked.slice(5)));
  for (const question of [10, 11, 12]) {
    await expect(page.getByText(`Question ${question} of 12`)).toBeVisible();
    await page.getByRole('button', { name: "I don't know" }).click();
  }

  await expect(page.getByRole('heading', { name: 'You start at A2' })).toBeVisible();
  await continueButton(page).click();
  await expect(page.getByText('Your place in A2 is kept')).toBeVisible();
  await expect(today(page)).toContainText(unitAt(7).lessons[0].title);
  await expect(unitCard(page, 3)).toHaveAccessibleName(/Skipped.*0 of 3 stars/);
  await expect(page.getByRole('button', { name: 'Hearts: 5' })).toBeVisible();
});
