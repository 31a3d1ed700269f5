import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'performance' ? '*.benchmark.ts' : '*.test.ts'],
    globalSetup: './globalSetup.ts',
    // One test sends over 1,000 requests in sequence, which takes minutes on a busy machine.
    testTimeout: mode === 'performance' ? 0 : 480_000,
  },
}));
