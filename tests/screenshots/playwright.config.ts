import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config.ts';

const OUTPUT_DIRECTORY = '../../screenshots';

export default defineConfig(browserConfig, {
  fullyParallel: true,
  workers: '75%',
  // Playwright empties `outputDir` first, so no screenshot of an earlier run remains.
  outputDir: OUTPUT_DIRECTORY,
  snapshotPathTemplate: `${OUTPUT_DIRECTORY}/{arg}{ext}`,
  updateSnapshots: 'all',
  preserveOutput: 'failures-only',
  quiet: true,
});
