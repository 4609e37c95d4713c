import { expectAccessible } from '../support/axe.js';
import { unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';
import { continueButton, playItems, today } from '../support/learner.js';
import { arriveWith, earnedOn, NOON, TODAY } from '../support/progressFile.js';

const [{ items }, nextLesson] = unitAt(1).lessons;
const button = (within, name) => within.getByRole('button', { name });
const crowned = (within) => within.getByRole('img', { name: 'Pupla, wearing Flower crown' });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test.beforeEach(({ page }) => page.clock.install({ time: NOON }));

test('the flower crown is refused at 40 lekë, bought after a lesson, and worn everywhere', async ({
  page,
}) => {
  // One more faultless lesson then finishes the day's lesson quest, whichever it is.
  await arriveWith(page, earnedOn(TODAY, { leke: 40, xp: 10, lessons: 1, stars: 2 }));
  await button(page, 'Back').click();
  const fitting = page.getByRole('dialog', { name: 'Flower crown' });

  await button(page, 'Flower crown, 50 lekë').click();
  await expect(crowned(fitting)).toBeVisible();
  await button(fitting, 'Buy for 50 lekë').click();
  await expect(fitting.getByRole('alert')).toContainText('You need 10 more lekë');
  await expect(fitting.getByText('40 lekë')).toBeVisible();
  await expectAccessible(page);
  await button(fitting, 'Not now').click();
  await expect(crowned(page)).toBeHidden();

  await openTab(page, 'Path');
  await button(today(page), 'Lesson').click();
  await playItems(page, items);
  await continueButton(page).click();
  await expect(page.getByRole('heading', { name: 'You started a streak!' })).toBeVisible();
  await page.keyboard.press('Enter');

  await openTab(page, 'Profile');
  await expect(page.getByRole('img', { name: 'Stars: 3' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Wednesday: 25 XP, goal met' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Flower crown, 50 lekë').click();
  await button(fitting, 'Buy for 50 lekë').click();
  await expect(fitting.getByText('3 lekë', { exact: true })).toBeVisible();
  await page.keyboard.press('Escape');

  await openTab(page, 'Path');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await expect(crowned(page)).toBeVisible();
  await expect(crowned(page).locator('canvas')).toBeVisible();
  await button(page, /^Unit 1 /).click();
  await button(page, nextLesson.title).click();
  await expect(crowned(page)).toBeVisible();
});

test('a double tap buys once, and an item can be taken off and worn again', async ({ page }) => {
  await arriveWith(page, earnedOn(TODAY, { leke: 200 }));
  await page.goto('/shop');
  const fitting = page.getByRole('dialog');

  await button(page, 'Buy a freeze for 40 lekë').dblclick();
  await expect(page.getByText('1 of 2 held')).toBeVisible();
  await button(page, 'Plis, 80 lekë').click();
  await button(fitting, 'Buy for 80 lekë').dblclick();
  await expect(fitting.getByText('80 lekë', { exact: true })).toBeVisible();

  await button(fitting, 'Take it off').click();
  await expect(page.getByRole('img', { name: 'Pupla', exact: true })).toBeVisible();
  await button(page, 'Plis, Owned').click();
  await button(fitting, 'Wear it').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Plis, Wearing')).toBeVisible();
  await expectAccessible(page);
});

test('without her animation engine Pupla keeps still, and no other site is asked for it', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/\.wasm/);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.route('**/*.wasm', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/shop')]);

  await button(page, 'Flower crown, 50 lekë').click();
  await expect(crowned(page).locator('svg')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
});
