import { afterAll, describe, expect, test } from 'vitest';

import { listOpenAlarms } from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { getSnapshot } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createZonedLine } from './zoned-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function sendFixes(terminal, chainagesKm) {
  for (const [index, km] of chainagesKm.entries())
    await terminal.sendFix(km, index);
}

test('fixes on either side of a zone raise an alarm', async () => {
  const { dispatcher, terminal, hazard } = await createZonedLine(server);
  await sendFixes(terminal, [9.7, 10.3]);
  expect(await listOpenAlarms(dispatcher)).toMatchObject([
    {
      kind: 'zone_entry',
      trainId: terminal.train.id,
      zoneId: hazard.zone.id,
      summary: '57001 entered protection zone K9+800–K10+200',
    },
  ]);
});

test('fixes that alternate across the boundary raise one alarm', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await sendFixes(terminal, [9.797, 9.803, 9.797, 9.803, 9.797, 9.803]);
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('two entries within one batch raise two alarms', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await terminal.uploadBacklog(
    [9.7, 9.81, 9.75, 9.81].map(terminal.createReading)
  );
  expect(await listOpenAlarms(dispatcher)).toHaveLength(2);
});

test('an acknowledgement does not re-arm the alarm', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await terminal.sendFix(10);
  const [alarm] = await listOpenAlarms(dispatcher);
  await dispatcher.postJson(`/alarms/${alarm.id}/acknowledge`);
  await terminal.sendFix(10.01, 1);
  await server.advanceTime(1000);
  expect(await listOpenAlarms(dispatcher)).toEqual([]);
});

describe('a zone on the down track, and a train set to up', () => {
  async function enterOnUpTrack() {
    const { dispatcher, terminal } = await createZonedLine(server, {
      track: 'down',
    });
    const setTrack = (track) =>
      dispatcher.patchJson(`/trains/${terminal.train.id}/settings`, { track });
    await setTrack('up');
    await sendFixes(terminal, [9.7, 10]);
    return { dispatcher, setTrack };
  }

  test('raise no alarm', async () => {
    const { dispatcher } = await enterOnUpTrack();
    expect(await listOpenAlarms(dispatcher)).toEqual([]);
  });

  test('raise an alarm once the train is set to down', async () => {
    const { dispatcher, setTrack } = await enterOnUpTrack();
    await setTrack('down');
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
  });
});

test.each([
  { state: 'parked', trainKm: 5, hazardKm: 5, silenceMs: 0 },
  { state: 'stale', trainKm: 5, hazardKm: 5, silenceMs: 61_000 },
  { state: 'in-tunnel', trainKm: 15.4, hazardKm: 16.5, silenceMs: 0 },
])(
  'a zone created over a $state train raises an alarm',
  async ({ trainKm, hazardKm, silenceMs }) => {
    const { dispatcher, terminal } = await createZonedLine(server);
    await terminal.sendFix(trainKm);
    await server.advanceTime(silenceMs);
    await reportTestHazard(dispatcher, { km: hazardKm });
    expect(await listOpenAlarms(dispatcher)).toMatchObject([
      { kind: 'zone_entry' },
    ]);
  }
);

test('a zone extended over a train raises an alarm', async () => {
  const { dispatcher, terminal, hazard } = await createZonedLine(server);
  await terminal.sendFix(9.5);
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, {
    fromKm: 9.4,
  });
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('wagons that reach into a zone raise an alarm', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await terminal.sendFix(9.5);
  await dispatcher.patchJson(`/trains/${terminal.train.id}/settings`, {
    lengthM: 300,
    wagonSide: 'up',
  });
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('a fix that races a new zone raises one alarm', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await Promise.all([
    terminal.sendFix(5),
    reportTestHazard(dispatcher, { km: 5 }),
  ]);
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('a lifted zone raises no alarm', async () => {
  const { dispatcher, terminal, hazard } = await createZonedLine(server);
  await terminal.sendFix(9.7);
  await dispatcher.postJson(`/hazards/${hazard.id}/close`);
  await terminal.sendFix(10, 1);
  expect(await listOpenAlarms(dispatcher)).toEqual([]);
});

test('fixes that change no alarm leave the revision unchanged', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  const getRevision = async () => (await getSnapshot(dispatcher)).revision;
  await terminal.sendFix(10);
  const revision = await getRevision();
  await terminal.sendFix(10.01, 1);
  await server.advanceTime(1000);
  expect(await getRevision()).toBe(revision);
});
