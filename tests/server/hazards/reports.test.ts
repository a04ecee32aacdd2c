import { toIsoInstant } from '@railhead/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createHazardInput,
  createInspectedLine,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import { createTestCrew, createTestTrain } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let line, dispatcher, inspector;
beforeEach(async () => {
  ({ line, dispatcher, inspector } = await createInspectedLine(server));
});

async function listHazardIds(query) {
  const { items } = await dispatcher.getJson('/hazards', query);
  return items.map((hazard) => hazard.id);
}

test('a high-risk report creates an active zone 200 m to each side', async () => {
  expect(
    await reportTestHazard(inspector, { km: 10, track: 'down' })
  ).toMatchObject({
    status: 'zoned',
    zone: {
      fromKm: 9.8,
      toKm: 10.2,
      track: 'down',
      active: true,
      confirmedAt: null,
    },
  });
});

test('a high-risk hazard at km 0.05 gives the zone 0 to 0.25', async () => {
  const { zone } = await reportTestHazard(inspector, { km: 0.05 });
  expect(zone).toMatchObject({ fromKm: 0, toKm: 0.25 });
});

test.each(['low', 'medium'])(
  'a %s-risk report creates no zone',
  async (risk) => {
    expect(await reportTestHazard(inspector, { risk })).toMatchObject({
      status: 'open',
      zone: null,
    });
  }
);

test('a new zone reaches every role on the line', async () => {
  const { driver } = await createTestTrain(server, line);
  const sessions = [
    dispatcher,
    inspector,
    driver,
    await createTestCrew(server, line),
  ];
  const sockets = await Promise.all(
    sessions.map((session) => session.connectSocket())
  );
  const eventLists = sockets.map((socket) =>
    recordEvents(socket, 'zone:changed')
  );

  const { zone } = await reportTestHazard(inspector);

  for (const events of eventLists) {
    await expect.poll(() => events).toMatchObject([{ zone }]);
  }
});

test('a report retains the time at which it was made', async () => {
  const createdAt = '2027-01-07T22:15:00.000Z';
  expect(await reportTestHazard(inspector, { createdAt })).toMatchObject({
    createdAt,
    receivedAt: toIsoInstant(server.getNowMs()),
  });
});

test('a report dated in the future takes the time of its arrival', async () => {
  const hazard = await reportTestHazard(inspector, {
    createdAt: '2031-01-01T00:00:00Z',
  });
  expect(hazard.createdAt).toBe(hazard.receivedAt);
});

test('concurrent retries store one hazard and one zone', async () => {
  const input = createHazardInput({ createdAt: '2027-01-07T22:15:00.000Z' });

  const [first, second] = await Promise.all([
    inspector.postJson('/hazards', input),
    inspector.postJson('/hazards', input),
  ]);

  expect(second).toEqual(first);
  expect(await listHazardIds()).toEqual([input.id]);
});

test('an id reused for a different report is refused', async () => {
  const { id } = await reportTestHazard(inspector, { km: 10 });
  const response = await inspector.http.post(
    '/hazards',
    createHazardInput({ id, km: 12 })
  );
  expect(response).toMatchObject({ status: 409, data: { code: 'id_reused' } });
});

test('a report entered by a dispatcher records the radio caller', async () => {
  expect(
    await reportTestHazard(dispatcher, { callerName: 'Driver of 57001' })
  ).toMatchObject({
    source: 'radio',
    callerName: 'Driver of 57001',
    reporterId: dispatcher.user.id,
  });
});

test.each([
  ['km', 30.001],
  ['risk', 'severe'],
  ['description', '  '],
  ['createdAt', '2027-02-30T00:00:00Z'],
])('a report with %s %j is refused', async (path, value) => {
  const response = await inspector.http.post(
    '/hazards',
    createHazardInput({ [path]: value })
  );
  expect(response).toMatchObject({
    status: 422,
    data: { fieldErrors: [{ path }] },
  });
});

test('the list starts with the newest arrival, even if it was made earlier', async () => {
  const first = await reportTestHazard(inspector);
  const second = await reportTestHazard(inspector, {
    createdAt: '2027-01-01T00:00:00Z',
  });
  expect(await listHazardIds()).toEqual([second.id, first.id]);
});

test('the cursor continues the list', async () => {
  const first = await reportTestHazard(inspector);
  await reportTestHazard(inspector);
  const { nextCursor } = await dispatcher.getJson('/hazards', { limit: 1 });
  expect(await listHazardIds({ cursor: nextCursor })).toEqual([first.id]);
});

test('the unresolved filter omits closed hazards', async () => {
  const open = await reportTestHazard(inspector, { risk: 'low' });
  const zoned = await reportTestHazard(inspector);
  const closed = await reportTestHazard(inspector);
  await dispatcher.postJson(`/hazards/${closed.id}/close`);
  expect(await listHazardIds({ status: 'unresolved' })).toEqual([
    zoned.id,
    open.id,
  ]);
});

test('the reporter filter omits the reports of others', async () => {
  const own = await reportTestHazard(inspector);
  await reportTestHazard(dispatcher);
  expect(await listHazardIds({ reporterId: inspector.user.id })).toEqual([
    own.id,
  ]);
});

test('a hazard of another line is neither listed nor readable', async () => {
  const otherLine = await createInspectedLine(server);
  const { id } = await reportTestHazard(otherLine.inspector);
  expect(await listHazardIds()).toEqual([]);
  expect((await dispatcher.http.get(`/hazards/${id}`)).status).toBe(404);
});
