import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  createTestTrip,
  createTripInput,
  TRIP_DATE,
} from '../../support/test-trips.ts';

const NIGHT_ROWS = [
  ['West Depot', null, '23:50'],
  ['Millbrook', '00:20', null, { arrDayOffset: 1 }],
];

const server = await startTestServer();
afterAll(() => server.stop());

let context;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
});

function postTrip(rows) {
  return context.dispatcher.http.post(
    '/running-plans',
    createTripInput(context, rows)
  );
}

async function listTrips(session, date) {
  return (await session.getJson('/running-plans', { date })).items;
}

function exportTimetable({ dispatcher }) {
  return dispatcher.getJson('/running-plans/timetable.csv', {
    date: TRIP_DATE,
  });
}

describe('generating', () => {
  test.each([
    ['a stop out of order', ['East Yard', '08:50']],
    ['a time that decreases', ['Summit', '08:10']],
    ['an impossible time', ['Summit', '24:10']],
    ['a negative day offset', ['Summit', '08:50', null, { arrDayOffset: -1 }]],
    ['a malformed station id', ['Summit', '08:50', null, { stationId: 'x' }]],
  ])('%s is refused with its row', async (_title, row) => {
    const { status, data } = await postTrip([
      ['West Depot', null, '08:00'],
      ['Millbrook', '08:20'],
      row,
    ]);
    expect([status, data.message]).toEqual([
      422,
      expect.stringContaining('Row 3:'),
    ]);
  });

  test('a single stop is refused', async () => {
    expect((await postTrip([['Summit', '08:50']])).status).toBe(422);
  });

  test('a train of another line is not found', async () => {
    context.train = (await createTestLineWithTrain(server)).train;
    expect((await postTrip()).status).toBe(404);
  });

  test('a train that is out of service is refused', async () => {
    await server.admin.patchJson(`/trains/${context.train.id}`, {
      active: false,
    });
    expect((await postTrip()).status).toBe(422);
  });

  test('the terminal is told about a new trip', async () => {
    const socket = await context.driver.connectSocket();
    const events = recordEvents(socket, 'running-plan:changed');
    const plan = await createTestTrip(context);
    await expect.poll(() => events).toMatchObject([{ runningPlanId: plan.id }]);
  });
});

describe('reading', () => {
  test.each([
    ['2027-01-07', 0],
    ['2027-01-08', 1],
    ['2027-01-09', 1],
    ['2027-01-10', 0],
  ])(
    'the list of %s has %i of the trip that crosses midnight',
    async (date, tripCount) => {
      await createTestTrip(context, NIGHT_ROWS);
      expect(await listTrips(context.driver, date)).toHaveLength(tripCount);
    }
  );

  test.each(['get', 'patch', 'delete'])(
    '%s of a trip of another line is not found',
    async (method) => {
      const { id } = await createTestTrip(
        await createTestLineWithTrain(server)
      );
      const { status } = await context.dispatcher.http[method](
        `/running-plans/${id}`,
        {}
      );
      expect(status).toBe(404);
    }
  );
});

describe('editing', () => {
  test('an edit after departure keeps the earlier version', async () => {
    const { dispatcher } = context;
    const plan = await createTestTrip(context);
    await dispatcher.patchJson(
      `/running-plans/${plan.id}`,
      createTripInput(context, NIGHT_ROWS)
    );
    const { items } = await dispatcher.getJson(
      `/running-plans/${plan.id}/versions`
    );
    expect(items).toMatchObject([
      { version: 1, stops: plan.stops, tripStarted: true },
    ]);
  });

  test('an edit of an outdated version is refused', async () => {
    const { dispatcher } = context;
    const path = `/running-plans/${(await createTestTrip(context)).id}`;
    await dispatcher.patchJson(path, { date: '2027-01-09', version: 1 });
    const { status } = await dispatcher.http.patch(path, {
      date: '2027-01-10',
      version: 1,
    });
    expect(status).toBe(409);
  });

  test('a deleted trip leaves the list', async () => {
    const plan = await createTestTrip(context);
    await context.dispatcher.http.delete(`/running-plans/${plan.id}`);
    expect(await listTrips(context.dispatcher, TRIP_DATE)).toEqual([]);
  });
});

describe('the timetable CSV', () => {
  test('marks a time after midnight', async () => {
    await createTestTrip(context, NIGHT_ROWS);
    expect(await exportTimetable(context)).toContain(
      'Millbrook,K14+000,00:20 +1,'
    );
  });

  test('marks the section that a zone blocks', async () => {
    await createTestTrip(context);
    await reportTestHazard(context.dispatcher, { km: 20 });
    expect((await exportTimetable(context)).match(/.*Blocked/g)).toEqual([
      '2027-01-08,57001,Up,2,Millbrook,K14+000,08:20,08:25,Blocked',
    ]);
  });

  test('keeps a station named =1+1 as text', async () => {
    const stations = [
      { name: '=1+1', km: 1 },
      { name: 'Summit', km: 29 },
    ];
    const formulaContext = await createTestLineWithTrain(server, { stations });
    await createTestTrip(formulaContext, [
      ['=1+1', null, '08:00'],
      ['Summit', '08:50'],
    ]);
    expect(await exportTimetable(formulaContext)).toContain(`,"'=1+1",`);
  });
});

test('a null day offset is 0', async () => {
  const { stops } = await createTestTrip(
    await createTestLineWithTrain(server),
    [
      ['West Depot', null, '08:00', { arrDayOffset: null }],
      ['Summit', '08:50'],
    ]
  );
  expect(stops[0].arrDayOffset).toBe(0);
});
