import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { findOrderPopup } from '../../support/app/order-actions.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import {
  createOrderScenario,
  issueTestOrder,
} from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';

let server;
let scenario;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  scenario = await createOrderScenario(server);
  await launchApp(server, scenario.driver, { location: '/orders' });
  await screen.findByRole('tab', { name: 'Orders' });
});
afterAll(() => server.stop());

async function openNameDialog() {
  await pressButton(/^Account/);
  await pressButton('Change your name');
  return screen.findByLabelText('Name');
}

function emitDeviceEvent(name, payload = {}) {
  return act(() => DeviceEventEmitter.emit(name, payload));
}

test('a dialog hides the screen from screen readers', async () => {
  await openNameDialog();

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test('a closed dialog returns the screen to screen readers', async () => {
  await openNameDialog();

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('the error of a field is read by screen readers', async () => {
  await openNameDialog();

  await enterText('Name', '');
  await pressButton('Save');

  const [errorMessage] = (await screen.findByRole('alert')).children;
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      errorMessage
    )
  );
});

test('the keyboard hides the tab bar', async () => {
  await emitDeviceEvent('keyboardDidShow');

  expect(screen.queryByRole('tab', { name: 'Orders' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog but not its screen', async () => {
    const nameInput = await openNameDialog();

    await emitDeviceEvent('hardwareBackPress');

    expect(nameInput).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('the back button does not reach the screen under an order', async () => {
    const nameInput = await openNameDialog();
    await findOrderPopup(await issueTestOrder(scenario));

    await emitDeviceEvent('hardwareBackPress');

    expect(nameInput).toBeOnTheScreen();
  });
}
