import { packPaths } from '@fole/core';
import { expectAccessible } from '../support/axe.js';
import { readPack, unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';
import { continueButton, startFromZero } from '../support/learner.js';
import { listenTo } from '../support/listen.js';

const { id, story, guidebook } = unitAt(3);
const words = readPack(packPaths.lexicon);
const wordOf = (span) => words.find((word) => word.id === span.wordId);

test('a story is heard line by line, and its words are looked up and kept', async ({ page }) => {
  const heard = await listenTo(page);
  await startFromZero(page);
  await page.getByRole('button', { name: /^Unit 3\b/ }).click();
  await page.getByRole('button', { name: 'Story' }).click();
  const lines = page.getByRole('listitem');
  await expect(lines).toContainText([story.lines[0].english]);
  await expect.poll(heard).toHaveLength(1);
  await lines.getByRole('button', { name: 'Listen to' }).click();
  await expect.poll(heard).toHaveLength(2);

  await page.getByRole('switch', { name: 'English' }).click();
  await expect(lines).not.toContainText([story.lines[0].english]);
  for (const line of story.lines.slice(1)) {
    await continueButton(page).click();
    await expect(lines.last()).toContainText(line.albanian);
  }
  await expectAccessible(page);

  const spans = story.lines.flatMap((line) => line.spans);
  const inflected = spans.find((span) => span.stressed !== wordOf(span).stressed);
  await lines.locator('[lang=sq]').getByRole('button').nth(spans.indexOf(inflected)).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(inflected.meaning);
  await expect(sheet).toContainText(`Dictionary form${wordOf(inflected).albanian}`);
  await sheet.getByRole('button', { name: 'Add to review' }).click();
  await expect(sheet.getByRole('button', { name: 'In your review' })).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();

  await continueButton(page).click();
  await expect(page.getByRole('img', { name: '5 XP' })).toBeVisible();
  await continueButton(page).click();
  await expect(page.getByRole('button', { name: /^Story.*Read$/ })).toBeVisible();
});

test('a guidebook shows its table and plays its examples', async ({ page }) => {
  const heard = await listenTo(page);
  await page.goto(`/guidebook/${id}`);
  const examples = page.getByRole('button', { name: 'Listen to' });
  await expect(examples).toHaveCount(guidebook.phrases.filter((phrase) => phrase.english).length);
  await expectAccessible(page);
  await examples.first().click();
  await expect.poll(heard).toHaveLength(1);

  await page.getByRole('table').getByRole('button').first().click();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Add to review' }),
  ).toBeVisible();
});
