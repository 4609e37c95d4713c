import { foldLetters } from '@fole/core';
import { expectAccessible } from '../support/axe.js';
import { unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';
import * as learner from '../support/learner.js';
import { listenTo } from '../support/listen.js';

const { answer, checkButton, continueButton, playItems, shownItem, tileIn, today } = learner;
const [{ items }, secondLesson] = unitAt(1).lessons;
const image = (page, name) => page.getByRole('img', { name, exact: true });

async function openFirstLesson(page) {
  await learner.startFromZero(page);
  await today(page).getByRole('button', { name: 'Lesson' }).click();
}

test('a faultless lesson is heard, flashes at five in a row and earns three stars', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const heard = await listenTo(page);
  await openFirstLesson(page);
  await expect.poll(async () => (await heard())[0]?.seconds).toBeGreaterThan(0.2);
  await expectAccessible(page);

  const flashes = await page.evaluateHandle(() => {
    const seen = new Set();
    const note = () => seen.add(globalThis.document.querySelector('[aria-label^="Lightning"]'));
    new globalThis.MutationObserver(note).observe(globalThis.document.body, {
      childList: true,
      subtree: true,
    });
    return seen;
  });
  const flashed = () =>
    flashes.evaluate((seen) => [...seen].filter(Boolean).map((node) => node.ariaLabel));
  await playItems(page, items, 4);
  expect(await flashed()).toEqual([]);
  await playItems(page, items, 2);
  expect(await flashed()).toEqual(['Lightning: 5 in a row']);

  await playItems(page, items, items.length - 6);
  for (const figure of ['3 of 3 stars', '15 XP', '3 lekë'])
    await expect(image(page, figure)).toBeVisible();
  await expectAccessible(page);

  await continueButton(page).click();
  await expect(page.getByRole('button', { name: /^Unit 1 .*3 of 3 stars/ })).toBeVisible();
  await expect(today(page).getByRole('button', { name: /^Lesson.*Done/ })).toBeVisible();
});

test('a mistake is corrected, survives closing the app and returns until it is right', async ({
  page,
}) => {
  await openFirstLesson(page);
  await playItems(page, items, 1);
  await answer(page, await shownItem(page, items), { right: false });
  await expect(page.getByRole('alert').filter({ hasText: 'The right answer' })).toContainText(
    items[1].phrase.english,
  );
  await expectAccessible(page);

  await page.reload();
  await expect(image(page, 'Hearts: 4')).toBeVisible();
  const asked = await playItems(page, items, items.length - 1);
  expect(asked).toEqual([...items.slice(2, 5), items[1], ...items.slice(5)]);
  for (const figure of ['2 of 3 stars', '10 XP']) await expect(image(page, figure)).toBeVisible();
});

test('the last heart stops the lesson, and relaxed mode carries on from there', async ({
  page,
}) => {
  await openFirstLesson(page);
  await playItems(page, items, 4, { right: false });
  await expect(image(page, 'Hearts: 1')).toBeVisible();
  await answer(page, await shownItem(page, items), { right: false });

  const sheet = page.getByRole('dialog', { name: 'Out of hearts' });
  await sheet.getByRole('button', { name: 'Wait for a refill' }).click();
  await today(page).getByRole('button', { name: 'Lesson' }).click();
  await sheet.getByRole('button', { name: 'Switch to relaxed mode' }).click();
  await expect(sheet).toBeHidden();
  await expect(page.getByRole('img', { name: 'Hearts' })).toBeHidden();
  expect(await playItems(page, items, 1)).toEqual([items[1]]);
});

test('tiles are dragged into order, and an answer typed without ë is right', async ({ page }) => {
  const { id, items: asked } = secondLesson;
  const typed = asked.findLast((item) => item.type === 'type' && item.answer[0].includes('ë'));
  const built = asked.find(
    (item) => item.type === 'build' && new Set(item.options).size === item.options.length,
  );
  await page.goto(`/lesson/${id}`);

  async function dragToFront(word) {
    const line = await page.getByRole('group', { name: 'Your sentence' }).boundingBox();
    await tileIn(page, 'Words', word).hover();
    await page.mouse.down();
    await page.mouse.move(line.x, line.y + 10, { steps: 12 });
    await page.mouse.up();
    await expect(tileIn(page, 'Your sentence', word)).toBeVisible();
  }

  for (const item of asked) {
    await shownItem(page, asked);
    if (item === built) {
      for (const word of learner.rightTiles(item).reverse()) await dragToFront(word);
      await checkButton(page).click();
      await expect(page.getByText('Saktë!')).toBeVisible();
    } else if (item === typed) {
      await page.getByRole('button', { name: 'ë', exact: true }).click();
      await expect(page.getByLabel('Your answer')).toHaveValue('ë');
      await page.keyboard.press('Backspace');
      await page.keyboard.type(`${foldLetters(item.answer[0]).toUpperCase()}\n`);
      await expect(page.getByText('Mind the ë and ç')).toBeVisible();
      await expect(page.getByTestId('difference').first()).toContainText('ë');
    } else {
      await answer(page, item);
    }
    await page.keyboard.press('Enter');
  }
  await expect(image(page, '3 of 3 stars')).toBeVisible();
});
