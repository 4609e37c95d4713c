import { foldText, locateWords } from '@fole/core';
import { expect } from '@playwright/test';

const named = (name) => ({ name, exact: true });
const exercise = (page) => page.getByTestId(/^exercise /);

export const continueButton = (page) => page.getByRole('button', { name: /^Vazhdo(, Continue)?$/ });
export const checkButton = (page) => page.getByRole('button', { name: /^Kontrollo/ });
export const today = (page) => page.getByRole('group', named('Today'));
export const tileIn = (page, group, word) =>
  page.getByRole('group', named(group)).getByRole('button', named(word)).first();

/** From a fresh install to the choice between the level test and starting from zero. */
export async function giveReason(page, reason = 'Travel') {
  await page.goto('/');
  await page.getByRole('button', { name: 'Fillo, Start' }).click();
  await page.getByRole('button', { name: reason }).click();
}

export async function startFromZero(page) {
  await giveReason(page);
  await page.getByRole('button', { name: 'Start from zero' }).click();
  await expect(today(page)).toBeVisible();
}

/** Reads past any new words, and returns the id of the item then on screen. */
export async function shownItemId(page) {
  const newWords = page.getByRole('heading', { name: /^New (words|forms|phrases)$/ });
  await expect(checkButton(page).or(newWords)).toBeVisible();
  if (await newWords.isVisible()) await continueButton(page).click();
  return (await exercise(page).getAttribute('data-testid')).split(' ')[1];
}

export async function shownItem(page, items) {
  const id = await shownItemId(page);
  return items.find((item) => item.id === id);
}

/** The tiles that spell an item's first answer. */
export const rightTiles = ({ answer, options }) =>
  locateWords(answer[0]).map(
    ({ word }) =>
      options.find((tile) => tile === word) ??
      options.find((tile) => foldText(tile) === foldText(word)),
  );

async function matchPairs(page, { options, answer }, right) {
  const pick = (side, name) =>
    page.getByRole('radiogroup', named(side)).getByRole('radio', named(name)).click();
  const pairs = options.map((albanian, at) => [albanian, answer[at]]);
  for (const [albanian, english] of right ? pairs : [[options[0], answer[1]], ...pairs]) {
    await pick('Albanian', albanian);
    await pick('English', english);
  }
}

/** Types or taps an answer without checking it. */
export async function enterAnswer(page, item, { right = true } = {}) {
  if (item.type === 'type') {
    await page.getByLabel('Your answer').pressSequentially(right ? item.answer[0] : 'gabim');
  } else if (item.type === 'build') {
    const tiles = right ? rightTiles(item) : item.options;
    for (const word of tiles) await tileIn(page, 'Words', word).click();
  } else {
    const option = item.options.find((text) => item.answer.includes(text) === right);
    await page.getByRole('radio', named(option)).click();
  }
}

/** Answers the item on screen by tapping and typing, and stops at its feedback. */
export async function answer(page, item, { right = true } = {}) {
  if (item.type === 'pairs') {
    await matchPairs(page, item, right);
  } else {
    await enterAnswer(page, item, { right });
    await checkButton(page).click();
  }
  await expect(page.getByText(right ? 'Saktë!' : 'Jo tamam', { exact: true })).toBeVisible();
}

/** Answers the next `count` items and goes on from each. Returns the items as they were asked. */
export async function playItems(page, items, count = items.length, options = {}) {
  const asked = [];
  while (asked.length < count) {
    asked.push(await shownItem(page, items));
    await answer(page, asked.at(-1), options);
    await continueButton(page).click();
  }
  return asked;
}
