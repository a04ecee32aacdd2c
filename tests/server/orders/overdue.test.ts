import { once } from 'node:events';

import { toIsoInstant } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { confirmTestOrder, issueTestOrder } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';

const CONFIRMATION_TIMEOUT_MS = 120_000;

const server = await startTestServer();
afterAll(() => server.stop());

async function readReceipt({ dispatcher }, order) {
  return (await dispatcher.getJson(`/orders/${order.id}`)).receipts[0];
}

test('an order is not overdue before 2 minutes', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS - 1);
  expect((await readReceipt(scenario, order)).overdueAt).toBeNull();
});

test.each(['dispatcher', 'driver'])(
  'the %s is alerted 2 minutes after issue, also without a delivery',
  async (role) => {
    const scenario = await createTestLineWithTrain(server);
    const order = await issueTestOrder(scenario);
    const overdueEvent = once(
      await scenario[role].connectSocket(),
      'order:overdue'
    );
    await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
    expect(await overdueEvent).toMatchObject([
      { receipt: { orderId: order.id, status: 'sent' } },
    ]);
  }
);

test('the alert is raised once', async () => {
  const scenario = await createTestLineWithTrain(server);
  await issueTestOrder(scenario);
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
  const { items } = await scenario.dispatcher.getJson('/event-log');
  expect(
    items.filter((entry) => entry.action === 'order.overdue')
  ).toHaveLength(1);
});

test('a confirmed order does not become overdue', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await confirmTestOrder(scenario, order);
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
  expect((await readReceipt(scenario, order)).overdueAt).toBeNull();
});

test('a corrected order does not become overdue', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await issueTestOrder(scenario, { supersedesOrderId: order.id });
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
  expect((await readReceipt(scenario, order)).overdueAt).toBeNull();
});

test('acknowledging the alert does not confirm the order', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await server.advanceTime(CONFIRMATION_TIMEOUT_MS);
  await scenario.dispatcher.postJson(`/orders/${order.id}/acknowledge-overdue`);
  expect(await readReceipt(scenario, order)).toMatchObject({
    status: 'sent',
    overdueAcknowledgedAt: toIsoInstant(server.getNowMs()),
  });
});

test('an alert cannot be acknowledged before it is raised', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await scenario.dispatcher.postJson(`/orders/${order.id}/acknowledge-overdue`);
  expect((await readReceipt(scenario, order)).overdueAcknowledgedAt).toBeNull();
});

test('a server process that starts after the order was issued raises its alert', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  const newServer = await startIsolatedServer({
    DATABASE_URL: server.databaseUrl,
  });
  await newServer.advanceTime(
    server.getNowMs() + CONFIRMATION_TIMEOUT_MS - newServer.getNowMs()
  );
  expect((await readReceipt(scenario, order)).overdueAt).not.toBeNull();
});
