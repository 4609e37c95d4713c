import { expect, signInAsStudent, test } from '../support/backend.js';
import { unitAt } from '../support/course.js';
import { playItems } from '../support/learner.js';
import { listenTo } from '../support/listen.js';
import { arriveWith } from '../support/progressFile.js';

const UNIT_INDEX_BY_LEVEL = { A1: 18, A2: 41, B1: 70 };

test('a student opens a lesson, a story and a guidebook in each level', async ({
  page,
  backend,
}) => {
  const getPlayedSounds = await listenTo(page);
  await arriveWith(page);
  await signInAsStudent(page, backend);

  for (const [level, unitIndex] of Object.entries(UNIT_INDEX_BY_LEVEL)) {
    await test.step(level, async () => {
      const { id, lessons, story } = unitAt(unitIndex);
      await page.goto(`/unit/${id}`);

      await page.getByRole('button', { name: /^Story/ }).click();
      await expect(page.getByRole('listitem')).toContainText([story.lines[0].albanian]);
      await expect.poll(getPlayedSounds).toHaveLength(1);
      await page.goBack();

      await page.getByRole('button', { name: /^Guidebook/ }).click();
      await expect(page.getByRole('table').first()).toBeVisible();
      await page.goBack();

      await page.getByRole('button', { name: lessons[0].title }).first().click();
      expect(await playItems(page, lessons[0].items, 1)).toEqual([lessons[0].items[0]]);
    });
  }
});
