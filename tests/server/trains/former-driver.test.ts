import { toIsoInstant } from '@railhead/domain';
import { afterAll, describe, expect, test } from 'vitest';

import { listOpenAlarms } from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { confirmTestOrder, issueTestOrder } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTrackedLine } from '../tracking/tracked-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** Takes the driver off `train` after one minute, and lets another minute pass. */
async function releaseDriver({ train }) {
  await server.advanceTime(60_000);
  await server.admin.patchJson(`/trains/${train.id}`, { driverUserId: null });
  await server.advanceTime(60_000);
}

function getPastInstant(ageSeconds) {
  return toIsoInstant(server.getNowMs() - ageSeconds * 1000);
}

describe('the queued confirmation of a former driver', () => {
  test('retains the time of the tap and that driver', async () => {
    const scenario = await createTestLineWithTrain(server);
    const order = await issueTestOrder(scenario);
    await releaseDriver(scenario);
    const occurredAt = getPastInstant(90);
    expect(
      await confirmTestOrder(scenario, order, { occurredAt })
    ).toMatchObject({
      confirmedAt: occurredAt,
      confirmedBy: scenario.driver.user.id,
    });
  });

  test('is refused when the tap followed the change of driver', async () => {
    const scenario = await createTestLineWithTrain(server);
    const order = await issueTestOrder(scenario);
    await releaseDriver(scenario);
    await expect(
      confirmTestOrder(scenario, order, { occurredAt: getPastInstant(30) })
    ).rejects.toThrow('returned 403');
  });

  test('is refused for an order issued after the change of driver', async () => {
    const scenario = await createTestLineWithTrain(server);
    await releaseDriver(scenario);
    const order = await issueTestOrder(scenario);
    await expect(
      confirmTestOrder(scenario, order, { occurredAt: getPastInstant(90) })
    ).rejects.toThrow('returned 404');
  });
});

describe('the backlog of a former driver', () => {
  test('is stored up to the change of driver', async () => {
    const { terminal } = await createTrackedLine(server);
    await releaseDriver(terminal);
    await terminal.uploadBacklog([
      terminal.createReading(5, -90),
      terminal.createReading(6, -30),
    ]);
    expect(await terminal.listFixes()).toMatchObject([{ km: 5 }]);
  });

  test('is refused when every fix followed the change of driver', async () => {
    const { terminal } = await createTrackedLine(server);
    await releaseDriver(terminal);
    const response = await terminal.uploadBacklog([
      terminal.createReading(6, -30),
    ]);
    expect(response.status).toBe(403);
  });

  test('does not move the train', async () => {
    const { terminal, readSnapshot } = await createTrackedLine(server);
    await terminal.sendFix(4);
    await releaseDriver(terminal);
    await terminal.uploadBacklog([terminal.createReading(5, -90)]);
    expect((await readSnapshot()).positions).toMatchObject([{ km: 4 }]);
  });

  test('raises the alarm of an entry made offline', async () => {
    const { terminal, dispatcher } = await createTrackedLine(server);
    await reportTestHazard(dispatcher);
    await releaseDriver(terminal);
    await terminal.uploadBacklog([
      terminal.createReading(9.7, -100),
      terminal.createReading(9.9, -90),
    ]);
    expect(await listOpenAlarms(dispatcher)).toMatchObject([
      { kind: 'zone_entry' },
    ]);
  });
});
