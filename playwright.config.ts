import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  // Each worker runs a whole product of its own.
  workers: 1,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: process.env.SCREENSHOTS ? 300_000 : 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    // Caching the app in every test would only cost time. A test of offline starts allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
