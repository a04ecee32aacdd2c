import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { holdLineLock } from '../../support/line-lock.ts';
import { recordEvents } from '../../support/record-events.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestLine,
  createTestLineWithTrain,
  getSnapshot,
} from '../../support/test-line.ts';
import { issueTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
} from '../../support/test-plans.ts';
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

test('a snapshot shows the new name of a renamed unit', async () => {
  await uploadTestSeal(server);
  const { dispatcher, crew } = await createTestLineWithCrew(server);
  await approveTestPlan({ dispatcher, crew });
  await getSnapshot(dispatcher);
  await server.admin.patchJson(`/units/${crew.user.unitId}`, {
    name: 'Bridge Unit',
  });
  expect((await getSnapshot(dispatcher)).workSites).toMatchObject([
    { unitName: 'Bridge Unit' },
  ]);
});

test('a snapshot is served while a burst of receipts waits for the line lock', async () => {
  const scenario = await createTestLineWithTrain(server);
  const { id: orderId } = await issueTestOrder(scenario);
  const socket = await scenario.driver.connectSocket();
  const releaseLock = await holdLineLock(server, scenario.line.id);

  const replies = range(30).map(() =>
    socket.emitWithAck('order:delivered', { orderId })
  );
  // The server answers this event only after it has read the receipts.
  await socket.emitWithAck('unknown');
  expect((await getSnapshot(scenario.dispatcher)).orders).toHaveLength(1);
  await releaseLock();
  await Promise.all(replies);
});
