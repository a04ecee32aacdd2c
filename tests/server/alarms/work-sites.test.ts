import { toIsoInstant } from '@railhead/domain';
import { afterAll, describe, expect, test } from 'vitest';

import {
  issueEntryOrder,
  listOpenAlarms,
  openTestWorkSite,
} from '../../support/test-alarms.ts';
import { createTestCrew } from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = await startTestServer();
afterAll(() => server.stop());

await uploadTestSeal(server);

function getInstantFromNow(durationMs) {
  return toIsoInstant(server.getNowMs() + durationMs);
}

async function createCrewLine() {
  const sessions = await createTestLineWithCrew(server);
  return { ...sessions, ...(await connectTestTerminal(server, sessions.line)) };
}

test('an entry alarms the unit of the work site', async () => {
  const scenario = await createCrewLine();
  const plan = await openTestWorkSite(scenario);
  await scenario.sendFix(12.1);
  expect(await listOpenAlarms(scenario.crew)).toMatchObject([
    { kind: 'work_site_entry', workSiteId: plan.id },
  ]);
});

test('another unit does not see that alarm', async () => {
  const scenario = await createCrewLine();
  await openTestWorkSite(scenario);
  await scenario.sendFix(12.1);
  expect(
    await listOpenAlarms(await createTestCrew(server, scenario.line))
  ).toEqual([]);
});

test('a work site that starts around a standing train raises an alarm', async () => {
  const scenario = await createCrewLine();
  await approveTestPlan(scenario, { startAt: getInstantFromNow(30_000) });
  await scenario.sendFix(12.1);
  await server.advanceTime(30_000);
  expect(await listOpenAlarms(scenario.dispatcher)).toMatchObject([
    { kind: 'work_site_entry', raisedAt: getInstantFromNow(0) },
  ]);
});

test('the range of a weekly plan raises no alarm', async () => {
  const scenario = await createCrewLine();
  await approveTestPlan(scenario, WEEKLY_PLAN_FIELDS);
  await scenario.sendFix(12.1);
  expect(await listOpenAlarms(scenario.dispatcher)).toEqual([]);
});

test('an active work site stays protected after its plan is cancelled', async () => {
  const scenario = await createCrewLine();
  const plan = await openTestWorkSite(scenario);
  await scenario.dispatcher.postJson(`/plans/${plan.id}/cancel`);
  await scenario.sendFix(12.1);
  expect(await listOpenAlarms(scenario.dispatcher)).toHaveLength(1);
});

describe('an order that authorises entry', () => {
  async function createAuthorisedLine() {
    const scenario = await createCrewLine();
    const order = await issueEntryOrder(
      scenario,
      await openTestWorkSite(scenario)
    );
    await scenario.sendFix(11.9, -1);
    return { ...scenario, order };
  }

  test('does not prevent the alarm before it is confirmed', async () => {
    const scenario = await createAuthorisedLine();
    await scenario.sendFix(12.1);
    expect(await listOpenAlarms(scenario.dispatcher)).toHaveLength(1);
  });

  test('prevents the alarm once it is confirmed', async () => {
    const scenario = await createAuthorisedLine();
    await confirmTestOrder(scenario, scenario.order);
    await scenario.sendFix(12.1);
    expect(await listOpenAlarms(scenario.dispatcher)).toEqual([]);
  });

  test('ends with its correction', async () => {
    const scenario = await createAuthorisedLine();
    await confirmTestOrder(scenario, scenario.order);
    await issueTestOrder(scenario, { supersedesOrderId: scenario.order.id });
    await scenario.sendFix(12.1);
    expect(await listOpenAlarms(scenario.dispatcher)).toHaveLength(1);
  });
});

describe('the end time of a work site', () => {
  test('raises one overrun alarm', async () => {
    const scenario = await createCrewLine();
    await openTestWorkSite(scenario, { endAt: getInstantFromNow(60_000) });
    await server.advanceTime(60_000);
    await server.advanceTime(60_000);
    expect(await listOpenAlarms(scenario.dispatcher)).toMatchObject([
      { kind: 'work_site_overrun', trainId: null },
    ]);
  });

  test('raises no alarm after the line is reported clear', async () => {
    const scenario = await createCrewLine();
    const { id, headcount } = await openTestWorkSite(scenario, {
      endAt: getInstantFromNow(60_000),
    });
    await scenario.crew.postJson(`/work-sites/${id}/line-clear`, { headcount });
    await server.advanceTime(60_000);
    expect(await listOpenAlarms(scenario.dispatcher)).toEqual([]);
  });
});
