import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  // Longer than the offline queue's longest retry delay.
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not the agencies' zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/New_York',
    // `page.route` does not see the requests that a service worker handles.
    serviceWorkers: 'block',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
