import { MS_PER_DAY, MS_PER_HOUR, toIsoInstant } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createTestCrew,
  createTestTrain,
  getSnapshot,
} from '../../support/test-line.ts';
import { confirmTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
await uploadTestSeal(server);
afterAll(() => server.stop());

function createNextHourRange() {
  return {
    startAt: toIsoInstant(server.getNowMs() + MS_PER_HOUR),
    endAt: toIsoInstant(server.getNowMs() + 2 * MS_PER_HOUR),
  };
}

/** Approves a plan that starts in one hour, on a new line. */
async function createWorkSite(overrides) {
  const testLine = await createTestLineWithCrew(server);
  const { crew, dispatcher } = testLine;
  const { id } = await approveTestPlan(testLine, {
    ...createNextHourRange(),
    ...overrides,
  });
  return {
    ...testLine,
    id,
    postCheckIn: (body, session = crew) =>
      session.http.post(`/work-sites/${id}/check-in`, body),
    postLineClear: (body, session = crew) =>
      session.http.post(`/work-sites/${id}/line-clear`, body),
    cancelPlan: () => dispatcher.postJson(`/plans/${id}/cancel`),
    acknowledgeCancellation: () =>
      crew.postJson(`/plans/${id}/acknowledge-cancellation`),
    listOpenSites: async () => (await getSnapshot(dispatcher)).workSites,
  };
}

test('an approved daily plan is a work site with its limits and headcount', async () => {
  const site = await createWorkSite();
  expect(await site.listOpenSites()).toMatchObject([
    {
      id: site.id,
      unitName: expect.stringContaining('Unit'),
      fromKm: 12,
      toKm: 13,
      track: 'up',
      headcount: 14,
    },
  ]);
});

test('a weekly plan creates no work site', async () => {
  const site = await createWorkSite({ type: 'weekly' });
  expect(await site.listOpenSites()).toEqual([]);
});

test('a work site stays open after its end', async () => {
  const site = await createWorkSite();
  await server.advanceTime(MS_PER_DAY);
  expect(await site.listOpenSites()).toHaveLength(1);
});

test('line clear with the checked-in headcount ends the site', async () => {
  const site = await createWorkSite();
  await site.postCheckIn({ headcount: 12 });
  await site.postLineClear({ headcount: 12 });
  expect(await site.listOpenSites()).toEqual([]);
});

test.each([11, 14])(
  'line clear with %i is refused after 12 checked in',
  async (headcount) => {
    const site = await createWorkSite();
    await site.postCheckIn({ headcount: 12 });
    expect((await site.postLineClear({ headcount })).status).toBe(422);
    expect(await site.listOpenSites()).toHaveLength(1);
  }
);

test('a started site without a check-in is cleared with a headcount of 0', async () => {
  const site = await createWorkSite();
  await server.advanceTime(MS_PER_HOUR);
  expect((await site.postLineClear({ headcount: 0 })).status).toBe(200);
});

test('a future site cannot be reported clear', async () => {
  const site = await createWorkSite();
  expect((await site.postLineClear({ headcount: 0 })).status).toBe(409);
});

test('an ended site accepts no check-in', async () => {
  const site = await createWorkSite();
  await site.postCheckIn({ headcount: 12 });
  await site.postLineClear({ headcount: 12 });
  expect((await site.postCheckIn({ headcount: 12 })).status).toBe(409);
});

test('a unit can raise its headcount but not lower it', async () => {
  const site = await createWorkSite();
  await site.postCheckIn({ headcount: 12 });
  expect((await site.postCheckIn({ headcount: 13 })).data.headcount).toBe(13);
  expect((await site.postCheckIn({ headcount: 12 })).status).toBe(422);
});

test("a unit cannot report another unit's site clear", async () => {
  const site = await createWorkSite();
  await site.postCheckIn({ headcount: 12 });
  const otherCrew = await createTestCrew(server, site.line);
  expect((await site.postLineClear({ headcount: 12 }, otherCrew)).status).toBe(
    404
  );
});

test.each(['postCheckIn', 'postLineClear'])(
  '%s from a dispatcher needs a reason',
  async (method) => {
    const site = await createWorkSite();
    expect(
      (await site[method]({ headcount: 12 }, site.dispatcher)).data
    ).toMatchObject({ fieldErrors: [{ path: 'reason' }] });
  }
);

test("a dispatcher's radio entries are in the plan's history", async () => {
  const site = await createWorkSite();
  const reason = 'Radio call from the foreman';
  await site.postCheckIn({ headcount: 12, reason }, site.dispatcher);
  await site.postCheckIn({ headcount: 11, reason }, site.dispatcher);
  await site.postLineClear({ headcount: 11, reason }, site.dispatcher);
  const { history } = await site.crew.getJson(`/plans/${site.id}`);
  expect(history.slice(2)).toMatchObject([
    { action: 'checked_in', headcount: 12, reason },
    { action: 'headcount_changed', headcount: 11, reason },
    { action: 'cleared', headcount: 11, reason },
  ]);
});

test('a cancelled future site stays open until the unit acknowledges', async () => {
  const site = await createWorkSite();
  await site.cancelPlan();
  expect(await site.listOpenSites()).toHaveLength(1);
  await site.acknowledgeCancellation();
  expect(await site.listOpenSites()).toEqual([]);
});

test('an acknowledged cancellation does not end a checked-in site', async () => {
  const site = await createWorkSite();
  await site.postCheckIn({ headcount: 12 });
  await site.cancelPlan();
  await site.acknowledgeCancellation();
  expect(await site.listOpenSites()).toHaveLength(1);
});

test('a cancellation acknowledged after the start does not end the site', async () => {
  const site = await createWorkSite();
  await site.cancelPlan();
  await server.advanceTime(MS_PER_HOUR);
  await site.acknowledgeCancellation();
  expect(await site.listOpenSites()).toHaveLength(1);
});

test('a unit cannot check in early for a cancelled plan', async () => {
  const site = await createWorkSite();
  await site.cancelPlan();
  expect((await site.postCheckIn({ headcount: 12 })).status).toBe(409);
});

test('a driver receives every change of a work site', async () => {
  const { line, crew, dispatcher } = await createTestLineWithCrew(server);
  const { driver } = await createTestTrain(server, line);
  const events = recordEvents(
    await driver.connectSocket(),
    'work-site:changed'
  );
  const { id } = await approveTestPlan(
    { crew, dispatcher },
    createNextHourRange()
  );
  await crew.postJson(`/work-sites/${id}/check-in`, { headcount: 12 });
  await dispatcher.postJson(`/plans/${id}/cancel`);
  await crew.postJson(`/work-sites/${id}/line-clear`, { headcount: 12 });

  const now = toIsoInstant(server.getNowMs());
  await expect
    .poll(() => events.map(({ workSite }) => workSite))
    .toMatchObject([
      { id, checkedInAt: null },
      { checkedInAt: now, headcount: 12 },
      { cancelledAt: now, endedAt: null },
      { endedAt: now },
    ]);
});

test('a train is authorised once its driver confirms the entry order', async () => {
  const site = await createWorkSite();
  const { train, driver } = await createTestTrain(server, site.line);
  const order = await site.dispatcher.postJson('/orders', {
    trainIds: [train.id],
    text: 'Enter the work site.',
    planId: site.id,
    authorisesEntry: true,
  });
  expect(await site.listOpenSites()).toMatchObject([
    { authorisedTrainIds: [] },
  ]);

  await confirmTestOrder({ driver, train }, order);
  expect(await site.listOpenSites()).toMatchObject([
    { authorisedTrainIds: [train.id] },
  ]);
});
