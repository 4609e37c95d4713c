import { unitAt } from '../support/course.js';
import { continueButton, playItems, startFromZero, today } from '../support/learner.js';
import { firstPlace, getButton, playRound, takeQuiz, tapThroughTalk } from '../support/practice.js';
import { arriveWith, earnedOn, NOON, TODAY } from '../support/progressFile.js';
import { expect, test } from '../support/website.js';

const PREFETCH_TIMEOUT_MS = 90_000;

const getTicks = (page) => today(page).getByRole('img', { name: 'Done' });
const openItem = (page, name) => getButton(today(page), new RegExp(`^${name}`)).click();

async function returnToToday(page, expectedTickCount) {
  await continueButton(page).click();
  await expect(getTicks(page)).toHaveCount(expectedTickCount);
}

test("finishing Today's three items offline pays the plan once", async ({
  page,
  context,
  backend,
}) => {
  test.slow();
  const payment = page.getByText("Today's plan is done: +5 lekë");
  await page.clock.install({ time: NOON });
  await startFromZero(page);
  await page.goto('/settings');
  await expect(page.getByText('Saved on this device')).toBeVisible({
    timeout: PREFETCH_TIMEOUT_MS,
  });
  await context.setOffline(true);
  await backend.close();
  await page.goto('/path');

  await openItem(page, 'Review');
  await playRound(page);
  await returnToToday(page, 1);

  await openItem(page, 'Lesson');
  await playItems(page, unitAt(1).lessons[0].items);
  await continueButton(page).click();
  await expect(page.getByText('You started a streak!')).toBeVisible();
  await returnToToday(page, 2);

  await openItem(page, 'Talk');
  await getButton(page, "I can't speak now").click();
  await tapThroughTalk(page, firstPlace);
  await getButton(page, 'Fillo').click();
  await takeQuiz(page, firstPlace, { missCount: 1 });
  await expect(payment).toBeVisible();

  await getButton(page, 'Take the quiz again').click();
  await takeQuiz(page, firstPlace);
  await expect(page.getByText('Shkëlqyeshëm!')).toBeVisible();
  await expect(payment).toBeHidden();
  await returnToToday(page, 3);
});

test('Today resets at local midnight while the app is open', async ({ page }) => {
  await page.clock.install({ time: new Date(`${TODAY}T23:00`) });
  await arriveWith(page, earnedOn(TODAY, { xp: 20, lessons: 1, talks: 1, reviews: 1 }));
  await page.goto('/path');
  await expect(getTicks(page)).toHaveCount(3);
  await page.clock.fastForward('01:00:00');
  await expect(today(page)).toContainText('0 of 20 XP');
  await expect(getTicks(page)).toHaveCount(0);
});
