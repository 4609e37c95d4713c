import { cp } from 'node:fs/promises';
import { listManifestFiles, MANIFEST_PATH } from '@fole/core';
import { getReleaseDirectories } from '@fole/server/src/config/settings.js';
import { readReleaseJson } from '@fole/server/src/models/releaseFiles.js';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { startTestBackend } from '@fole/server/testing/testBackend.js';
import { siteDirectory } from './exportSite.js';
import { test as base, expect } from './fixtures.js';

export { expect };

export const releaseDirectory = `${siteDirectory}-release`;

const releaseDirectories = getReleaseDirectories({ RELEASE_DIR: releaseDirectory });

export const listReleaseFiles = async () =>
  listManifestFiles(await readReleaseJson(releaseDirectories.packsDirectory, MANIFEST_PATH));

/** A `test` on the release website, served by the real server. */
export const test = base.extend({
  /** A copy of the web export, which the test may modify. */
  websiteDirectory: async ({}, use) => {
    const directory = createTempDirectory();
    await cp(releaseDirectories.websiteDirectory, directory, { recursive: true });
    await use(directory);
  },

  backend: async ({ websiteDirectory }, use) => {
    const settings = { ...releaseDirectories, websiteDirectory };
    const backend = await startTestBackend({ clock: () => new Date(), settings });
    let closePromise;
    const close = () => (closePromise ??= backend.close());
    await use({ ...backend, close });
    await close();
  },

  baseURL: ({ backend }, use) => use(backend.apiUrl),

  // Logs every policy violation as a console error, including those that a library catches.
  context: async ({ context }, use) => {
    await context.addInitScript(() =>
      addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
        console.error(`${violatedDirective} blocked ${blockedURI} in ${sourceFile}`),
      ),
    );
    await use(context);
  },
});
