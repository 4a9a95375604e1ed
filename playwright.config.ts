import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/findBrowser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Far from the club's zone, so a time shown in the device's own would be caught.
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    launchOptions: { executablePath: findBrowser() },
  },
});
