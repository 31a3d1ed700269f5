import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  projects: undefined,
  globalSetup: './globalSetup.ts',
  timeout: 180_000,
});
