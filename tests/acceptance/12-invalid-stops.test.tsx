import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { chooseStation, prefillTrip } from '../support/app/trip-actions.ts';
import { pressButton } from '../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../support/test-line.ts';

const server = setUpTestServer();

test('check 12: generating stops that are out of order names the row', async () => {
  const { dispatcher } = await createTestLineWithTrain(server);
  await launchApp(server, dispatcher, { location: '/trip/new' });

  await prefillTrip('08:00');
  await chooseStation('Row 3', 'West Depot');
  await pressButton('Generate');

  const rowError = await screen.findByText(
    /^Row 3: West Depot is out of order/
  );
  expect(rowError).toBeOnTheScreen();
  expect((await dispatcher.getJson('/running-plans')).items).toEqual([]);
});
