import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { createTestTrip, uploadTestFixes } from '../../support/test-trips.ts';

const server = setUpTestServer();

let context;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
  await createTestTrip(context, [
    ['West Depot', null, '08:44'],
    ['Millbrook', '09:10'],
  ]);
});

test('Train Detail shows how late the train is', async () => {
  await uploadTestFixes(context, { '08:59:50': 4.9, '09:00': 5 });
  await launchApp(server, context.dispatcher, {
    location: `/diagram?trainId=${context.train.id}`,
  });
  expect(await screen.findByText('8 min late')).toBeOnTheScreen();
});

test('the terminal shows the next stop', async () => {
  await launchApp(server, context.driver);
  expect(await screen.findByText('Next: Millbrook 09:10')).toBeOnTheScreen();
});
