import { expect, test } from '@playwright/test';

import { submitSignInCode } from '../support/browser-sign-in.ts';
import { startProductionServer } from '../support/production-server.ts';
import { createUniqueEmail } from '../support/test-line.ts';

let server;
test.beforeAll(async () => {
  server = await startProductionServer();
});
test.afterAll(() => server.stop());

// Registers a passkey on Chromium's virtual authenticator, then signs out.
test.beforeEach(async ({ context, page }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await submitSignInCode(page, server, createUniqueEmail());
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByText('Passkey added').waitFor();
  await page.getByRole('button', { name: 'Sign out' }).click();
});

test('a registered passkey signs in', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expect(page.getByText('Awaiting assignment')).toBeVisible();
});

test('a replayed assertion is refused', async ({ page }) => {
  const pendingResponse = page.waitForResponse(
    (response) => response.url().endsWith('/passkeys/sessions') && response.ok()
  );
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  const request = (await pendingResponse).request();

  const replay = await page.request.post(request.url(), {
    data: request.postDataJSON(),
  });

  expect(replay.status()).toBe(401);
});
