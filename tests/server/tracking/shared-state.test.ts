import { ApiSession } from '@railhead/dev-support/api-session';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../support/test-server.ts';
import { createTrackedLine } from './tracked-line.ts';

const server = await startTestServer();
const secondServer = await startTestServer({
  DATABASE_URL: server.databaseUrl,
});
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});

test('a server continues from a fix that another instance wrote', async () => {
  const { terminal } = await createTrackedLine(server);
  const secondSocket = await new ApiSession(
    secondServer.url,
    terminal.driver
  ).connectSocket();

  // The outer fixes are too far apart in time to give a speed by themselves.
  await terminal.sendFix(5, -100);
  await secondSocket.emitWithAck('fix', {
    trainId: terminal.train.id,
    ...terminal.createReading(5.5, -50),
  });
  await terminal.sendFix(6);

  const speedsKmh = (await terminal.listFixes()).map((fix) => fix.speedKmh);
  expect(speedsKmh).toEqual([null, 36, 36]);
});
