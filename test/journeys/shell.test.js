import { expectAccessible } from '../support/axe.js';
import { unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';

for (const [colorScheme, heading] of [
  ['light', 'rgb(43, 97, 110)'],
  ['dark', 'rgb(167, 203, 211)'],
]) {
  test(`Welcome fits a small phone in the system's ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/');

    await expect(page.getByRole('heading', { name: 'Fole' })).toHaveCSS('color', heading);
    await expect(page.getByRole('img', { name: 'Pupla' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Start' })).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
}

test('a mistyped link offers a way to the start, by keyboard too', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('button', { name: 'Go to the start' })).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Fole' })).toBeVisible();
});

test('a screen that fails to load can be tried again', async ({ page, allowConsoleError }) => {
  allowConsoleError(/Guidebook-/);
  await page.route('**/Guidebook-*.js', (route) => route.abort());
  await page.goto(`/guidebook/${unitAt(1).id}`);
  await expect(page.getByText('Your progress is safe.')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('table').first()).toBeVisible();
});
