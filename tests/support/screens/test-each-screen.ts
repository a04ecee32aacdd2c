import { test } from '@playwright/test';

import { startTestServer } from '../test-server.ts';
import { waitUntilLoaded } from './screen-steps.ts';
import { SCREEN_GROUPS } from './screen-table.ts';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  'small-phone': { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
};

/** Declares one test for each screen, which opens it on a phone and calls `checkScreen(page, screenId)`. */
export function testEachScreen(title, checkScreen) {
  test.use({
    viewport: VIEWPORTS.phone,
    contextOptions: { reducedMotion: 'reduce' },
  });

  for (const [groupName, group] of Object.entries(SCREEN_GROUPS)) {
    test.describe(() => {
      // Keeps a group in one worker, so that its server starts once.
      test.describe.configure({ mode: 'default' });
      let server;
      let data;
      test.beforeAll(async () => {
        server = await startTestServer();
        data = {
          ...(await group.seedData(server)),
          serverUrl: server.url,
          nowMs: server.getNowMs(),
        };
      });
      test.afterAll(() => server.stop());

      for (const [screenName, steps] of Object.entries(group.screens)) {
        const screenId = `${groupName}-${screenName}`;
        test(`${screenId} ${title}`, async ({ page }) => {
          for (const runStep of steps) await runStep(page, data);
          await waitUntilLoaded(page);
          await checkScreen(page, screenId);
        });
      }
    });
  }
}
