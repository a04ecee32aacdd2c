import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton, pressControl } from '../../support/app/user-actions.ts';
import {
  createTestLineWithTrain,
  createTestTrain,
} from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';

const FIRST_SUMMARY = 'Issued order 20270108-001 to 57001';
const SECOND_SUMMARY = 'Issued order 20270108-002 to 57003';

const server = setUpTestServer();
let scenario;
beforeAll(async () => {
  scenario = await createTestLineWithTrain(server);
  const { train } = await createTestTrain(server, scenario.line, '57003');
  await issueTestOrder(scenario);
  await issueTestOrder({ ...scenario, train });
});

async function openEventLog() {
  const app = await launchApp(server, scenario.dispatcher, {
    location: '/event-log',
  });
  await screen.findByText(FIRST_SUMMARY);
  return app;
}

test('the train filter hides the events of other trains', async () => {
  await openEventLog();
  await pressButton('Train: All trains');
  await pressControl('radio', '57003');
  await screen.findByText(SECOND_SUMMARY);
  expect(screen.queryByText(FIRST_SUMMARY)).toBeNull();
});

test('a day without events shows the empty state', async () => {
  await openEventLog();
  await pressButton('Earlier');
  expect(await screen.findByText('No events')).toBeOnTheScreen();
});

test('"Export CSV" saves the events of the day', async () => {
  const { adapters } = await openEventLog();
  await pressButton('Export CSV');
  await waitFor(() =>
    expect(adapters.documentExporter.savedCsvFiles).toEqual([
      {
        name: 'event-log-2027-01-08.csv',
        text: expect.stringContaining(FIRST_SUMMARY),
      },
    ])
  );
});
