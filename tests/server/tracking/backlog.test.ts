import { afterAll, expect, test } from 'vitest';

import { holdLineLock } from '../../support/line-lock.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createTrackedLine } from './tracked-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** Readings at 36 km/h and 1 Hz from km 1, starting an hour ago. */
function createBacklog(terminal, fixCount) {
  return Array.from({ length: fixCount }, (_, index) =>
    terminal.createReading(1 + index / 100, index - 3600)
  );
}

test('a backlog of 1,000 fixes is stored', async () => {
  const { terminal } = await createTrackedLine(server);
  await terminal.uploadBacklog(createBacklog(terminal, 1000));
  expect(await terminal.listFixes({ limit: 1000 })).toHaveLength(1000);
});

test('a backlog of 1,001 fixes is refused', async () => {
  const { terminal } = await createTrackedLine(server);
  expect(
    (await terminal.uploadBacklog(createBacklog(terminal, 1001))).status
  ).toBe(422);
});

test('an unordered backlog leaves the train at its newest fix', async () => {
  const { terminal, readSnapshot } = await createTrackedLine(server);
  await terminal.uploadBacklog(createBacklog(terminal, 3).reverse());
  expect((await readSnapshot()).positions).toMatchObject([
    { km: 1.02, speedKmh: 36 },
  ]);
});

test('a backlog after the current fix does not move the train', async () => {
  const { terminal, readSnapshot } = await createTrackedLine(server);
  await terminal.sendFix(20);
  await terminal.uploadBacklog(createBacklog(terminal, 3));
  expect((await readSnapshot()).positions).toMatchObject([{ km: 20 }]);
});

test('the speed of late fixes continues across requests', async () => {
  const { terminal } = await createTrackedLine(server);
  const backlog = createBacklog(terminal, 4);
  await terminal.sendFix(20);
  await terminal.uploadBacklog(backlog.slice(0, 2));
  await terminal.uploadBacklog(backlog.slice(2));
  const speedsKmh = (await terminal.listFixes({ limit: 4 })).map(
    (fix) => fix.speedKmh
  );
  expect(speedsKmh).toEqual([null, 36, 36, 36]);
});

test('late fixes are stored while another write holds the line lock', async () => {
  const { line, terminal } = await createTrackedLine(server);
  await terminal.sendFix(20);
  const releaseLock = await holdLineLock(server, line.id);

  const upload = terminal.uploadBacklog(createBacklog(terminal, 3));
  await expect.poll(() => terminal.listFixes()).toHaveLength(4);
  await releaseLock();
  await upload;
});

test('a retried backlog is stored once', async () => {
  const { terminal } = await createTrackedLine(server);
  const backlog = createBacklog(terminal, 3);
  await Promise.all([
    terminal.uploadBacklog(backlog),
    terminal.uploadBacklog(backlog),
  ]);
  expect(await terminal.listFixes()).toHaveLength(3);
});

test('a rejected fix does not refuse the rest of its backlog', async () => {
  const { terminal } = await createTrackedLine(server);
  const [first, ...others] = createBacklog(terminal, 3);
  const response = await terminal.uploadBacklog([
    { ...first, accuracyM: 40 },
    ...others,
  ]);
  expect(response.data).toEqual({ acceptedCount: 2, rejectedCount: 1 });
});

test('a backlog for another train is refused', async () => {
  const { terminal } = await createTrackedLine(server);
  const { terminal: otherTerminal } = await createTrackedLine(server);
  await otherTerminal.sendFix(20);
  const response = await terminal.driver.http.post('/fixes', {
    trainId: otherTerminal.train.id,
    fixes: createBacklog(terminal, 1),
  });
  expect(response.status).toBe(403);
});

test('the history includes `from` and excludes `to`', async () => {
  const { terminal } = await createTrackedLine(server);
  const backlog = createBacklog(terminal, 4);
  await terminal.uploadBacklog(backlog);
  const fixes = await terminal.listFixes({
    from: backlog[1].time,
    to: backlog[3].time,
  });
  expect(fixes).toMatchObject([{ km: 1.01 }, { km: 1.02 }]);
});

test('the history continues after its cursor', async () => {
  const { dispatcher, terminal } = await createTrackedLine(server);
  await terminal.uploadBacklog(createBacklog(terminal, 3));
  const { nextCursor } = await dispatcher.getJson(
    `/trains/${terminal.train.id}/fixes`,
    { limit: 2 }
  );
  expect(await terminal.listFixes({ cursor: nextCursor })).toMatchObject([
    { km: 1.02 },
  ]);
});

test('the history of a train is hidden from other lines', async () => {
  const { terminal } = await createTrackedLine(server);
  const { dispatcher } = await createTrackedLine(server);
  expect(
    (await dispatcher.http.get(`/trains/${terminal.train.id}/fixes`)).status
  ).toBe(404);
});
