import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), viewport: { width: 390, height: 844 }, locale: 'en-US' },
});
