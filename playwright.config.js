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
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
