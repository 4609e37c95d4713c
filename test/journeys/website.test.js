import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '@fole/app/scripts/writeServiceWorker.js';
import { packPaths } from '@fole/core';
import { button, signIn } from '../support/backend.js';
import { unitAt } from '../support/course.js';
import { playItems, startFromZero, today } from '../support/learner.js';
import { listenTo } from '../support/listen.js';
import { arriveWith } from '../support/progressFile.js';
import { expect, listReleaseFiles, test } from '../support/website.js';

const PREFETCH_TIMEOUT_MS = 90_000;

const freeUnit = unitAt(1);
const paidUnit = unitAt(72);

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function claimStudentAccess(page, backend) {
  await page.getByRole('button', { name: 'I’m a student' }).click();
  await backend.db('roster').insert({ email: await signIn(page, backend) });
  await button(page, 'Claim student access').click();
  await button(page, 'Continue').click();
}

async function waitForPrefetch(page) {
  const status = page.getByText('Saved on this device');
  await expect(status).toBeVisible({ timeout: PREFETCH_TIMEOUT_MS });
}

/** Marks index.html with `data-release`, and regenerates the service worker. */
async function deployNewRelease(websiteDirectory) {
  const indexPath = join(websiteDirectory, 'index.html');
  const html = readFileSync(indexPath, 'utf8');
  writeFileSync(indexPath, html.replace('<body', '<body data-release="2"'));
  await writeServiceWorker(websiteDirectory);
}

/**
 * Returns a function that stops the service worker that is active now. Chromium replaces a worker
 * only once it has stopped, and an attached debugger prevents the usual idle timeout.
 */
async function createWorkerStopper(page) {
  const session = await page.context().newCDPSession(page);
  const versionIdPromise = new Promise((resolve) => {
    session.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
      const activeVersion = versions.find(({ status }) => status === 'activated');
      if (activeVersion) resolve(activeVersion.versionId);
    });
  });
  await session.send('ServiceWorker.enable');
  const versionId = await versionIdPromise;
  return () => session.send('ServiceWorker.stopWorker', { versionId });
}

test('a student unlocks B1 and studies it offline, with audio', async ({
  page,
  context,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED .*\/(progress|entitlement)\)/);
  const listPlayedSounds = await listenTo(page);
  await arriveWith(page);
  await claimStudentAccess(page, backend);
  await page.goto('/path');
  await expect(page.getByRole('progressbar', { name: 'Saving for offline' })).toBeVisible();
  await page.goto('/settings');
  await waitForPrefetch(page);

  await context.setOffline(true);
  await backend.close();
  const [lesson] = paidUnit.lessons;
  await page.goto(`/lesson/${lesson.id}`);
  await playItems(page, lesson.items, 4);
  await expect.poll(async () => (await listPlayedSounds())[0]?.seconds).toBeGreaterThan(0.2);
});

test('a guest is refused a paid file', async ({ request }) => {
  const packFiles = await listReleaseFiles();
  const paidUnitFile = packFiles.find(({ path }) => path === packPaths.unit(paidUnit.id));
  const response = await request.get(`/api/v1/packs/files/${paidUnitFile.checksum}`);
  expect(response.status()).toBe(401);
});

test('the web export contains every free file and no paid file', async ({ websiteDirectory }) => {
  const packFiles = await listReleaseFiles();
  const exportedChecksums = readdirSync(websiteDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name)))
    .map((bytes) => createHash('sha256').update(bytes).digest('hex'));
  const exportedFiles = packFiles.filter(({ checksum }) => exportedChecksums.includes(checksum));
  expect(exportedFiles).toEqual(packFiles.filter((file) => file.free));
});

test('a deep link to a locked lesson leads a guest to sign-in', async ({ page }) => {
  await page.goto(`/lesson/${paidUnit.lessons[0].id}`);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('the browser’s Back button works after a reload', async ({ page }) => {
  await startFromZero(page);
  await page.getByRole('button', { name: /^Unit 1 / }).click();
  await expect(getHeading(page, freeUnit.title)).toBeVisible();
  await page.reload();
  await expect(getHeading(page, freeUnit.title)).toBeVisible();
  await page.goBack();
  await expect(today(page)).toBeVisible();
});

test('Chromium finds the website installable', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the content security policy allows the animation player', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/');
  await page.waitForFunction(() => {
    const canvas = document.querySelector('canvas');
    return canvas
      ?.getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some(Boolean);
  });
});

test('a new release activates only after a lesson in another tab ends', async ({
  page,
  context,
  websiteDirectory,
}) => {
  const [lesson] = freeUnit.lessons;
  await arriveWith(page);
  await page.goto(`/lesson/${lesson.id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const stopOldWorker = await createWorkerStopper(page);

  await deployNewRelease(websiteDirectory);
  const idleTab = await context.newPage();
  await idleTab.goto('/settings');
  await expect(idleTab.getByText('Your course is up to date')).toBeVisible();
  await page.bringToFront();
  await playItems(page, lesson.items, 1);
  const hasWaitingWorker = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await stopOldWorker();
  expect(await idleTab.evaluate(hasWaitingWorker)).toBe(true);

  await button(page, 'Close').click();
  await expect(async () => {
    await stopOldWorker();
    expect(await page.locator('body').getAttribute('data-release')).toBe('2');
  }).toPass();
  await expect(idleTab.locator('body')).toHaveAttribute('data-release', '2');
});
