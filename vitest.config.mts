import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['tests/support/seed.ts'],
    testTimeout: 30_000,
    projects: [
      { extends: true, test: { name: 'node', include: ['tests/{unit,relay}/**/*.test.ts'] } },
      { extends: true, test: { name: 'captures', include: ['tests/captures/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'native',
          include: ['tests/native/**/*.test.ts'],
          globalSetup: 'tests/native/support/export.ts',
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['tests/system/**/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 900_000,
          poolOptions: { forks: { singleFork: true } },
        },
      },
    ],
  },
});
