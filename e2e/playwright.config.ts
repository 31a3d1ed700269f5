import { defineConfig } from '@playwright/test';

import { buildLaunchOptions, findHeadlessShellPath } from './support/chromium';
import { COMPANY_TIMEZONE } from './support/time';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  // Above the live socket's 10 s reconnection delay, and well below the dashboard's 30 s refetch.
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: COMPANY_TIMEZONE,
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: buildLaunchOptions(),
  },
  projects: [
    // The headless shell always denies the notification permission.
    { name: 'notifications', grep: /@notifications/ },
    {
      name: 'default',
      grepInvert: /@notifications/,
      use: { launchOptions: buildLaunchOptions(findHeadlessShellPath()) },
    },
  ],
});
