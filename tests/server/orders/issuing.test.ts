import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { MS_PER_DAY } from '@railhead/domain';
import { afterAll, describe, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestLineWithTrain,
  createTestTrain,
} from '../../support/test-line.ts';
import { issueTestOrder, TEST_ORDER_TEXT } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

function postOrder({ dispatcher, train }, overrides) {
  return dispatcher.http.post('/orders', {
    trainIds: [train.id],
    text: TEST_ORDER_TEXT,
    ...overrides,
  });
}

test('a running order is issued without a seal', async () => {
  const scenario = await createTestLineWithTrain(server);
  expect(await issueTestOrder(scenario)).toMatchObject({
    number: '20270108-001',
    kind: 'running',
    issuedBy: scenario.dispatcher.user.id,
    sealApplied: false,
    receipts: [{ trainId: scenario.train.id, status: 'sent' }],
  });
});

test('a terminal receives the order with only its own receipt', async () => {
  const scenario = await createTestLineWithTrain(server);
  const other = await createTestTrain(server, scenario.line, '57003');
  const delivery = once(await other.driver.connectSocket(), 'order:new');
  await issueTestOrder(scenario, {
    trainIds: [scenario.train.id, other.train.id],
  });
  const [{ order }] = await delivery;
  expect(order.receipts).toMatchObject([{ trainCode: '57003' }]);
});

test('a train listed twice gets one receipt', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario, {
    trainIds: [scenario.train.id, scenario.train.id],
  });
  expect(order.receipts).toHaveLength(1);
});

test('an order retains the limits that its zone had at issue', async () => {
  const scenario = await createTestLineWithTrain(server);
  const { dispatcher } = scenario;
  const hazard = await reportTestHazard(dispatcher, { km: 10 });
  const order = await issueTestOrder(scenario, { zoneId: hazard.zone.id });
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, {
    fromKm: 9,
    toKm: 11,
  });
  expect(await dispatcher.getJson(`/orders/${order.id}`)).toMatchObject({
    zoneLimits: { fromKm: 9.8, toKm: 10.2 },
  });
});

test.each([
  ['no train', { trainIds: [] }],
  ['an unknown train', { trainIds: [randomUUID()] }],
  ['blank text', { text: ' \n' }],
  ['text over the limit', { text: 'x'.repeat(4001) }],
  ['an unknown zone', { zoneId: randomUUID() }],
  ['an unknown plan', { planId: randomUUID() }],
  ['an entry authorisation without a plan', { authorisesEntry: true }],
])('an order with %s is refused', async (_description, overrides) => {
  const response = await postOrder(
    await createTestLineWithTrain(server),
    overrides
  );
  expect(response.status).toBe(422);
});

test('an order to a train of another line is refused', async () => {
  const { dispatcher } = await createTestLineWithTrain(server);
  const { train } = await createTestLineWithTrain(server);
  expect((await postOrder({ dispatcher, train })).status).toBe(422);
});

describe('a retry with the same client id', () => {
  test('returns the first order', async () => {
    const scenario = await createTestLineWithTrain(server);
    const id = randomUUID();
    const orders = await Promise.all([
      issueTestOrder(scenario, { id }),
      issueTestOrder(scenario, { id }),
    ]);
    expect(orders.map((order) => order.number)).toEqual([
      '20270108-001',
      '20270108-001',
    ]);
  });

  test('names the first order when the text differs', async () => {
    const scenario = await createTestLineWithTrain(server);
    const { id, number } = await issueTestOrder(scenario);
    expect(await postOrder(scenario, { id, text: 'Proceed.' })).toMatchObject({
      status: 409,
      data: { message: expect.stringContaining(number) },
    });
  });
});

test.each([
  "UPDATE dispatch_order SET text = 'Proceed.'",
  'DELETE FROM dispatch_order',
  'TRUNCATE dispatch_order CASCADE',
])('the database refuses %s', async (statement) => {
  await issueTestOrder(await createTestLineWithTrain(server));
  await expect(server.runQuery(statement)).rejects.toThrow('is immutable');
});

describe('order numbers', () => {
  test('are consecutive for concurrent orders', async () => {
    const scenario = await createTestLineWithTrain(server);
    const orders = await Promise.all(
      Array.from({ length: 20 }, () => issueTestOrder(scenario))
    );
    const indexes = orders.map((order) => Number(order.number.split('-')[1]));
    expect(indexes.toSorted((a, b) => a - b)).toEqual(
      Array.from({ length: 20 }, (_, index) => index + 1)
    );
  });

  test('have no gap after a refused order', async () => {
    const scenario = await createTestLineWithTrain(server);
    await postOrder(scenario, { zoneId: randomUUID() });
    expect((await issueTestOrder(scenario)).number).toBe('20270108-001');
  });

  test('continue past 999', async () => {
    const scenario = await createTestLineWithTrain(server);
    await server.runQuery(
      `INSERT INTO dispatch_order (id, line_id, local_date, daily_index, number, kind, text,
         issued_by, issuer_name, issued_at, verification_token, search_text)
       VALUES (gen_random_uuid(), $1, '2027-01-08', 999, '20270108-999', 'running', '', $2, '', now(), '', '')`,
      [scenario.line.id, scenario.dispatcher.user.id]
    );
    expect((await issueTestOrder(scenario)).number).toBe('20270108-1000');
  });

  test('carry the date of the line', async () => {
    const scenario = await createTestLineWithTrain(server, {
      timeZone: 'America/New_York',
    });
    expect((await issueTestOrder(scenario)).number).toBe('20270107-001');
  });

  test('restart on the next day', async () => {
    const isolatedServer = await startIsolatedServer();
    const scenario = await createTestLineWithTrain(isolatedServer);
    await issueTestOrder(scenario);
    await isolatedServer.advanceTime(MS_PER_DAY);
    expect((await issueTestOrder(scenario)).number).toBe('20270109-001');
  });
});
