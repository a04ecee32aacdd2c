import { expect, test } from '@playwright/test';
import { locateChainage } from '@railhead/dev-support/generated-alignment';

import { signInWithBrowser } from '../support/browser-sign-in.ts';
import { startProductionServer } from '../support/production-server.ts';
import { createTestLine, createTestUser } from '../support/test-line.ts';

const PHOTO_PATH = 'apps/mobile/assets/images/icon.png';

let server;
let line;
let inspector;
test.beforeAll(async () => {
  server = await startProductionServer();
  ({ line } = await createTestLine(server));
  inspector = await createTestUser(server, {
    role: 'inspector',
    lineId: line.id,
  });
});
test.afterAll(() => server.stop());

async function openReportForm(page) {
  await signInWithBrowser(page, server, inspector.user.email);
  await page.getByRole('tab', { name: 'Report', exact: true }).click();
}

test('the position of the browser fills in the chainage', async ({
  context,
  page,
}) => {
  const { lat, lon } = locateChainage(line.alignment, 10);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });

  await openReportForm(page);

  await expect(page.getByRole('textbox', { name: /^Chainage/ })).toHaveValue(
    'K10+000'
  );
});

test('a queued photo is uploaded after the page reloads', async ({ page }) => {
  await openReportForm(page);
  await page.route('**/api/hazards', (route) => route.abort());
  await page.getByRole('textbox', { name: /^Chainage/ }).fill('K5+000');
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByLabel('Description').fill('Loose fastening');
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library|choose/i }).click();
  await (await pendingChooser).setFiles(PHOTO_PATH);
  await page.getByText('1 of 5').waitFor();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('1 of 5').waitFor({ state: 'hidden' });

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(server.publicUrl);

  await expect
    .poll(
      async () => (await inspector.getJson('/hazards')).items[0]?.photos.length
    )
    .toBe(1);
});
