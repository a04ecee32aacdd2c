import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { createTestLineWithTrain } from '../support/test-line.ts';
import { issueTestOrder } from '../support/test-orders.ts';

const CONFIRMATION_TIMEOUT_MS = 120_000;

const server = setUpTestServer();

test('check 9: the dispatcher is alerted to an order that is unconfirmed for 2 minutes', async () => {
  const scenario = await createTestLineWithTrain(server);
  const app = await launchApp(server, scenario.dispatcher, {
    location: '/orders',
  });
  await screen.findByText('No orders');
  await issueTestOrder(scenario);
  await screen.findByText('Sent, not delivered');

  await app.advanceTime(CONFIRMATION_TIMEOUT_MS);

  expect(
    await screen.findByRole('alert', { name: /20270108-001/ })
  ).toBeOnTheScreen();
});

test('check 9: the terminal repeats an order that is unconfirmed for 2 minutes', async () => {
  const scenario = await createTestLineWithTrain(server);
  await issueTestOrder(scenario);
  const app = await launchApp(server, scenario.driver);
  const listAnnouncements = () =>
    app.adapters.speech.spokenTexts.filter((text) =>
      text.startsWith('Dispatch order 1.')
    );
  await waitFor(() => expect(listAnnouncements()).toHaveLength(1));

  await app.advanceTime(CONFIRMATION_TIMEOUT_MS);

  await waitFor(() => expect(listAnnouncements()).toHaveLength(2));
});
