import { expect } from '@playwright/test';

import {
  testEachScreen,
  VIEWPORTS,
} from '../support/screens/test-each-screen.ts';

testEachScreen('is captured', async (page, screenId) => {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      // Unlike `page.screenshot`, this waits until two consecutive frames match.
      await expect(page).toHaveScreenshot([
        `${viewportName}-${colorScheme}`,
        `${screenId}.png`,
      ]);
    }
  }
});
