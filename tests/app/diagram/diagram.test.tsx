import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLine } from '../../support/test-line.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = setUpTestServer();

async function openDiagram() {
  const { line, dispatcher } = await createTestLine(server);
  const terminal = await connectTestTerminal(server, line);
  await terminal.sendFix(12, -10);
  await terminal.sendFix(12.1, -1);
  const app = await launchApp(server, dispatcher);
  await screen.findByText('Live');
  return { app, dispatcher, terminal };
}

async function openTrainDetail() {
  await pressButton(/^57001.*towards Millbrook$/);
  await screen.findByText('Train 57001');
}

test('a train without a fix for over 60 s is marked stale', async () => {
  const { app } = await openDiagram();
  await app.advanceTime(61_000);
  expect(
    await screen.findByText('Stale · last known 08:59:59')
  ).toBeOnTheScreen();
});

test('the dispatcher sees why fixes are rejected', async () => {
  const { terminal } = await openDiagram();
  await terminal.sendFix(12.11, 0, { accuracyM: 30 });
  expect(await screen.findByText('Poor GPS accuracy')).toBeOnTheScreen();
});

test('a lost connection is shown', async () => {
  const { app } = await openDiagram();
  app.goOffline();
  expect(
    await screen.findByText(/^Offline — showing the line as it was/)
  ).toBeOnTheScreen();
});

test('a zone created while offline appears after reconnecting', async () => {
  const { app, dispatcher } = await openDiagram();
  app.goOffline();
  await screen.findByText('Offline');
  await reportTestHazard(dispatcher, { km: 5 });
  await app.goOnline();
  expect(await screen.findByTestId('zone-band')).toBeOnTheScreen();
});

test('the diagram opens offline from its cache', async () => {
  const { app } = await openDiagram();
  app.goOffline();
  await app.restartApp();
  expect(await screen.findAllByText('57001 · K12+100')).not.toHaveLength(0);
});

test('a search result opens Train Detail', async () => {
  await openDiagram();
  await enterText('Train, station or chainage', '570');
  await pressButton('57001');
  expect(await screen.findByText('Towards Millbrook')).toBeOnTheScreen();
});

test('the dispatcher sets the track and the wagons of a train', async () => {
  await openDiagram();
  await openTrainDetail();
  await pressButton(/^Track and wagons/);
  await pressControl('radio', 'Down');
  await enterText('Train length in metres', '240');
  await pressControl('radio', '▲ Up');
  await pressButton('Save');
  expect(
    await screen.findByText('down track · 240 m, wagons on the up side')
  ).toBeOnTheScreen();
});

test('the dispatcher takes a train off the line', async () => {
  await openDiagram();
  await openTrainDetail();
  await pressButton('Take off the line');
  await pressButton('It has left the line');
  expect(await screen.findByText('No position reported')).toBeOnTheScreen();
});

test('the dispatcher calls the driver', async () => {
  const { app, terminal } = await openDiagram();
  await terminal.driver.http.put('/me/contact', { contactPhone: '555 0100' });
  await openTrainDetail();
  await pressButton(/^Call driver/);
  await waitFor(() =>
    expect(app.adapters.system.dialledNumbers).toEqual(['555 0100'])
  );
});

test('a role change replaces the tabs without a restart', async () => {
  const { dispatcher } = await openDiagram();
  await server.admin.patchJson(`/users/${dispatcher.user.id}`, {
    role: 'inspector',
  });
  expect(
    await screen.findByRole('tab', { name: 'My reports' })
  ).toBeOnTheScreen();
});
