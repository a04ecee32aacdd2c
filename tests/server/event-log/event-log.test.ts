import { MS_PER_HOUR } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import {
  createTestLine,
  createTestLineWithTrain,
  createTestTrain,
} from '../../support/test-line.ts';
import { confirmTestOrder, issueTestOrder } from '../../support/test-orders.ts';
import {
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const scenario = await createTestLineWithTrain(server);
const { dispatcher } = scenario;
const other = await createTestTrain(server, scenario.line, '57003');
// Midnight on the line, and still 8 January in UTC and on the server.
await server.advanceTime(15 * MS_PER_HOUR);
await confirmTestOrder(scenario, await issueTestOrder(scenario));
await issueTestOrder({ dispatcher, train: other.train });

async function listSummaries(query = {}) {
  const { items } = await dispatcher.getJson('/event-log', query);
  return items.map((entry) => `${entry.actorName}: ${entry.summary}`);
}

test('the log lists who did what on the current day, newest first', async () => {
  expect(await listSummaries()).toEqual([
    'Test dispatcher: Issued order 20270109-002 to 57003',
    'Test driver: Confirmed order 20270109-001 on 57001',
    'Test dispatcher: Issued order 20270109-001 to 57001',
  ]);
});

test('an event at midnight is not in the previous day', async () => {
  expect((await listSummaries({ date: '2027-01-08' })).join()).not.toContain(
    'order'
  );
});

test('the train filter lists the events of that train', async () => {
  expect(await listSummaries({ trainId: other.train.id })).toEqual([
    'Test dispatcher: Issued order 20270109-002 to 57003',
  ]);
});

test('the cursor separates events with the same time', async () => {
  const { nextCursor } = await dispatcher.getJson('/event-log', { limit: 2 });
  expect(await listSummaries({ cursor: nextCursor })).toEqual([
    'Test dispatcher: Issued order 20270109-001 to 57001',
  ]);
});

test('a dispatcher of another line cannot list the events of a train', async () => {
  const otherDispatcher = (await createTestLine(server)).dispatcher;
  expect(
    (await otherDispatcher.getJson('/event-log', { trainId: other.train.id }))
      .items
  ).toEqual([]);
});

test('the export lists the filtered events in line time, oldest first', async () => {
  const { data } = await dispatcher.http.get('/event-log/export', {
    params: { trainId: scenario.train.id },
  });
  expect(data.trim().split('\r\n')).toEqual([
    'Date,Time,UTC offset,Who,Event,Trains',
    '2027-01-09,00:00:00,UTC+08:00,Test dispatcher,Issued order 20270109-001 to 57001,57001',
    '2027-01-09,00:00:00,UTC+08:00,Test driver,Confirmed order 20270109-001 on 57001,57001',
  ]);
});

test('a plan is named by its start date on the line', async () => {
  const testLine = await createTestLineWithCrew(server);
  await submitTestPlan(testLine.crew, {
    startAt: toLineInstant('01:00', '2027-01-12'),
    endAt: toLineInstant('04:00', '2027-01-12'),
  });
  const { items } = await testLine.dispatcher.getJson('/event-log');
  expect(items[0].summary).toContain('K12+000–K13+000 for 12 Jan 2027');
});
