import { screen } from '@testing-library/react-native';

import { createTestFile } from '../../support/app/fake-files.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { createTestLine, createTestUser } from '../../support/test-line.ts';
import { TEST_SEAL_PNG } from '../../support/test-orders.ts';
import { pressAndConfirm } from './press-and-confirm.ts';

const server = setUpTestServer();
let line;
beforeAll(async () => {
  ({ line } = await createTestLine(server));
});

function openTab(location) {
  return launchApp(server, server.admin, { location });
}

test('a user awaiting assignment is given a role on the only line', async () => {
  const newcomer = await server.signIn('newcomer@example.com');
  await openTab('/users');
  await pressButton(/newcomer/);
  await pressButton('Role: Awaiting assignment');
  await pressControl('radio', 'Inspector');
  await pressButton('Save');
  await screen.findByText(/Inspector · Valley Line/);
  expect(await newcomer.getJson('/me')).toMatchObject({
    role: 'inspector',
    lineId: line.id,
  });
});

test('deactivating the last administrator shows the refusal', async () => {
  await openTab('/users');
  await pressButton(/admin@example.com/);
  await pressAndConfirm('Deactivate');
  expect(await screen.findByText(/last administrator/)).toBeOnTheScreen();
});

test('a new unit appears in the list', async () => {
  await openTab('/units');
  await pressButton('New unit');
  await enterText('Name', 'Bridge Unit');
  await pressButton('Save');
  expect(await screen.findByText('Bridge Unit')).toBeOnTheScreen();
});

test('a deactivated unit is marked in the list', async () => {
  await server.admin.postJson('/units', { name: 'Drainage Unit' });
  await openTab('/units');
  await pressButton(/Drainage Unit/);
  await pressAndConfirm('Deactivate');
  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await openTab('/units');
  await pressButton('New unit');
  await enterText('Name', 'Unsaved');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a new train is listed with its driver', async () => {
  await createTestUser(server, {
    role: 'driver',
    lineId: line.id,
    name: 'Ravi',
  });
  await openTab('/trains');
  await pressButton('New train');
  await enterText('Train number', '57009');
  await pressButton('Driver: No driver');
  await pressControl('radio', 'Ravi');
  await pressButton('Save');
  expect(await screen.findByText(`Ravi · ${line.name}`)).toBeOnTheScreen();
});

test('a picked seal is stored once it is confirmed', async () => {
  const { adapters } = await openTab('/seal');
  adapters.imagePicker.graphic = createTestFile('seal.png', TEST_SEAL_PNG);
  await pressButton('Upload seal');
  await pressButton('Use this seal');
  expect(await screen.findByText('In use since')).toBeOnTheScreen();
});

test("a link to another role's screen opens the first tab", async () => {
  await openTab('/order/new');
  expect(
    await screen.findByRole('tab', { name: 'Lines', selected: true })
  ).toBeOnTheScreen();
});

test('a missing unit is added without losing the user form', async () => {
  await openTab('/users');
  await pressButton('New user');
  await enterText('Name', 'Uma');
  await enterText('Email address', 'uma@example.com');
  await pressButton('Role: Awaiting assignment');
  await pressControl('radio', 'Construction unit');
  await pressButton('New unit');
  await enterText('Name', 'Welding Unit');
  await pressButton('Save');
  await pressButton('Unit: Choose');
  await pressControl('radio', 'Welding Unit');
  await pressButton('Save');
  expect(
    await screen.findByRole('button', { name: /Uma.*Welding Unit/ })
  ).toBeOnTheScreen();
});
