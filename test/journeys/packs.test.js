import { packPaths } from '@fole/core';
import { button, expect, test } from '../support/backend.js';
import { unitAt } from '../support/course.js';
import { arriveWith } from '../support/progressFile.js';
import { publishTextEdit } from '../support/publishing.js';

const unit = unitAt(1);
const EDIT = {
  path: packPaths.unit(unit.id),
  oldText: unit.story.lines[0].english,
  newText: 'This line has been corrected.',
};

const getFirstLine = (page) => page.getByRole('listitem').first();
const getUpdateRow = (page) => page.getByRole('button', { name: /Check for updates/ });

// Other journeys share this worker's backend.
test.afterEach(({ backend }) => backend.db.raw('truncate manifests, pack_files'));

test('a corrected sentence reaches a learner whose stars are intact', async ({ page, backend }) => {
  await arriveWith(page, { [`lesson/${unit.lessons[0].id}`]: { stars: 3, attempts: 1, at: 1 } });
  await page.goto(`/story/${unit.id}`);
  await expect(getFirstLine(page)).toContainText(EDIT.oldText);

  await publishTextEdit(backend, EDIT);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  const isUpdateInstalled = async () => Boolean(await caches.match('/course/manifest'));
  await expect.poll(() => page.evaluate(isUpdateInstalled)).toBe(true);
  await expect(getFirstLine(page)).toContainText(EDIT.oldText);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Story' }).click();
  await expect(getFirstLine(page)).toContainText(EDIT.newText);
  await page.goto('/path');
  await expect(page.getByRole('button', { name: /^Unit 1 .*3 of \d+ stars/ })).toBeVisible();
});

test('a pack with a checksum mismatch is discarded', async ({ page, backend }) => {
  const checksum = await publishTextEdit(backend, EDIT);
  await page.route(`**/packs/files/${checksum}`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('corrected', 'corrupted');
    await route.fulfill({ response, body });
  });

  await arriveWith(page);
  await expect(getUpdateRow(page)).toContainText('arrived damaged');
  await page.goto(`/story/${unit.id}`);
  await expect(getFirstLine(page)).toContainText(EDIT.oldText);
  await page.unrouteAll({ behavior: 'wait' });
});
