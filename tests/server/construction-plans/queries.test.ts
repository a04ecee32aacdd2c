import { getLocalDayRange } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import { reportTestHazard } from '../../support/test-hazard.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
await uploadTestSeal(server);
afterAll(() => server.stop());

async function listDayPlans(session, date) {
  const { startAt, endAt } = getLocalDayRange(date, 'Asia/Shanghai');
  return (await session.getJson('/plans', { from: startAt, to: endAt })).items;
}

test('a 23:00-04:00 plan lists on both days with its full times', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const times = {
    startAt: toLineInstant('23:00'),
    endAt: toLineInstant('04:00', '2027-01-09'),
  };
  await submitTestPlan(crew, times);
  expect(await listDayPlans(crew, '2027-01-08')).toMatchObject([times]);
  expect(await listDayPlans(crew, '2027-01-09')).toMatchObject([times]);
});

test('a midnight-to-midnight plan lists on neither adjacent day', async () => {
  const { crew } = await createTestLineWithCrew(server);
  await submitTestPlan(crew, WEEKLY_PLAN_FIELDS);
  expect(await listDayPlans(crew, '2027-01-03')).toEqual([]);
  expect(await listDayPlans(crew, '2027-01-10')).toHaveLength(1);
  expect(await listDayPlans(crew, '2027-01-11')).toEqual([]);
});

test.each([{ status: 'draft' }, { type: 'weekly' }])(
  'the list filters by %j',
  async (filter) => {
    const { crew } = await createTestLineWithCrew(server);
    await submitTestPlan(crew);
    const { id } = await submitTestPlan(crew, filter);
    expect((await crew.getJson('/plans', filter)).items).toMatchObject([
      { id },
    ]);
  }
);

test('pages of plans with the same start contain each plan once', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const plans = await Promise.all([1, 2, 3].map(() => submitTestPlan(crew)));
  const query = { limit: 2, sort: 'earliest' };
  const firstPage = await crew.getJson('/plans', query);
  const secondPage = await crew.getJson('/plans', {
    ...query,
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    plans.map(({ id }) => id).sort()
  );
});

test('the pending count includes only submitted plans that have not ended', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  await submitTestPlan(crew);
  await submitTestPlan(crew, { status: 'draft' });
  await approveTestPlan({ crew, dispatcher });
  await submitTestPlan(crew, {
    startAt: toLineInstant('08:00'),
    endAt: toLineInstant('09:00'),
  });
  expect(await dispatcher.getJson('/plans/pending-count')).toEqual({
    count: 1,
  });
});

test('an overlap is an approved plan with intersecting time, chainage and track', async () => {
  const testLine = await createTestLineWithCrew(server);
  const overlappingPlan = await approveTestPlan(testLine, {
    fromKm: 12.9,
    toKm: 14,
    track: 'both',
  });
  await approveTestPlan(testLine, { track: 'down' });
  await approveTestPlan(testLine, { fromKm: 13.001, toKm: 14 });
  await approveTestPlan(testLine, {
    startAt: toLineInstant('12:00'),
    endAt: toLineInstant('13:00'),
  });
  await submitTestPlan(testLine.crew);
  const { id } = await submitTestPlan(testLine.crew);
  expect(
    (await testLine.dispatcher.getJson(`/plans/${id}/overlaps`)).plans
  ).toEqual([overlappingPlan]);
});

test('a daily plan does not overlap its own weekly plan', async () => {
  const testLine = await createTestLineWithCrew(server);
  const weeklyPlan = await approveTestPlan(testLine, WEEKLY_PLAN_FIELDS);
  const { id } = await submitTestPlan(testLine.crew, {
    parentWeeklyId: weeklyPlan.id,
  });
  expect(
    (await testLine.dispatcher.getJson(`/plans/${id}/overlaps`)).plans
  ).toEqual([]);
});

test('overlaps include only the active zones within the limits', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { zone } = await reportTestHazard(dispatcher, { km: 13.1 });
  await reportTestHazard(dispatcher, { km: 20 });
  const closedHazard = await reportTestHazard(dispatcher, { km: 12.5 });
  await dispatcher.postJson(`/hazards/${closedHazard.id}/close`);
  const { id } = await submitTestPlan(crew);
  expect(
    (await dispatcher.getJson(`/plans/${id}/overlaps`)).zones
  ).toMatchObject([{ id: zone.id }]);
});

test('an overlap does not block approval', async () => {
  const testLine = await createTestLineWithCrew(server);
  await approveTestPlan(testLine);
  expect((await approveTestPlan(testLine)).status).toBe('approved');
});
