import { afterAll, expect, test } from 'vitest';

import {
  createTestCrew,
  createTestLine,
  createTestLineWithTrain,
  createTestTrain,
  createTestUser,
} from '../../support/test-line.ts';
import { issueTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import { approveTestPlan } from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
await uploadTestSeal(server);

const { line, dispatcher, train, driver } =
  await createTestLineWithTrain(server);
const other = await createTestTrain(server, line, '57003');
const crew = await createTestCrew(server, line, 'Bridge Works');
const firstOrder = await issueTestOrder(
  { dispatcher, train },
  { text: 'Rockfall at K9+800.' }
);
await issueTestOrder(
  { dispatcher, train: other.train },
  { text: '限速运行, load 50%' }
);
const plan = await approveTestPlan({ dispatcher, crew });

const unrelatedSessions = {
  'another unit': await createTestCrew(server, line),
  'a driver without a train': await createTestUser(server, {
    role: 'driver',
    lineId: line.id,
  }),
  'a dispatcher of another line': (await createTestLine(server)).dispatcher,
};

async function listDailyIndexes(session, query = {}) {
  const { items } = await session.getJson('/orders', query);
  return items.map((order) => Number(order.number.split('-')[1]));
}

test('a dispatcher lists every order, newest first', async () => {
  expect(await listDailyIndexes(dispatcher)).toEqual([3, 2, 1]);
});

test('the cursor continues after the previous page', async () => {
  const { nextCursor } = await dispatcher.getJson('/orders', { limit: 2 });
  expect(await listDailyIndexes(dispatcher, { cursor: nextCursor })).toEqual([
    1,
  ]);
});

test.each([
  [{ search: 'ROCKFALL' }, [1]],
  [{ search: 'Ｋ９＋８００' }, [1]],
  [{ search: '限速' }, [2]],
  [{ search: '%' }, [2]],
  [{ search: '0108-002' }, [2]],
  [{ search: '57003' }, [2]],
  [{ search: 'bridge works' }, [3]],
  [{ search: 'zebra' }, []],
  [{ kind: 'construction' }, [3]],
  [{ status: 'unconfirmed' }, [2, 1]],
  [{ date: '2027-01-07' }, []],
])('the filter %j lists orders %j', async (query, expected) => {
  expect(await listDailyIndexes(dispatcher, query)).toEqual(expected);
});

test('the train filter lists the orders of that train', async () => {
  expect(await listDailyIndexes(dispatcher, { trainId: train.id })).toEqual([
    1,
  ]);
});

test('a driver lists only the orders of their train', async () => {
  expect(await listDailyIndexes(driver)).toEqual([1]);
});

test('the train filter does not widen the register of a driver', async () => {
  expect(await listDailyIndexes(driver, { trainId: other.train.id })).toEqual(
    []
  );
});

test('a driver cannot read the order of another train', async () => {
  expect((await other.driver.http.get(`/orders/${firstOrder.id}`)).status).toBe(
    404
  );
});

test('a unit lists only its own orders', async () => {
  expect(await listDailyIndexes(crew)).toEqual([3]);
});

test.each(Object.keys(unrelatedSessions))(
  '%s lists no orders',
  async (name) => {
    expect(await listDailyIndexes(unrelatedSessions[name])).toEqual([]);
  }
);

test.each(Object.keys(unrelatedSessions))(
  '%s cannot read a construction order or its document',
  async (name) => {
    const { http } = unrelatedSessions[name];
    expect((await http.get(`/orders/${plan.orderId}`)).status).toBe(404);
    expect((await http.get(`/orders/${plan.orderId}/document`)).status).toBe(
      404
    );
  }
);
