import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'performance' ? '*.benchmark.ts' : '*.test.ts'],
    globalSetup: './globalSetup.ts',
    testTimeout: mode === 'performance' ? 0 : 180_000,
  },
}));
