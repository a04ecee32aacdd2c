import { createHttpClient } from '@railhead/dev-support/api-session';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startMailServer } from '../support/mail-server.ts';
import { startProductionServer } from '../support/production-server.ts';
import { expectRecovery } from './support/expect-recovery.ts';
import { createMixedLoad } from './support/mixed-load.ts';

const server = await startProductionServer();
afterAll(() => server.stop());
const load = await createMixedLoad(server);
afterAll(() => load.stop());
await server.mailServer.stop();

function requestCode() {
  return createHttpClient(server.url).post('/auth/codes', {
    email: load.inspector.user.email,
  });
}

test('without the SMTP server, only sign-in codes fail', async () => {
  await load.runFault(async () => {
    expect(await requestCode()).toMatchObject({
      status: 503,
      data: { code: 'unavailable' },
    });
    await load.waitForFixes(8);
  });
  await expectRecovery(load);
});

test('sign-in codes are sent again once the SMTP server is back', async () => {
  const port = Number(new URL(server.mailServer.url).port);
  const mailServer = await startMailServer(port);
  onTestFinished(() => mailServer.stop());
  expect((await requestCode()).status).toBe(202);
});
