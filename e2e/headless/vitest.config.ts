import { defineConfig } from 'vitest/config';

// These run the phone's services against the API alone, so neither browser app is built.
process.env.E2E_SKIP_BUILD = 'dashboard,preview';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'performance' ? '*.benchmark.ts' : '*.test.ts'],
    globalSetup: '../support/globalSetup.ts',
    testTimeout: mode === 'performance' ? 0 : 180_000,
  },
}));
