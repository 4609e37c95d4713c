import { MINUTE } from '@fole/core';
import { expectAccessible } from '../support/axe.js';
import { unitAt } from '../support/course.js';
import { expect, test } from '../support/fixtures.js';
import { continueButton, today } from '../support/learner.js';
import { getButton, getFigure, lexicon, playRound } from '../support/practice.js';
import { arriveWith, NOON } from '../support/progressFile.js';

const unit = unitAt(1);
const words = lexicon.filter((word) => word.unitId === unit.id);
const DUE_CARD = {
  ease: 2.5,
  intervalDays: 1,
  dueAt: 2,
  lapses: 0,
  correctStreak: 1,
  reviewedAt: 1,
};

async function openReviewWithDueCards(page, cardCount) {
  const cards = words.slice(0, cardCount).map(({ id }) => [`card/${id}`, DUE_CARD]);
  await page.clock.install({ time: NOON });
  await arriveWith(page, Object.fromEntries(cards));
  await page.goto('/path');
  await getButton(today(page), 'Review').click();
}

async function openMode(page, title) {
  await page.goto('/practice');
  await getButton(page, title).click();
}

/** Stores the entitlement that an offline subscriber's device has cached. */
async function cacheSubscription(page) {
  await page.addInitScript(() => {
    const value = { entitlement: { status: 'active', expiresAt: null, source: 'store' } };
    localStorage.setItem('fole/device/account', JSON.stringify({ version: 1, value }));
  });
}

test('a word missed in review is due again within 10 minutes', async ({ page }) => {
  const deck = page.getByRole('group', { name: 'Flashcards' });
  await openReviewWithDueCards(page, 2);
  for (const grade of ['I missed it', 'I knew it', 'I knew it']) {
    await getButton(page, 'Show the answer').click();
    await getButton(page, grade).click();
  }
  await continueButton(page).click();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(deck).toContainText('All caught up');
  await page.clock.fastForward(10 * MINUTE);
  await expect(deck).toContainText('1 word due');
});

test('a double tap on the last card pays once', async ({ page }) => {
  await openReviewWithDueCards(page, 1);
  await getButton(page, 'Show the answer').dblclick();
  await getButton(page, 'I knew it').dblclick();
  await continueButton(page).click();
  await expect(today(page).getByText('5 of 20 XP', { exact: true })).toBeVisible();
});

test('a locked mode leads to the Paywall, from its card or its URL', async ({ page }) => {
  await page.goto('/practice');
  await expect(getButton(page, /Locked/)).toHaveCount(5);
  await expectAccessible(page);
  await getButton(page, 'Numbers').click();
  await expect(page).toHaveURL(/paywall/);
  await page.goto('/practice/matching');
  await expect(page).toHaveURL(/paywall/);
});

const ROUND_MODES = [
  { title: 'Weakest words' },
  { title: 'Listening' },
  { title: 'Sounds', steps: ['Train your ear'] },
  { title: 'Build sentences', isPaid: true },
  { title: 'Complete the sentence', isPaid: true },
  { title: 'Numbers', isPaid: true, steps: ['Prices', 'Fillo'] },
  { title: 'Clock', isPaid: true, steps: ['Fillo'] },
];

for (const { title, isPaid, steps = [] } of ROUND_MODES) {
  test(`a ${isPaid ? 'subscriber' : 'guest'} finishes ${title} on day one`, async ({ page }) => {
    if (isPaid) await cacheSubscription(page);
    await openMode(page, title);
    for (const label of steps) await page.getByText(label, { exact: true }).click();
    await playRound(page);
    await expect(getFigure(page, '100% score')).toBeVisible();
  });
}

test("a guest finishes a free unit's practice", async ({ page }) => {
  await page.goto(`/unit/${unit.id}`);
  await getButton(page, 'Practise this unit').click();
  await playRound(page);
  await expect(getFigure(page, '100% score')).toBeVisible();
});

test('the matching game ends after 60 seconds with a personal best', async ({ page }) => {
  const getColumn = (name) => page.getByRole('radiogroup', { name });
  await page.clock.install({ time: NOON });
  await cacheSubscription(page);
  await openMode(page, 'Matching game');
  await expect(page.getByText('Learn these first')).toBeVisible();
  await page.clock.pauseAt(NOON.getTime() + 10 * MINUTE);
  await getButton(page, 'Fillo').click();

  for (let pairCount = 0; pairCount < 6; pairCount++) {
    const card = getColumn('Albanian').getByRole('radio', { disabled: false }).first();
    const albanian = await card.getAttribute('aria-label');
    const { english } = words.find((word) => word.albanian === albanian);
    await card.click();
    await getColumn('English').getByRole('radio', { name: english, exact: true }).click();
  }
  await page.clock.fastForward(59_000);
  await expect(getFigure(page, 'Seconds left: 1')).toBeVisible();
  await page.clock.resume();
  await expect(page.getByText('A new personal best.')).toBeVisible();
  await continueButton(page).click();
  await expect(getButton(page, 'Matching game')).toContainText('Best 6');
});

test('My words finds a word by an inflected form typed without ë', async ({ page }) => {
  await openMode(page, 'My words');
  await page.getByRole('searchbox').fill(' ESHTE ');
  await expect(getButton(page, /^jam I am.*është/)).toBeVisible();
  await expectAccessible(page);
});

test('My words omits the words of locked units', async ({ page }) => {
  const lockedWord = lexicon.find((word) => word.unitId && !word.free && word.albanian.length > 12);
  await page.goto('/words');
  await page.getByRole('searchbox').fill(lockedWord.albanian);
  await expect(page.getByText('No word found')).toBeVisible();
});

test('a word added to review from My words shows its strength', async ({ page }) => {
  await page.goto('/words');
  await page.getByRole('searchbox').fill('the house');
  await getButton(page, /^shtëpi house/).click();
  await getButton(page, 'Add to review').click();
  await page.keyboard.press('Escape');
  await expect(getButton(page, /^shtëpi house.*Learning/)).toBeVisible();
});

test('Sounds lists a playable example for each of the 36 letters', async ({ page }) => {
  await page.goto('/sounds');
  await expect(getButton(page, /^Listen to/)).toHaveCount(36);
});
