import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { printScreen } from '../../support/app/user-actions.ts';
import { issueEntryOrder } from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createFixReading,
  createTestCrew,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import { approveTestPlan, submitTestPlan } from '../../support/test-plans.ts';

const server = setUpTestServer();
let scenario;

// One of each kind of record, and a second work site that has not started.
beforeAll(async () => {
  await uploadTestSeal(server);
  scenario = await createTestLineWithTrain(server);
  const { line, dispatcher, driver, train } = scenario;
  const crew = await createTestCrew(server, line, 'Track Works');
  const plan = await approveTestPlan({ dispatcher, crew });
  await crew.postJson(`/work-sites/${plan.id}/check-in`, { headcount: 9 });
  await confirmTestOrder(scenario, await issueEntryOrder(scenario, plan));
  await approveTestPlan({ dispatcher, crew });
  await submitTestPlan(await createTestCrew(server, line, 'Signal Works'));
  await driver.postJson('/fixes', {
    trainId: train.id,
    fixes: [createFixReading(line, 5, server.getNowMs())],
  });
  await reportTestHazard(dispatcher, { km: 5 });
  await issueTestOrder(scenario);
  await server.advanceTime(61_000);
});

async function openHandover() {
  const app = await launchApp(server, scenario.dispatcher, {
    location: '/handover',
  });
  await screen.findByText('Signal Works');
  return app;
}

async function openHandoverOffline() {
  const app = await openHandover();
  app.goOffline();
  await app.restartApp('/handover');
  return app;
}

test('the print counts everything that is in force', async () => {
  const html = await printScreen(await openHandover());
  expect(html.match(/(?<=<h2>).*(?=<\/h2>)/g)).toEqual([
    'Open alarms: 1',
    'Protection zones: 1',
    'Work sites: 1',
    'Unconfirmed orders: 1',
    'Trains on the line: 1',
    'Plans awaiting review: 1',
  ]);
});

test('a stale train is listed at its last known position', async () => {
  await openHandover();
  expect(
    screen.getByText(/Last known K5\+000 at Fri 8 Jan 09:00/)
  ).toBeOnTheScreen();
});

test('pending plans that cannot be loaded are unknown', async () => {
  await openHandoverOffline();
  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});

test('an offline print states the age of its data', async () => {
  expect(await printScreen(await openHandoverOffline())).toContain(
    'The data is from 8 Jan 2027 09:01'
  );
});

test('a work site names the trains that are authorised to enter it', async () => {
  await openHandover();
  expect(screen.getByText(/Authorised to enter: 57001/)).toBeOnTheScreen();
});
