import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { continueButton } from '../support/learner.js';
import { listenTo } from '../support/listen.js';
import { denyMicrophone, trackMicrophone } from '../support/microphone.js';
import { firstPlace, getButton, getFigure, takeQuiz, tapThroughTalk } from '../support/practice.js';

const getPlaceCard = (page, mastery) =>
  getButton(page, new RegExp(`^${firstPlace.title}.* ${mastery}% mastered`));

async function openFirstPlace(page) {
  await page.goto('/talk');
  await getPlaceCard(page, 0).click();
  await expect(page.getByText(firstPlace.turns[0].cue)).toBeVisible();
}

async function startRecording(page) {
  await getButton(page, 'Record').click();
  const meter = page.getByRole('meter', { name: 'Microphone level' });
  await expect(meter).toHaveAttribute('aria-valuenow', /^[1-9]/);
}

test('18 of the 20 places are locked for a guest', async ({ page }) => {
  await page.goto('/talk');
  await expect(getButton(page, /mastered/)).toHaveCount(20);
  await expect(getButton(page, /Locked/)).toHaveCount(18);
  await expectAccessible(page);
});

test('a recorded answer plays back before the model answer', async ({ page }) => {
  const listPlayedSounds = await listenTo(page);
  await openFirstPlace(page);
  await expect.poll(listPlayedSounds).toHaveLength(1);
  await startRecording(page);
  await getButton(page, 'Stop').click();
  await expect.poll(listPlayedSounds).toHaveLength(3);
  await expectAccessible(page);
  await getButton(page, 'I said it').click();
  await expect(page.getByText(firstPlace.turns[1].cue)).toBeVisible();
});

test('leaving during a retry frees the microphone and leaves no recording', async ({ page }) => {
  const getUsage = await trackMicrophone(page);
  await openFirstPlace(page);
  await startRecording(page);
  await getButton(page, 'Stop').click();
  await expect.poll(getUsage).toEqual({ streamCount: 0, recordingCount: 1 });
  await getButton(page, 'Retry').click();
  await expect.poll(getUsage).toEqual({ streamCount: 1, recordingCount: 0 });
  await getButton(page, 'Close').click();
  await expect.poll(getUsage).toEqual({ streamCount: 0, recordingCount: 0 });
});

test('a word of the revealed answer opens its meaning', async ({ page }) => {
  const { albanian, spans } = firstPlace.turns[0].answer;
  const { from, to, meaning } = spans.at(-1);
  await openFirstPlace(page);
  await getButton(page, 'Show the Albanian').click();
  await getButton(page, new RegExp(`^${albanian.slice(from, to)}\\W*$`))
    .last()
    .click();
  await expect(page.getByRole('dialog')).toContainText(meaning);
});

test('with the microphone denied a talk is tapped through to its best quiz score', async ({
  page,
}) => {
  await denyMicrophone(page);
  await openFirstPlace(page);
  await getButton(page, 'Record').click();
  await expect(page.getByText('The microphone is blocked or missing')).toBeVisible();
  await tapThroughTalk(page, firstPlace);

  await getButton(page, 'Fillo').click();
  await takeQuiz(page, firstPlace, { missCount: 1 });
  await getButton(page, 'Take the quiz again').click();
  await takeQuiz(page, firstPlace, { missCount: 2 });
  await expect(getFigure(page, '60% score')).toBeVisible();
  await continueButton(page).click();
  await expect(getPlaceCard(page, 80)).toBeVisible();
});
