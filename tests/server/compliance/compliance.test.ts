import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestLineWithTrain } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  createTestTrip,
  TRIP_DATE,
  uploadTestFixes,
} from '../../support/test-trips.ts';

const PREVIOUS_DATE = '2027-01-07';
/** Eight minutes late at Millbrook, and on time at the other stops. */
const LATE_RUN = { '08:00': 1, '08:28': 14, '08:52': 29 };

const server = await startTestServer();
afterAll(() => server.stop());

let context;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
});

function getCompliance(date = TRIP_DATE) {
  return context.dispatcher.getJson('/compliance', {
    trainId: context.train.id,
    date,
  });
}

async function listStatuses() {
  const { trips } = await getCompliance();
  return trips[0].stops.map((stop) => stop.status);
}

describe('one train and day', () => {
  test('a late arrival is a deviation with its planned and actual time', async () => {
    const plan = await createTestTrip(context);
    await uploadTestFixes(context, LATE_RUN);
    expect((await getCompliance()).deviations).toMatchObject([
      {
        trainId: context.train.id,
        date: TRIP_DATE,
        stationId: plan.stops[1].stationId,
        plannedTime: '08:20',
        actualTime: '08:28:00',
        minutes: 8,
      },
    ]);
  });

  test('a wait of 40 minutes at the first stop is no deviation', async () => {
    await createTestTrip(context);
    await uploadTestFixes(context, {
      '07:20': 1,
      '08:00': 1,
      '08:20': 14,
      '08:50': 29,
    });
    expect((await getCompliance()).deviations).toEqual([]);
  });

  test('an arrival after midnight is compared with its day offset', async () => {
    const rows = [
      ['West Depot', null, '23:50'],
      ['Millbrook', '00:20', null, { arrDayOffset: 1 }],
    ];
    await createTestTrip(context, rows, PREVIOUS_DATE);
    await uploadTestFixes(context, { '23:50': 1 }, PREVIOUS_DATE);
    await uploadTestFixes(context, { '00:27': 14 });
    expect((await getCompliance(PREVIOUS_DATE)).deviations).toMatchObject([
      { minutes: 7 },
    ]);
  });

  test('the trips out and back each get their own times', async () => {
    await createTestTrip(context, undefined, PREVIOUS_DATE);
    const returnRows = [
      ['Summit', null, '12:00'],
      ['Millbrook', '12:25'],
      ['West Depot', '12:50'],
    ];
    await createTestTrip(context, returnRows, PREVIOUS_DATE);
    await uploadTestFixes(
      context,
      { ...LATE_RUN, '12:01': 29, '12:24': 14, '12:53': 1 },
      PREVIOUS_DATE
    );
    const { trips } = await getCompliance(PREVIOUS_DATE);
    expect(trips.map(({ stops }) => stops.map((stop) => stop.minutes))).toEqual(
      [
        [0, 8, 2],
        [1, -1, 3],
      ]
    );
  });

  test('a stop that is not due yet is pending', async () => {
    await createTestTrip(context, [
      ['West Depot', null, '08:50'],
      ['Summit', '09:40'],
    ]);
    await uploadTestFixes(context, { '08:50': 1, '08:55': 4 });
    expect(await listStatuses()).toEqual(['on_time', 'pending']);
  });

  test('a stop that was never reached is a missed deviation', async () => {
    await createTestTrip(context);
    await uploadTestFixes(context, { '08:00': 1, '08:20': 14 });
    expect((await getCompliance()).deviations).toMatchObject([
      { stationName: 'Summit', status: 'missed', minutes: null },
    ]);
  });

  test('buffered fixes that arrive an hour late correct the result', async () => {
    await createTestTrip(context);
    await uploadTestFixes(context, { '08:50': 29 });
    expect(await listStatuses()).toEqual(['missed', 'missed', 'on_time']);
    await uploadTestFixes(context, { '08:00': 1, '08:20': 14 });
    expect(await listStatuses()).toEqual(['on_time', 'on_time', 'on_time']);
  });

  test('the day starts at midnight in the time zone of the line', async () => {
    await uploadTestFixes(context, { '23:59:59': 1 }, PREVIOUS_DATE);
    await uploadTestFixes(context, { '00:00': 1 });
    expect((await getCompliance()).trajectory).toMatchObject([
      { timeMs: Date.parse('2027-01-07T16:00:00Z') },
    ]);
  });

  test('a trip deleted after departure stays on record', async () => {
    const plan = await createTestTrip(context);
    await context.dispatcher.http.delete(`/running-plans/${plan.id}`);
    expect((await getCompliance()).replacedVersions).toMatchObject([
      { runningPlanId: plan.id },
    ]);
  });

  test('a train of another line is not found', async () => {
    context.train = (await createTestLineWithTrain(server)).train;
    await expect(getCompliance()).rejects.toThrow('404');
  });
});

describe('the whole day', () => {
  beforeEach(async () => {
    await createTestTrip(context);
    await uploadTestFixes(context, LATE_RUN);
  });

  function getDayReport(name) {
    return context.dispatcher.getJson(`/compliance/${name}`, {
      date: TRIP_DATE,
    });
  }

  test('the summary lists the deviations of each train', async () => {
    expect((await getDayReport('summary')).items).toMatchObject([
      { trainCode: '57001', onTimeCount: 2, deviations: [{ minutes: 8 }] },
    ]);
  });

  test('the CSV has a row for each deviation', async () => {
    const [, ...rows] = (await getDayReport('deviations.csv'))
      .trim()
      .split('\r\n');
    expect(rows).toEqual([
      '57001,Millbrook,K14+000,Arrival,2027-01-08 08:20:00,2027-01-08 08:28:00,8,Late,No',
    ]);
  });

  test('the diagram gets the trajectory of each train that ran', async () => {
    const { items } = await getDayReport('trajectories');
    expect(
      items.map(({ trajectory }) => trajectory.map(({ km }) => Math.round(km)))
    ).toEqual([[1, 14, 29]]);
  });
});
