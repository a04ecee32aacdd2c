import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  submitTestPlan,
  toLineInstant,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTestTrip, TRIP_DATE } from '../../support/test-trips.ts';

/** At 30 km/h, so it reaches the default work site, K12 to K13, at 10:22. */
const UP_ROWS = [
  ['West Depot', null, '10:00'],
  ['Millbrook', '10:26'],
];
const DOWN_ROWS = [
  ['Millbrook', null, '10:10'],
  ['West Depot', '10:36'],
];

const server = await startTestServer();
await uploadTestSeal(server);
afterAll(() => server.stop());

let context;
let upTrip;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
  context.crew = await createTestCrew(server, context.line);
  upTrip = await createTestTrip(context, UP_ROWS);
});

async function createOtherTrip(rows, date) {
  const train = await server.admin.postJson('/trains', {
    lineId: context.line.id,
    code: '57003',
  });
  return createTestTrip({ ...context, train }, rows, date);
}

async function listConflicts(path = `/conflicts?date=${TRIP_DATE}`) {
  return (await context.dispatcher.getJson(path)).items;
}

describe('train and train', () => {
  test('opposing trips are listed with the point at which they meet', async () => {
    await createOtherTrip(DOWN_ROWS);
    expect(await listConflicts()).toMatchObject([
      {
        kind: 'train_train',
        km: 10,
        time: toLineInstant('10:18'),
        trainCode: '57001',
        otherTrainCode: '57003',
      },
    ]);
  });

  test.each(['2027-01-07', '2027-01-08'])(
    'a meeting just after midnight is listed on %s',
    async (date) => {
      const nightRows = [
        ['West Depot', null, '23:50'],
        ['Millbrook', '00:16', null, { arrDayOffset: 1 }],
      ];
      await createTestTrip(context, nightRows, '2027-01-07');
      await createOtherTrip([
        ['Millbrook', null, '00:00'],
        ['West Depot', '00:26'],
      ]);
      expect(await listConflicts(`/conflicts?date=${date}`)).toMatchObject([
        { time: toLineInstant('00:08') },
      ]);
    }
  );
});

describe('train and work site', () => {
  test('a trip through an approved daily plan is listed', async () => {
    const plan = await approveTestPlan(context);
    expect(await listConflicts()).toMatchObject([
      {
        kind: 'train_work_site',
        km: 12,
        time: toLineInstant('10:22'),
        planId: plan.id,
        unitName: plan.unitName,
      },
    ]);
  });

  test('a weekly plan is not a conflict', async () => {
    await approveTestPlan(context, WEEKLY_PLAN_FIELDS);
    expect(await listConflicts()).toEqual([]);
  });

  test('a submitted plan is not in the list of the day', async () => {
    await submitTestPlan(context.crew);
    expect(await listConflicts()).toEqual([]);
  });

  test('a submitted plan shows the trips that would cross it', async () => {
    const plan = await submitTestPlan(context.crew);
    expect(await listConflicts(`/plans/${plan.id}/conflicts`)).toMatchObject([
      { runningPlanId: upTrip.id },
    ]);
  });

  test('the diagram layer gives a driver the limits of a plan and not its content', async () => {
    await approveTestPlan(context);
    const { items } = await context.driver.getJson('/plan-occupancies', {
      date: TRIP_DATE,
    });
    expect(items.map(({ fromKm, content }) => [fromKm, content])).toEqual([
      [12, undefined],
    ]);
  });
});

describe('train and zone', () => {
  test('a trip through an active zone is listed', async () => {
    const hazard = await reportTestHazard(context.dispatcher, { km: 10.2 });
    expect(await listConflicts()).toMatchObject([
      {
        kind: 'train_zone',
        km: 10,
        time: toLineInstant('10:18'),
        hazardId: hazard.id,
      },
    ]);
  });

  test('lifting the zone clears the conflict', async () => {
    const hazard = await reportTestHazard(context.dispatcher);
    await context.dispatcher.postJson(`/hazards/${hazard.id}/close`);
    expect(await listConflicts()).toEqual([]);
  });
});

describe('lists', () => {
  beforeEach(async () => {
    await createOtherTrip([
      ['Summit', null, '12:00'],
      ['West Depot', '13:00'],
    ]);
    await reportTestHazard(context.dispatcher);
  });

  test('the next page continues in time order', async () => {
    const { nextCursor } = await context.dispatcher.getJson('/conflicts', {
      date: TRIP_DATE,
      limit: 1,
    });
    expect(
      await listConflicts(`/conflicts?date=${TRIP_DATE}&cursor=${nextCursor}`)
    ).toMatchObject([{ trainCode: '57003' }]);
  });

  test('the list of a trip holds only its own conflicts', async () => {
    expect(
      await listConflicts(`/running-plans/${upTrip.id}/conflicts`)
    ).toMatchObject([{ trainCode: '57001' }]);
  });
});

describe('resolution', () => {
  function getResolutionPath() {
    return `/running-plans/${upTrip.id}/conflict-resolution`;
  }

  test('the proposal clears the train and the work site together', async () => {
    await createOtherTrip(DOWN_ROWS);
    await approveTestPlan(context);
    expect(await context.dispatcher.getJson(getResolutionPath())).toEqual({
      status: 'available',
      delayMinutes: 98,
      departureAt: toLineInstant('11:38'),
    });
  });

  test('applying the proposal clears the conflict', async () => {
    await createOtherTrip(DOWN_ROWS);
    await context.dispatcher.postJson(getResolutionPath(), {
      delayMinutes: 36,
    });
    expect(await listConflicts()).toEqual([]);
  });

  test('two concurrent taps delay the trip once', async () => {
    await createOtherTrip(DOWN_ROWS);
    const applyResolution = () =>
      context.dispatcher.http.post(getResolutionPath(), { delayMinutes: 36 });
    const responses = await Promise.all([applyResolution(), applyResolution()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('none exists when the work site lasts past midnight', async () => {
    await approveTestPlan(context, {
      endAt: toLineInstant('02:00', '2027-01-09'),
    });
    expect(await context.dispatcher.getJson(getResolutionPath())).toEqual({
      status: 'unavailable',
    });
  });
});
