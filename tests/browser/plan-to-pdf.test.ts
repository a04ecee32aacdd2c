import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { MS_PER_HOUR, toIsoInstant } from '@railhead/domain';
import sharp from 'sharp';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { signInWithBrowser } from '../support/browser-sign-in.ts';
import { startProductionServer } from '../support/production-server.ts';
import { uploadTestSeal } from '../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
} from '../support/test-plans.ts';

const SEAL_SIZE = { width: 211, height: 209 };

let server;
test.beforeAll(async () => {
  server = await startProductionServer();
  const seal = sharp({
    create: { ...SEAL_SIZE, channels: 4, background: '#d0211c80' },
  });
  await uploadTestSeal(server, await seal.png().toBuffer());
});
test.afterAll(() => server.stop());

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openPlans(browser, { user }) {
  const page = await browser.newPage();
  await signInWithBrowser(page, server, user.email);
  await page.goto(`${server.publicUrl}/plans`);
  return page;
}

/** Headless Chromium has no print dialog, so the print frame's document is printed directly. */
async function printOrder(page) {
  await clickButton(page, 'Print / Save PDF');
  await clickButton(page, 'Save PDF');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  // The page retains the server's Content-Security-Policy, as the frame does.
  await page.setContent(html);
  const content = await page.pdf({ preferCSSPageSize: true });
  await writeFile(test.info().outputPath('order.pdf'), content);

  const pdf = await getDocumentProxy(new Uint8Array(content));
  const { text, totalPages } = await extractText(pdf, { mergePages: true });
  return { text, pageCount: totalPages, images: await extractImages(pdf, 1) };
}

async function printOrderWithContent(page, content) {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { orderId } = await approveTestPlan(
    { crew, dispatcher },
    {
      content,
      startAt: toIsoInstant(Date.now()),
      endAt: toIsoInstant(Date.now() + MS_PER_HOUR),
    }
  );
  await signInWithBrowser(page, server, crew.user.email);
  await page.goto(`${server.publicUrl}/order/${orderId}/document`);
  return printOrder(page);
}

test('a plan submitted and approved in a browser yields a sealed PDF', async ({
  browser,
}) => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const unitPage = await openPlans(browser, crew);
  await clickButton(unitPage, 'New plan');
  await clickButton(unitPage, /^Start time/);
  await unitPage.locator('input[type=time]').fill('09:30');
  await clickButton(unitPage, 'Done');
  await unitPage.getByLabel('Start chainage').fill('K12+350');
  await unitPage.getByLabel('End chainage').fill('K13+000');
  await unitPage.getByLabel('Work content').fill('Replace sleepers');
  await unitPage.getByLabel('Headcount').fill('8');
  await clickButton(unitPage, 'Submit');

  const dispatcherPage = await openPlans(browser, dispatcher);
  await clickButton(dispatcherPage, /Replace sleepers/);
  await clickButton(dispatcherPage, 'Approve');
  await clickButton(dispatcherPage, 'Issue order');

  await clickButton(unitPage, /Approved.*Replace sleepers/);
  await clickButton(unitPage, 'View order');
  const pdf = await printOrder(unitPage);
  const [order] = (await crew.getJson('/orders')).items;
  expect(pdf.text).toContain(order.number);
  expect(pdf.text).toContain('09:30');
  expect(pdf.images).toContainEqual(expect.objectContaining(SEAL_SIZE));
});

test('markup in the work content prints as text', async ({ page }) => {
  const content = '<script>alert(1)</script>';
  expect((await printOrderWithContent(page, content)).text).toContain(content);
});

test('2,000 characters of work content fit on one page', async ({ page }) => {
  const content = 'Lift and tamp the track. '.repeat(80);
  expect((await printOrderWithContent(page, content)).pageCount).toBe(1);
});
