import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';

const server = setUpTestServer();
beforeAll(async () => {
  await server.admin.postJson('/units', { name: 'Bridge Unit' });
  await server.admin.postJson('/units', { name: 'Drainage Unit' });
});

function setWindowSize(width, height) {
  return act(() =>
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } })
  );
}

beforeEach(async () => {
  await setWindowSize(1180, 820);
  await launchApp(server, server.admin, { location: '/units' });
  await pressButton(/Bridge Unit/);
});

test('selecting another row replaces an unchanged form', async () => {
  await screen.findByDisplayValue('Bridge Unit');
  await pressButton(/Drainage Unit/);
  expect(await screen.findByDisplayValue('Drainage Unit')).toBeOnTheScreen();
});

test('cancelling the selection of another row retains the changes', async () => {
  await enterText('Name', 'Unsaved');
  await pressButton(/Drainage Unit/);
  await pressButton('Cancel');
  expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('discarding the changes selects the other row', async () => {
  await enterText('Name', 'Unsaved');
  await pressButton(/Drainage Unit/);
  await pressButton('Discard');
  expect(await screen.findByDisplayValue('Drainage Unit')).toBeOnTheScreen();
});

test('rotating to a narrow window retains the changes', async () => {
  await enterText('Name', 'Unsaved');
  await setWindowSize(820, 1180);
  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
});
