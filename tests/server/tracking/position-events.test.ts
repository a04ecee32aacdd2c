import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import { createTestCrew, createTestUser } from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import { approveTestPlan } from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTrackedLine } from './tracked-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function recordPositions(session) {
  return recordEvents(await session.connectSocket(), 'position');
}

test.each(['dispatcher', 'inspector', 'driver'])(
  'a %s of the line receives positions',
  async (role) => {
    const { line, terminal } = await createTrackedLine(server);
    const events = await recordPositions(
      await createTestUser(server, { role, lineId: line.id })
    );
    await terminal.sendFix(5);
    await expect
      .poll(() => events)
      .toMatchObject([[{ trainId: terminal.train.id, km: 5 }]]);
  }
);

test('a burst of fixes ends with the newest position', async () => {
  const { dispatcher, terminal } = await createTrackedLine(server);
  const events = await recordPositions(dispatcher);
  await Promise.all([1, 2, 3, 4].map((km) => terminal.sendFix(km, km)));
  await expect.poll(() => events.at(-1)).toMatchObject([{ km: 4 }]);
});

test('only a checked-in unit receives positions', async () => {
  await uploadTestSeal(server);
  const { line, dispatcher, terminal } = await createTrackedLine(server);
  const crew = await createTestCrew(server, line);
  const plan = await approveTestPlan({ crew, dispatcher });
  const events = await recordPositions(crew);

  await terminal.sendFix(1, -1);
  await crew.postJson(`/work-sites/${plan.id}/check-in`, { headcount: 5 });
  await terminal.sendFix(1.01);

  await expect.poll(() => events.flat()).toMatchObject([{ km: 1.01 }]);
});

test('the dispatcher is told why a fix was rejected', async () => {
  const { dispatcher, terminal } = await createTrackedLine(server);
  const events = recordEvents(await dispatcher.connectSocket(), 'fix:rejected');
  await terminal.sendFix(5, 0, { lat: 0 });
  await expect
    .poll(() => events)
    .toMatchObject([[{ reason: 'off_alignment' }]]);
});
