import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { prefillTrip } from '../support/app/trip-actions.ts';
import { pressButton, pressControl } from '../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../support/test-line.ts';
import { uploadTestFixes } from '../support/test-trips.ts';

const server = setUpTestServer();

test('check 11: a generated plan has a diagram and a timetable, and a late stop is one deviation', async () => {
  const context = await createTestLineWithTrain(server);
  await launchApp(server, context.dispatcher, { location: '/running' });

  await pressButton('New trip');
  await prefillTrip('08:00');
  await pressButton('Generate');
  expect(
    await screen.findByRole('img', { name: 'Train working diagram of 1 trip' })
  ).toBeOnTheScreen();
  await pressControl('radio', 'Timetable');
  expect(await screen.findByText('08:08')).toBeOnTheScreen();

  await uploadTestFixes(context, { '08:00': 8.5, '08:16': 14, '08:34': 29 });
  await pressButton('57001');
  await pressButton('Track vs plan');
  expect(await screen.findByText('1 deviation')).toBeOnTheScreen();
  expect(screen.getByText('Arrival 08:08 · actual 08:16')).toBeOnTheScreen();
  expect(screen.getByText('8 min late')).toBeOnTheScreen();
});
