import { buildRelease } from '@fole/app/scripts/buildRelease.js';
import { MINUTE } from '@fole/core';
import { test as setup } from '@playwright/test';
import { releaseDirectory } from './website.js';

setup('build the release website', async () => {
  if (process.env.JOURNEY_SKIP_EXPORT) return;
  setup.setTimeout(8 * MINUTE);
  await buildRelease(releaseDirectory, ['web']);
});
