import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createTestLine,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTestTrip } from '../../support/test-trips.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin } = server;

const LINE_FIELDS = { name: 'Branch', startKm: 0, endKm: 30, timeZone: 'UTC' };

test.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['timeZone', { timeZone: '+08:00' }],
  ['endKm', { endKm: 0 }],
  ['alignment', { alignment: [{ lat: 30, lon: 104, km: 0 }] }],
  ['stations.0.km', { stations: [{ name: 'Far', km: 31 }] }],
])('an invalid %s of a new line is refused', async (path, fields) => {
  expect(
    await admin.http.post('/lines', { ...LINE_FIELDS, ...fields })
  ).toMatchObject({ status: 422, data: { fieldErrors: [{ path }] } });
});

test('a table larger than one SQL statement is stored whole', async () => {
  const gradients = Array.from({ length: 15_000 }, (_, index) => ({
    fromKm: index / 1000,
    toKm: (index + 1) / 1000,
    permille: 1,
  }));
  const line = await admin.postJson('/lines', { ...LINE_FIELDS, gradients });
  expect(line.gradients).toHaveLength(15_000);
});

test('a dispatcher lists only their own line', async () => {
  await createTestLine(server);
  const { line, dispatcher } = await createTestLine(server);
  const { items } = await dispatcher.getJson('/lines');
  expect(items).toMatchObject([{ id: line.id, stations: line.stations }]);
});

test('an edit draws a new version', async () => {
  const line = await admin.postJson('/lines', LINE_FIELDS);
  const { version } = await admin.patchJson(`/lines/${line.id}`, { endKm: 40 });
  expect(version).toBeGreaterThan(line.version);
});

test('an edit reaches open sockets', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const events = recordEvents(await dispatcher.connectSocket(), 'line:changed');
  await admin.postJson(`/lines/${line.id}/tables/tunnels`, {
    fromKm: 2,
    toKm: 3,
  });
  await expect.poll(() => events).toHaveLength(1);
});

test('a line cannot shrink past its tables', async () => {
  const { line } = await createTestLine(server);
  const response = await admin.http.patch(`/lines/${line.id}`, { endKm: 20 });
  expect(response.status).toBe(422);
});

test('the start cannot move past the stored end', async () => {
  const line = await admin.postJson('/lines', LINE_FIELDS);
  const response = await admin.http.patch(`/lines/${line.id}`, { startKm: 31 });
  expect(response.status).toBe(422);
});

test('the time zone of a line with running plans cannot change', async () => {
  const context = await createTestLineWithTrain(server);
  await createTestTrip(context);
  expect(
    await admin.http.patch(`/lines/${context.line.id}`, { timeZone: 'UTC' })
  ).toMatchObject({ status: 409, data: { code: 'time_zone_in_use' } });
});

test('deleting stations leaves a running plan unchanged', async () => {
  const context = await createTestLineWithTrain(server);
  const trip = await createTestTrip(context);
  const { data } = await admin.http.delete(
    `/lines/${context.line.id}/tables/stations`
  );
  expect(data.stations).toEqual([]);
  expect(await context.dispatcher.getJson(`/running-plans/${trip.id}`)).toEqual(
    trip
  );
});

test('an edited station keeps its id', async () => {
  const { line } = await createTestLine(server);
  const { id } = line.stations[0];
  const fields = { name: 'Terminus', km: 30 };
  await admin.http.put(`/lines/${line.id}/tables/stations/${id}`, fields);
  const { stations } = await admin.getJson(`/lines/${line.id}`);
  expect(stations.at(-1)).toMatchObject({ id, ...fields });
});

test('an added gradient cannot overlap a stored one', async () => {
  const { line } = await createTestLine(server);
  const row = { fromKm: 19, toKm: 21, permille: 3 };
  expect(
    await admin.http.post(`/lines/${line.id}/tables/gradients`, row)
  ).toMatchObject({ status: 422, data: { fieldErrors: [{ path: 'fromKm' }] } });
});

test('concurrent additions are both kept', async () => {
  const line = await admin.postJson('/lines', LINE_FIELDS);
  await Promise.all(
    [1, 2].map((km) =>
      admin.postJson(`/lines/${line.id}/tables/stations`, { name: 'Halt', km })
    )
  );
  expect((await admin.getJson(`/lines/${line.id}`)).stations).toHaveLength(2);
});

test('an added alignment point is stored in chainage order', async () => {
  const { line } = await createTestLine(server);
  const point = { lat: 30, lon: 104.0005, km: 0.05 };
  await admin.postJson(`/lines/${line.id}/tables/alignment`, point);
  const { alignment } = await admin.getJson(`/lines/${line.id}`);
  expect(alignment[1]).toEqual(point);
});

test('the first point of an alignment can be entered, and covers nothing', async () => {
  const line = await admin.postJson('/lines', LINE_FIELDS);
  const point = { lat: 30, lon: 104, km: 0 };
  expect(
    await admin.postJson(`/lines/${line.id}/tables/alignment`, point)
  ).toMatchObject({ alignmentPointCount: 1, alignmentRange: null });
});

test('an alignment point is deleted by its chainage', async () => {
  const { line } = await createTestLine(server);
  await admin.http.delete(`/lines/${line.id}/tables/alignment/0.1`);
  const { alignment } = await admin.getJson(`/lines/${line.id}`);
  expect(alignment).toEqual(line.alignment.toSpliced(1, 1));
});

test('a row of another line is not found', async () => {
  const { line } = await createTestLine(server);
  const otherLine = await admin.postJson('/lines', LINE_FIELDS);
  const response = await admin.http.delete(
    `/lines/${otherLine.id}/tables/stations/${line.stations[0].id}`
  );
  expect(response.status).toBe(404);
});

test('an unused line is deleted with its tables', async () => {
  const stations = [{ name: 'Halt', km: 1 }];
  const line = await admin.postJson('/lines', { ...LINE_FIELDS, stations });
  await admin.http.delete(`/lines/${line.id}`);
  expect((await admin.http.get(`/lines/${line.id}`)).status).toBe(404);
});

test('a line with users cannot be deleted', async () => {
  const { line } = await createTestLine(server);
  expect(await admin.http.delete(`/lines/${line.id}`)).toMatchObject({
    status: 409,
    data: { code: 'line_in_use' },
  });
});

test('a line with active users cannot be deactivated', async () => {
  const { line } = await createTestLine(server);
  expect(
    await admin.http.patch(`/lines/${line.id}`, { active: false })
  ).toMatchObject({ status: 409, data: { code: 'line_has_users' } });
});

test('a user of a deactivated line cannot be reactivated', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const userPath = `/users/${dispatcher.user.id}`;
  await admin.patchJson(userPath, { active: false });
  await admin.patchJson(`/lines/${line.id}`, { active: false });
  expect((await admin.http.patch(userPath, { active: true })).status).toBe(422);
});

test('a null table is an empty one', async () => {
  const { line } = await createTestLine(server, {
    alignment: null,
    tunnels: null,
  });
  expect(line).toMatchObject({ alignment: [], tunnels: [] });
});
