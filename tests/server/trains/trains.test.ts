import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createTestLine,
  createTestTrain,
  createTestUser,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
const { admin } = server;
afterAll(() => server.stop());

test('a new train is on both tracks and has no length', async () => {
  const { line } = await createTestLine(server);
  const train = await admin.postJson('/trains', {
    lineId: line.id,
    code: '57001',
  });
  expect(train).toMatchObject({
    track: 'both',
    lengthM: 0,
    driverUserId: null,
    driverName: null,
  });
});

test('a train carries the name of its driver', async () => {
  const { line } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  expect(train.driverName).toBe(driver.user.name);
});

test('a train on an unknown line is refused', async () => {
  const response = await admin.http.post('/trains', {
    lineId: randomUUID(),
    code: '1',
  });
  expect(response.status).toBe(404);
});

test('a code is unique on its line, ignoring case', async () => {
  const { line } = await createTestLine(server);
  await admin.postJson('/trains', { lineId: line.id, code: 'DF4' });
  const response = await admin.http.post('/trains', {
    lineId: line.id,
    code: 'df4',
  });
  expect(response).toMatchObject({ status: 409, data: { code: 'code_taken' } });
});

test('concurrent assignments give a driver one train', async () => {
  const { line } = await createTestLine(server);
  const driver = await createTestUser(server, {
    role: 'driver',
    lineId: line.id,
  });
  const responses = await Promise.all(
    ['A', 'B'].map((code) =>
      admin.http.post('/trains', {
        lineId: line.id,
        code,
        driverUserId: driver.user.id,
      })
    )
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a user with another role cannot be the driver', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const response = await admin.http.post('/trains', {
    lineId: line.id,
    code: '1',
    driverUserId: dispatcher.user.id,
  });
  expect(response.data.fieldErrors).toMatchObject([{ path: 'driverUserId' }]);
});

test('a driver of another line cannot be the driver', async () => {
  const { line } = await createTestLine(server);
  const { line: otherLine } = await createTestLine(server);
  const driver = await createTestUser(server, {
    role: 'driver',
    lineId: otherLine.id,
  });
  const response = await admin.http.post('/trains', {
    lineId: line.id,
    code: '1',
    driverUserId: driver.user.id,
  });
  expect(response.status).toBe(422);
});

test('deactivating a train releases its driver', async () => {
  const { line } = await createTestLine(server);
  const { train } = await createTestTrain(server, line);
  const updated = await admin.patchJson(`/trains/${train.id}`, {
    active: false,
  });
  expect(updated).toMatchObject({ active: false, driverUserId: null });
});

test('a change reaches the dispatcher as an event', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const { train } = await createTestTrain(server, line);
  const events = recordEvents(
    await dispatcher.connectSocket(),
    'train:changed'
  );
  await admin.patchJson(`/trains/${train.id}`, { code: '57009' });
  await expect.poll(() => events).toMatchObject([{ train: { code: '57009' } }]);
});

test('a dispatcher lists only the trains of their line', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const { line: otherLine } = await createTestLine(server);
  const { train } = await createTestTrain(server, line);
  await createTestTrain(server, otherLine);
  expect((await dispatcher.getJson('/trains')).items).toEqual([train]);
});

test('a dispatcher cannot read a train of another line', async () => {
  const { dispatcher } = await createTestLine(server);
  const { line: otherLine } = await createTestLine(server);
  const { train } = await createTestTrain(server, otherLine);
  expect((await dispatcher.http.get(`/trains/${train.id}`)).status).toBe(404);
});

test('an administrator filters the trains by line', async () => {
  const { line } = await createTestLine(server);
  const { train } = await createTestTrain(server, line);
  expect((await admin.getJson('/trains', { lineId: line.id })).items).toEqual([
    train,
  ]);
});
