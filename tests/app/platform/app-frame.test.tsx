import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { findOrderPopup } from '../../support/app/order-actions.ts';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';

const server = setUpTestServer();
let scenario;
beforeEach(async () => {
  scenario = await createTestLineWithTrain(server);
  await launchApp(server, scenario.driver, { location: '/orders' });
  await screen.findByRole('tab', { name: 'Orders' });
});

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
