import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestLine,
  getSnapshot,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('a snapshot has the revision of the newest event', async () => {
  const { dispatcher } = await createTestLine(server);
  const events = recordEvents(await dispatcher.connectSocket(), 'zone:changed');
  await reportTestHazard(dispatcher, { km: 5 });
  const { revision, zones } = await getSnapshot(dispatcher);
  await expect.poll(() => events).toEqual([{ revision, zone: zones[0] }]);
});

test('a heartbeat reports a revision that the socket missed', async () => {
  const { dispatcher } = await createTestLine(server);
  await reportTestHazard(dispatcher, { km: 5 });
  const heartbeats = recordEvents(
    await dispatcher.connectSocket(),
    'heartbeat'
  );
  await server.advanceTime(10_000);
  const { revision } = await getSnapshot(dispatcher);
  await expect.poll(() => heartbeats).toMatchObject([{ revision }]);
});

test('a unit that is not checked in gets no positions', async () => {
  const { line } = await createTestLine(server);
  const terminal = await connectTestTerminal(server, line);
  await terminal.sendFix(5);
  expect(
    (await getSnapshot(await createTestCrew(server, line))).positions
  ).toEqual([]);
});
