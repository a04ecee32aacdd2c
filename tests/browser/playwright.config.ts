import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../support/chromium-options.ts';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: { ...chromiumOptions, actionTimeout: 30_000 },
});
