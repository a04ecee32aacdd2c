import { screen, waitFor } from '@testing-library/react-native';

import { launchDriverApp } from '../../support/app/launch-driver-app.ts';
import { findOrderPopup } from '../../support/app/order-actions.ts';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';

const server = setUpTestServer();

let scenario, app;
beforeEach(async () => {
  scenario = await createTestLineWithTrain(server);
  app = await launchDriverApp(server, scenario);
});

async function unassignDriver() {
  await server.admin.patchJson(`/trains/${scenario.train.id}`, {
    driverUserId: null,
  });
  await screen.findByText('You no longer drive 57001');
}

test('a driver who is taken off the train hears that the warnings have stopped', async () => {
  await unassignDriver();
  await waitFor(() =>
    expect(app.adapters.speech.spokenTexts).toEqual([
      expect.stringContaining('This terminal gives no orders or warnings.'),
    ])
  );
});

test('acknowledging the change hides it', async () => {
  await unassignDriver();
  await pressButton('Acknowledge');
  expect(screen.queryByText('You no longer drive 57001')).toBeNull();
});

test('the order of the previous train closes with the change', async () => {
  await findOrderPopup(await issueTestOrder(scenario));
  await unassignDriver();
  expect(screen.queryByText('Confirm receipt')).toBeNull();
});
