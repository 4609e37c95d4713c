import { addDays, EMPTY_PROGRESS, weekOf, withRecords, writeProgressFile } from '@fole/core';
import { expect } from '@playwright/test';

/** A Wednesday, and its local noon, for journeys that set the page's clock. */
export const TODAY = '2027-05-12';
export const NOON = new Date(`${TODAY}T12:00`);

const ONBOARDED = { 'choice/placement': { value: 1, at: 1, device: 'earlier' } };

/** The record of what another device earned on a date, such as `{ xp: 10, leke: 3 }`. */
export const earnedOn = (date, gains) => ({ [`earned/${date}/${weekOf(date)}/earlier`]: gains });

/** The records of a streak of `days` that ends on the date `last`. */
export const streakUntil = (last, days) =>
  Object.fromEntries(
    Array.from({ length: days }, (_, ago) => [`day/${addDays(last, -ago)}`, ['met']]),
  );

/** Chooses a file with this content in Settings, which must be open. */
export async function loadFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Load progress from a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'progress.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Gives the page a learner who is past onboarding and has these records. Ends in Settings. */
export async function arriveWith(page, records = {}) {
  await page.goto('/settings');
  await loadFile(
    page,
    writeProgressFile(withRecords(EMPTY_PROGRESS, { ...ONBOARDED, ...records })),
  );
  await expect(page.getByText('Progress loaded')).toBeVisible();
}
