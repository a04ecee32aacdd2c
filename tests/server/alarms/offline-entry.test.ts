import { chunk } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';

import { holdLineLock } from '../../support/line-lock.ts';
import { listOpenAlarms } from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createZonedLine } from './zoned-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** Sends the first chainage live, and returns the readings of the others, 10 s apart. */
async function recordOutage(terminal, [liveKm, ...offlineKm]) {
  await terminal.sendFix(liveKm);
  const readings = offlineKm.map((km, index) =>
    terminal.createReading(km, 10 * (index + 1))
  );
  await server.advanceTime(10_000 * offlineKm.length);
  return readings;
}

/** As a terminal does: the current fix first, then the backlog. */
async function reconnectTerminal(terminal, readings, batchSize = 1000) {
  await terminal.uploadBacklog(readings.slice(-1));
  for (const batch of chunk(readings.slice(0, -1), batchSize))
    await terminal.uploadBacklog(batch);
}

describe.each([1000, 2])('with batches of %i fixes', (batchSize) => {
  test.each([
    ['enters and backs out', 1, [9.6, 9.7, 9.81, 9.85, 9.81, 9.7, 9.6, 9.5]],
    ['enters and stays', 1, [9.6, 9.7, 9.81, 9.9, 10, 10]],
    ['passes through', 1, [9.6, 9.7, 9.9, 10.1, 10.3, 10.4]],
    [
      'jitters at the boundary',
      1,
      [9.6, 9.7, 9.803, 9.797, 9.79, 9.803, 9.7, 9.6],
    ],
    ['was inside before the outage', 1, [9.9, 10, 10.1, 10.3, 10.4, 10.5]],
    ['enters twice', 2, [9.6, 9.85, 9.7, 9.6, 9.85, 9.9]],
    ['stops short', 0, [9.6, 9.7, 9.79, 9.7, 9.6, 9.5]],
  ])(
    'an offline train that %s raises %i',
    async (_name, alarmCount, chainagesKm) => {
      const { dispatcher, terminal } = await createZonedLine(server);
      await reconnectTerminal(
        terminal,
        await recordOutage(terminal, chainagesKm),
        batchSize
      );
      await server.advanceTime(1000);
      expect(await listOpenAlarms(dispatcher)).toHaveLength(alarmCount);
    }
  );
});

describe('a train that entered offline and backed out', () => {
  const CHAINAGES_KM = [9.6, 9.85, 9.7, 9.6];

  test('has the time of the entry on its alarm', async () => {
    const { dispatcher, terminal } = await createZonedLine(server);
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toMatchObject([
      { occurredAt: readings[0].time },
    ]);
  });

  test('raises no second alarm when the upload is repeated', async () => {
    const { dispatcher, terminal } = await createZonedLine(server);
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await reconnectTerminal(terminal, readings);
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
  });

  test('raises one alarm when the current fix overtakes its backlog', async () => {
    const { dispatcher, terminal } = await createZonedLine(server);
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    const releaseLock = await holdLineLock(server, terminal.train.lineId);
    const requests = [
      terminal.sendFix(9.6),
      // Once its one late fix is stored, the rest of this backlog awaits the lock.
      terminal.uploadBacklog([
        terminal.createReading(9.6, -60),
        ...readings.slice(0, -1),
      ]),
    ];
    await expect.poll(() => terminal.listFixes()).toHaveLength(2);
    await releaseLock();
    await Promise.all(requests);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
  });

  test('raises the alarm although the zone has been lifted since', async () => {
    const { dispatcher, terminal, hazard } = await createZonedLine(server);
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await dispatcher.postJson(`/hazards/${hazard.id}/close`);
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
  });

  test('raises the alarm although the zone has been shortened since', async () => {
    const { dispatcher, terminal, hazard } = await createZonedLine(server);
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, {
      fromKm: 9.95,
    });
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
  });

  test('raises no alarm for a zone extended after it left', async () => {
    const { dispatcher, terminal, hazard } = await createZonedLine(server, {
      km: 11,
    });
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, {
      fromKm: 9.8,
    });
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toEqual([]);
  });

  test('raises no alarm for a zone created after it left', async () => {
    const { dispatcher, terminal } = await createZonedLine(server, { km: 25 });
    const readings = await recordOutage(terminal, CHAINAGES_KM);
    await reportTestHazard(dispatcher);
    await reconnectTerminal(terminal, readings);
    expect(await listOpenAlarms(dispatcher)).toEqual([]);
  });
});

test('an alarm from before the outage does not hide a second entry', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await terminal.sendFix(9.85);
  await server.advanceTime(10_000);
  await reconnectTerminal(
    terminal,
    await recordOutage(terminal, [9.78, 9.6, 9.85, 9.6])
  );
  expect(await listOpenAlarms(dispatcher)).toHaveLength(2);
});

describe('a train that left a zone offline and reconnects 20 m before it', () => {
  async function reconnectNearZone(terminal) {
    const readings = await recordOutage(terminal, [9.85, 9.6, 9.77]);
    await terminal.sendFix(9.78, 1);
    return readings;
  }

  test('alarms for an entry after the upload', async () => {
    const { dispatcher, terminal } = await createZonedLine(server);
    await terminal.uploadBacklog(await reconnectNearZone(terminal));
    await terminal.sendFix(9.81, 5);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(2);
  });

  test('alarms for an entry before the upload', async () => {
    const { dispatcher, terminal } = await createZonedLine(server);
    const readings = await reconnectNearZone(terminal);
    await terminal.sendFix(9.81, 5);
    await terminal.uploadBacklog(readings);
    await server.advanceTime(6000);
    expect(await listOpenAlarms(dispatcher)).toHaveLength(2);
  });
});

test('a single late fix inside a zone raises no alarm', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  await terminal.sendFix(9.6, 10);
  await terminal.sendFix(10, 5);
  expect(await listOpenAlarms(dispatcher)).toEqual([]);
});

test('one upload that spans two outages raises an alarm for each entry', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  const firstOutage = await recordOutage(terminal, [9.6, 9.85, 9.9]);
  await server.advanceTime(10_000);
  const secondOutage = await recordOutage(terminal, [9.6, 9.85, 9.9, 9.6]);
  await reconnectTerminal(terminal, [...firstOutage, ...secondOutage]);
  expect(await listOpenAlarms(dispatcher)).toHaveLength(2);
});
