import { toIsoInstant } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import { listOpenAlarms } from '../../support/test-alarms.ts';
import { createTestLine } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';
import { createZonedLine } from './zoned-line.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function raiseAlarm() {
  const zonedLine = await createZonedLine(server);
  await zonedLine.terminal.sendFix(10);
  const [alarm] = await listOpenAlarms(zonedLine.dispatcher);
  return { ...zonedLine, path: `/alarms/${alarm.id}/acknowledge` };
}

test('an alarm is sent to the dispatcher and to its driver', async () => {
  const { dispatcher, terminal } = await createZonedLine(server);
  const dispatcherEvents = recordEvents(
    await dispatcher.connectSocket(),
    'alarm:changed'
  );
  const driverEvents = recordEvents(terminal.socket, 'alarm:changed');
  await terminal.sendFix(10);
  const event = { revision: expect.any(Number), alarm: { kind: 'zone_entry' } };
  await expect
    .poll(() => [dispatcherEvents, driverEvents])
    .toMatchObject([[event], [event]]);
});

test('the driver of another train does not see the alarm', async () => {
  const { line } = await raiseAlarm();
  const { driver } = await connectTestTerminal(server, line, '57003');
  expect(await listOpenAlarms(driver)).toEqual([]);
});

test('an alarm stays open after its zone is lifted', async () => {
  const { dispatcher, hazard } = await raiseAlarm();
  await dispatcher.postJson(`/hazards/${hazard.id}/close`);
  await server.advanceTime(1000);
  expect(await listOpenAlarms(dispatcher)).toMatchObject([
    { clearedAt: expect.any(String) },
  ]);
});

test('the history stores who acknowledged an alarm and when', async () => {
  const { dispatcher, path } = await raiseAlarm();
  await dispatcher.postJson(path);
  expect((await dispatcher.getJson('/alarms')).items).toMatchObject([
    {
      acknowledgedBy: dispatcher.user.id,
      acknowledgedByName: 'Test dispatcher',
      acknowledgedAt: toIsoInstant(server.getNowMs()),
    },
  ]);
});

test('a second acknowledgement changes nothing', async () => {
  const { dispatcher, path } = await raiseAlarm();
  const alarm = await dispatcher.postJson(path);
  await server.advanceTime(1000);
  expect(await dispatcher.postJson(path)).toEqual(alarm);
});

test('a driver cannot acknowledge an alarm', async () => {
  const { terminal, path } = await raiseAlarm();
  expect((await terminal.driver.http.post(path)).status).toBe(403);
});

test('the dispatcher of another line cannot acknowledge an alarm', async () => {
  const { path } = await raiseAlarm();
  const { dispatcher } = await createTestLine(server);
  expect((await dispatcher.http.post(path)).status).toBe(404);
});

test('the history filters by kind', async () => {
  const { dispatcher } = await raiseAlarm();
  expect(
    (await dispatcher.getJson('/alarms', { kind: 'tunnel_overdue' })).items
  ).toEqual([]);
});
