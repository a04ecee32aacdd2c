import { afterAll, expect, test } from 'vitest';

import { reportTestHazard } from '../../support/test-hazard.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTrackedLine } from './tracked-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** A train last seen at km 10, 30 s ago. */
async function createParkedTrain() {
  const trackedLine = await createTrackedLine(server);
  await trackedLine.terminal.sendFix(10, -30);
  return { ...trackedLine, path: `/trains/${trackedLine.terminal.train.id}` };
}

test('changing one setting keeps the others', async () => {
  const { dispatcher, path } = await createParkedTrain();
  await dispatcher.patchJson(`${path}/settings`, {
    lengthM: 120,
    wagonSide: 'up',
  });
  await dispatcher.patchJson(`${path}/settings`, { track: 'down' });
  expect(await dispatcher.getJson(path)).toMatchObject({
    track: 'down',
    lengthM: 120,
    wagonSide: 'up',
  });
});

test('a negative length is refused', async () => {
  const { dispatcher, path } = await createParkedTrain();
  expect(
    (await dispatcher.http.patch(`${path}/settings`, { lengthM: -1 })).status
  ).toBe(422);
});

test('the dispatcher of another line cannot change a train', async () => {
  const { path } = await createParkedTrain();
  const { dispatcher } = await createTrackedLine(server);
  expect(
    (await dispatcher.http.patch(`${path}/settings`, { track: 'up' })).status
  ).toBe(404);
});

test('moving a train onto the track of a zone raises the alarm', async () => {
  const { dispatcher, path, readSnapshot } = await createParkedTrain();
  await dispatcher.patchJson(`${path}/settings`, { track: 'up' });
  await reportTestHazard(dispatcher, { km: 10, track: 'down', risk: 'high' });
  expect((await readSnapshot()).alarms).toEqual([]);

  await dispatcher.patchJson(`${path}/settings`, { track: 'down' });
  expect((await readSnapshot()).alarms).toMatchObject([{ kind: 'zone_entry' }]);
});

test('a train taken off the line has no position', async () => {
  const { dispatcher, path, readSnapshot } = await createParkedTrain();
  await dispatcher.postJson(`${path}/take-off-line`);
  expect((await readSnapshot()).positions).toEqual([]);
});

test('a backlog from before the removal does not put the train back', async () => {
  const { dispatcher, terminal, path, readSnapshot } =
    await createParkedTrain();
  await dispatcher.postJson(`${path}/take-off-line`);
  await terminal.uploadBacklog([terminal.createReading(10.1, -10)]);
  expect((await readSnapshot()).positions).toEqual([]);
});

test('a new fix puts the train back without its earlier motion', async () => {
  const { dispatcher, terminal, path, readSnapshot } =
    await createParkedTrain();
  await dispatcher.postJson(`${path}/take-off-line`);
  await terminal.sendFix(11);
  expect((await readSnapshot()).positions).toMatchObject([
    { km: 11, speedKmh: null },
  ]);
});

test('a train on the line cannot be deactivated', async () => {
  const { path } = await createParkedTrain();
  const response = await server.admin.http.patch(path, { active: false });
  expect(response).toMatchObject({
    status: 409,
    data: { code: 'train_on_line' },
  });
});
