import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import {
  arriveWith,
  earnedOn,
  loadFile,
  NOON,
  streakUntil,
  TODAY,
} from '../support/progressFile.js';

const reminderSwitch = (page) => page.getByRole('switch', { name: 'Daily reminder' });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

/** Allows notifications, and returns a way to ask on which days of the month they were shown. */
async function watchNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.clock.install({ time: NOON });
  await page.addInitScript(() => {
    globalThis.notified = [];
    globalThis.Notification = class extends globalThis.Notification {
      constructor(...message) {
        super(...message);
        globalThis.notified.push(new Date().getDate());
      }
    };
  });
  return () => page.evaluate(() => globalThis.notified);
}

async function remindInTwoMinutes(page) {
  await page.clock.setSystemTime(NOON);
  await reminderSwitch(page).click();
  await page.getByLabel('Reminder time').fill('12:02');
}

test('a reminder set two minutes ahead arrives', async ({ page }) => {
  const notified = await watchNotifications(page);
  await arriveWith(page);
  await remindInTwoMinutes(page);
  expect(await notified()).toEqual([]);

  await page.clock.fastForward('02:00');
  await expect.poll(notified).toEqual([12]);
});

test('no reminder comes once the goal is met, and tomorrow’s still does', async ({ page }) => {
  const notified = await watchNotifications(page);
  await arriveWith(page, streakUntil(TODAY, 1));
  await remindInTwoMinutes(page);

  await page.clock.fastForward('02:00');
  await page.clock.fastForward('23:58:00');
  await page.clock.fastForward('02:00');
  await expect.poll(notified).toEqual([13]);
});

test('choices outlast a reload, and a denied reminder says where to enable it', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await page.goto('/settings');
  const choices = ['50 XP', 'Faster', 'Dark'];
  for (const name of choices) await radio(page, name).click();
  await page.getByRole('switch', { name: 'Relaxed mode' }).click();
  await reminderSwitch(page).click();
  await expect(page.getByText('enable in system settings')).toBeVisible();
  await expect(reminderSwitch(page)).not.toBeChecked();
  await expectAccessible(page);

  const favicon = () => page.locator('link[rel="icon"]').getAttribute('href');
  const classic = await favicon();
  await page.getByRole('button', { name: 'App icon' }).click();
  await expect(page.getByRole('radio')).toHaveCount(14);
  await radio(page, 'Hero').click();
  await page.getByRole('button', { name: 'Use this icon' }).click();
  await expect.poll(favicon).not.toBe(classic);
  const hero = await favicon();
  await expectAccessible(page);

  await page.goto('/settings');
  for (const name of choices) await expect(radio(page, name)).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Relaxed mode' })).toBeChecked();
  expect(await favicon()).toBe(hero);

  await page.getByRole('button', { name: 'About Fole' }).click();
  await expect(page.getByText('written by a language model')).toBeVisible();
  await radio(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'No ads, no tracking' })).toBeVisible();
});

test('progress moves to another device in a file, and a damaged file changes nothing', async ({
  page,
  newDevice,
}) => {
  await arriveWith(page, earnedOn('2026-03-04', { leke: 70 }));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save progress to a file' }).click();
  const file = await readFile(await (await download).path(), 'utf8');

  const other = await newDevice();
  for (const [content, says, balance] of [
    [file.slice(0, -9), 'damaged or cut short', '0 lekë'],
    [file, 'Progress loaded', '70 lekë'],
    [file, 'Progress loaded', '70 lekë'],
  ]) {
    await other.goto('/settings');
    await loadFile(other, content);
    await expect(other.getByText(says)).toBeVisible();
    await other.goto('/shop');
    await expect(other.getByText(balance, { exact: true })).toBeVisible();
  }
});
