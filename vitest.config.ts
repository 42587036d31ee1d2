import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server,controller,cli}/src/**/*.test.ts', 'faults/*.test.ts'],
    reporters: ['dot'],
    setupFiles: ['shared/src/testing/seed.ts'],
    // Generous, because a busy machine must not fail a test that measures no time.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
