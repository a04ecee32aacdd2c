import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { holdLineLock } from '../../support/line-lock.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** The reports arrive while the line is locked, so they share a transaction. */
async function sendReportBatch() {
  const scenario = await createTestLineWithTrain(server);
  const { id: orderId } = await issueTestOrder(scenario);
  const socket = await scenario.driver.connectSocket();
  const releaseLock = await holdLineLock(server, scenario.line.id);
  const replies = Promise.all([
    socket.emitWithAck('order:delivered', { orderId }),
    socket.emitWithAck('order:confirm', { orderId: randomUUID() }),
    socket.emitWithAck('order:confirm', { orderId }),
  ]);
  // The server answers this event only after it has read the reports.
  await socket.emitWithAck('unknown');
  await releaseLock();
  return { ...scenario, orderId, replies: await replies };
}

test('a refused report does not affect the others in its batch', async () => {
  const { replies } = await sendReportBatch();
  expect(replies.map(({ ok }) => ok)).toEqual([true, false, true]);
});

test('a batch stores the newest status of a receipt', async () => {
  const { dispatcher, orderId } = await sendReportBatch();
  const { receipts } = await dispatcher.getJson(`/orders/${orderId}`);
  expect(receipts).toMatchObject([{ status: 'confirmed' }]);
});

test('each report of a batch is logged with its driver', async () => {
  const { dispatcher, driver } = await sendReportBatch();
  const { items } = await dispatcher.getJson('/event-log', { limit: 2 });
  expect(items).toMatchObject([
    { action: 'order.confirmed', actorName: driver.user.name },
    { action: 'order.delivered', actorName: driver.user.name },
  ]);
});
