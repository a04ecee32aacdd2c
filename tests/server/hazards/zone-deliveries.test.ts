import { afterAll, beforeEach, expect, test } from 'vitest';

import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createFixReading,
  createTestLine,
  createTestTrain,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let line, dispatcher, driver, hazard;
beforeEach(async () => {
  ({ line, dispatcher } = await createTestLine(server));
  ({ driver } = await createTestTrain(server, line, '57001'));
  hazard = await reportTestHazard(dispatcher, { km: 10 });
});

async function listUnwarnedTrains() {
  const { items } = await dispatcher.getJson(
    `/hazards/${hazard.id}/unwarned-trains`
  );
  return items;
}

async function sendDelivery(session, version = 1) {
  const socket = await session.connectSocket();
  return socket.emitWithAck('zone:delivered', {
    zoneId: hazard.zone.id,
    version,
  });
}

async function createTrainAt(code, km) {
  const terminal = await createTestTrain(server, line, code);
  await terminal.driver.postJson('/fixes', {
    trainId: terminal.train.id,
    fixes: [createFixReading(line, km, server.getNowMs())],
  });
}

test('unwarned trains are listed nearest first, then those without a position', async () => {
  await createTrainAt('57002', 4);
  await createTrainAt('57003', 11);
  expect(await listUnwarnedTrains()).toMatchObject([
    { code: '57003', distanceM: expect.closeTo(800, 0) },
    { code: '57002', distanceM: expect.closeTo(5800, 0) },
    { code: '57001', distanceM: null },
  ]);
});

test('a delivery removes the train from the list', async () => {
  await sendDelivery(driver);
  expect(await listUnwarnedTrains()).toEqual([]);
});

test('a repeated delivery is acknowledged', async () => {
  await sendDelivery(driver);
  expect(await sendDelivery(driver)).toEqual({ ok: true });
});

test('new bounds need a new delivery', async () => {
  await sendDelivery(driver);
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, { toKm: 11 });
  expect(await listUnwarnedTrains()).toMatchObject([{ code: '57001' }]);
});

test("a driver's new device needs its own delivery", async () => {
  await sendDelivery(driver);
  await server.signIn(driver.user.email);
  expect(await listUnwarnedTrains()).toMatchObject([{ code: '57001' }]);
});

test('a lifted zone has no unwarned trains', async () => {
  await dispatcher.postJson(`/hazards/${hazard.id}/close`);
  expect(await listUnwarnedTrains()).toEqual([]);
});

test('a delivery of a version that does not exist yet is refused', async () => {
  expect(await sendDelivery(driver, 2)).toMatchObject({
    ok: false,
    code: 'invalid_input',
  });
});

test('a delivery from another line is refused', async () => {
  const otherLine = await createTestLine(server);
  const otherTerminal = await createTestTrain(server, otherLine.line);
  expect(await sendDelivery(otherTerminal.driver)).toMatchObject({
    ok: false,
    code: 'not_found',
  });
});
