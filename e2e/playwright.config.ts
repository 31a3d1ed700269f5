import { defineConfig } from '@playwright/test';

import { buildLaunchOptions } from './support/chromium';
import { COMPANY_TIMEZONE } from './support/time';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: COMPANY_TIMEZONE,
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: buildLaunchOptions(),
  },
});
