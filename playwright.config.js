import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: process.env.JOURNEY_OUTPUT ?? 'test-results',
  globalSetup: './test/support/exportSite.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    // Builds the release website while the other worker runs the app's journeys.
    { name: 'release', testDir: 'test/support', testMatch: 'release.setup.js' },
    { name: 'app', testIgnore: '*website.test.js' },
    { name: 'website', testMatch: '*website.test.js', dependencies: ['release'] },
  ],
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Without a GPU, animations take most of the CPU. Journeys that check them opt back in.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
