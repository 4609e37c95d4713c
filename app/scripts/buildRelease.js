import { cp, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { exportApp } from './exportApp.js';
import { writeServiceWorker } from './writeServiceWorker.js';
import { writeWebManifest } from './writeWebManifest.js';

const PACKS_DIRECTORY = path.resolve(import.meta.dirname, '../packs');

const removeDirectory = (directory) => rm(directory, { recursive: true, force: true });

/** Writes the public website to web/, and the packs that the API serves to packs/. */
async function buildWebsite(outputDirectory) {
  const websiteDirectory = path.join(outputDirectory, 'web');
  await exportApp(['web'], websiteDirectory, { EXPO_PUBLIC_API_URL: '/' });
  await writeWebManifest(websiteDirectory);
  await writeServiceWorker(websiteDirectory);
  await cp(PACKS_DIRECTORY, path.join(outputDirectory, 'packs'), { recursive: true });
}

/**
 * Builds `platforms` into `outputDirectory`: web/ and packs/ for the server, and phones/ for iOS
 * and Android. The previous build is replaced only after the new one has succeeded.
 */
export async function buildRelease(outputDirectory, platforms) {
  const stagingDirectory = path.join(outputDirectory, 'staging');
  const nativePlatforms = platforms.filter((platform) => platform !== 'web');
  await removeDirectory(stagingDirectory);
  await mkdir(stagingDirectory, { recursive: true });
  try {
    if (platforms.includes('web')) await buildWebsite(stagingDirectory);
    if (nativePlatforms.length > 0) {
      await exportApp(nativePlatforms, path.join(stagingDirectory, 'phones'));
    }
    for (const name of await readdir(stagingDirectory)) {
      await removeDirectory(path.join(outputDirectory, name));
      await rename(path.join(stagingDirectory, name), path.join(outputDirectory, name));
    }
  } finally {
    await removeDirectory(stagingDirectory);
  }
}
