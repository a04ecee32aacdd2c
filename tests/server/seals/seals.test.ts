import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { putSeal, uploadTestSeal } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('a new installation has no seal', async () => {
  const { admin } = await startIsolatedServer();
  expect(await admin.getJson('/seal')).toEqual({ seal: null });
});

test('the newest upload is the current seal', async () => {
  const { version } = await uploadTestSeal(server);
  await uploadTestSeal(server);
  expect(await server.admin.getJson('/seal')).toMatchObject({
    seal: { version: version + 1, uploadedBy: server.admin.user.id },
  });
});

test('a file that is not an image is refused', async () => {
  expect((await putSeal(server.admin, Buffer.from('plain text'))).status).toBe(
    422
  );
});

test('a file over 10 MB is refused', async () => {
  expect(
    (await putSeal(server.admin, Buffer.alloc(10 * 1024 * 1024 + 1))).status
  ).toBe(413);
});
