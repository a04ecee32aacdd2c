import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import { createTestLine, createTestTrain } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const { line: otherLine } = await createTestLine(server);

test.each([
  ['is deactivated', { active: false }],
  ['gets another role', { role: 'inspector' }],
  ['moves to another line', { lineId: otherLine.id }],
])('a driver who %s leaves the train', async (_description, change) => {
  const { line } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  await server.admin.patchJson(`/users/${driver.user.id}`, change);
  expect(await server.admin.getJson(`/trains/${train.id}`)).toMatchObject({
    driverUserId: null,
  });
});

test('a new name of the driver reaches the dispatcher', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const { driver } = await createTestTrain(server, line);
  const events = recordEvents(
    await dispatcher.connectSocket(),
    'train:changed'
  );
  await driver.patchJson('/me', { name: 'Wei Chen' });
  await expect
    .poll(() => events)
    .toMatchObject([{ train: { driverName: 'Wei Chen' } }]);
});

test('a driver taken off a train is told to reload the snapshot', async () => {
  const { line } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  const events = recordEvents(await driver.connectSocket(), 'line:changed');
  await server.admin.patchJson(`/trains/${train.id}`, { driverUserId: null });
  await expect.poll(() => events).toHaveLength(1);
});
