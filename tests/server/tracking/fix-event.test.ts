import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { createTestLine } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';
import { createTrackedLine } from './tracked-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('an acknowledged fix is stored with its derived values', async () => {
  const { terminal } = await createTrackedLine(server);
  await terminal.sendFix(12, -9);
  expect(await terminal.sendFix(12.1)).toEqual({ ok: true, accepted: true });
  expect((await terminal.listFixes()).at(-1)).toMatchObject({
    km: 12.1,
    speedKmh: 40,
    direction: 'up',
    gradient: 12,
    inTunnel: false,
  });
});

test('a fix in a tunnel is stored at its own chainage', async () => {
  const { terminal } = await createTrackedLine(server);
  await terminal.sendFix(15.2, -20);
  await terminal.sendFix(15.4);
  expect((await terminal.listFixes()).at(-1)).toMatchObject({
    km: 15.4,
    inTunnel: true,
    speedKmh: null,
  });
});

test.each([
  ['poor_accuracy', { accuracyM: 10.5 }],
  ['poor_accuracy', { accuracyM: undefined }],
  ['off_alignment', { lat: 90 }],
  ['future_time', { time: '2100-01-01T00:00:00Z' }],
])('a fix rejected as %s is not stored (%j)', async (reason, overrides) => {
  const { terminal } = await createTrackedLine(server);
  expect(await terminal.sendFix(5, 0, overrides)).toEqual({
    ok: true,
    accepted: false,
    reason,
  });
  expect(await terminal.listFixes()).toEqual([]);
});

test('a repeated fix is stored once', async () => {
  const { terminal } = await createTrackedLine(server);
  await Promise.all([5, 5, 5].map((km) => terminal.sendFix(km)));
  expect(await terminal.listFixes()).toHaveLength(1);
});

test('an older fix is stored without moving the train', async () => {
  const { terminal, readSnapshot } = await createTrackedLine(server);
  await terminal.sendFix(5);
  await terminal.sendFix(4, -30);
  expect(await terminal.listFixes()).toMatchObject([{ km: 4 }, { km: 5 }]);
  expect((await readSnapshot()).positions).toMatchObject([{ km: 5 }]);
});

test('the snapshot says why the fixes of a train are rejected', async () => {
  const { terminal, readSnapshot } = await createTrackedLine(server);
  await terminal.sendFix(5, 0, { accuracyM: 30 });
  expect((await readSnapshot()).fixRejections).toMatchObject([
    { reason: 'poor_accuracy' },
  ]);
});

test('an accepted fix clears the rejection', async () => {
  const { terminal, readSnapshot } = await createTrackedLine(server);
  await terminal.sendFix(5, -1, { accuracyM: 30 });
  await terminal.sendFix(5);
  expect((await readSnapshot()).fixRejections).toEqual([]);
});

test('a fix for another train is refused without failing its batch', async () => {
  const { line, terminal } = await createTrackedLine(server);
  const { train: otherTrain } = await connectTestTerminal(
    server,
    line,
    '57002'
  );
  const replies = await Promise.all([
    terminal.sendFix(5, -2),
    terminal.sendFix(5, -1, { trainId: otherTrain.id }),
    terminal.sendFix(5),
  ]);
  expect(replies).toMatchObject([
    { ok: true },
    { ok: false, code: 'forbidden' },
    { ok: true },
  ]);
});

test.each([{ accuracyM: 5e-324 }, { time: '1970-01-01T14:00:00+14:00' }])(
  'an extreme valid value is stored (%j)',
  async (overrides) => {
    const { terminal } = await createTrackedLine(server);
    expect(await terminal.sendFix(5, 0, overrides)).toMatchObject({
      accepted: true,
    });
  }
);

test('a malformed fix is refused and the connection carries on', async () => {
  const { terminal } = await createTrackedLine(server);
  expect(await terminal.sendFix(5, 0, { lat: 'north' })).toMatchObject({
    code: 'invalid_input',
  });
  expect(await terminal.sendFix(5)).toMatchObject({ accepted: true });
});

test('a replaced driver is refused on a socket that is already open', async () => {
  const { terminal } = await createTrackedLine(server);
  await terminal.sendFix(5, -1);
  await server.admin.patchJson(`/trains/${terminal.train.id}`, {
    driverUserId: null,
  });
  expect(await terminal.sendFix(5)).toMatchObject({ code: 'forbidden' });
});

test('a line without an alignment rejects every fix', async () => {
  const { terminal: surveyedTerminal } = await createTrackedLine(server);
  const { line } = await createTestLine(server, { alignment: [] });
  const { socket, train } = await connectTestTerminal(server, line);
  const fix = { trainId: train.id, ...surveyedTerminal.createReading(5) };
  expect(await socket.emitWithAck('fix', fix)).toMatchObject({
    reason: 'off_alignment',
  });
});

test('fixes past FIX_RATE_LIMIT_PER_SECOND are refused', async () => {
  const limitedServer = await startIsolatedServer({
    FIX_RATE_LIMIT_PER_SECOND: '2',
  });
  const { terminal } = await createTrackedLine(limitedServer);
  const replies = await Promise.all(
    [-2, -1, 0].map((seconds) => terminal.sendFix(5, seconds))
  );
  expect(replies).toMatchObject([
    { ok: true },
    { ok: true },
    { code: 'rate_limited' },
  ]);
});
