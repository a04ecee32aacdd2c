import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestFile,
  nodeUploadEncoder,
} from '../../support/app/fake-files.ts';
import {
  fillReport,
  waitForHazards,
} from '../../support/app/hazard-actions.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import {
  createInspectedLine,
  createPhotoImage,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = setUpTestServer();

let line, dispatcher, inspector;
beforeEach(async () => {
  ({ line, dispatcher, inspector } = await createInspectedLine(server));
});

async function openHazardList() {
  const app = await launchApp(server, dispatcher, { location: '/hazards' });
  await screen.findByText('No hazards');
  return app;
}

async function openHazard(fields) {
  const hazard = await reportTestHazard(inspector, { km: 10, ...fields });
  const app = await launchApp(server, dispatcher, {
    location: `/hazard/${hazard.id}`,
  });
  return { app, hazard };
}

function waitForStoredHazard(hazard, expectedFields) {
  return waitFor(async () =>
    expect(await dispatcher.getJson(`/hazards/${hazard.id}`)).toMatchObject(
      expectedFields
    )
  );
}

test('a new report appears in the list', async () => {
  await openHazardList();
  await reportTestHazard(inspector, {
    risk: 'low',
    description: 'Blocked drain',
  });
  expect(await screen.findByText('Blocked drain')).toBeOnTheScreen();
});

test('the tab badge counts open hazards and unconfirmed zones', async () => {
  await openHazardList();
  await reportTestHazard(inspector, { risk: 'low' });
  await reportTestHazard(inspector, { risk: 'high' });
  await waitFor(() =>
    expect(screen.getByRole('tab', { name: /Hazards/ })).toHaveTextContent(/2/)
  );
});

test('a closed hazard is listed under Closed', async () => {
  const { id } = await reportTestHazard(inspector, { description: 'Washout' });
  await dispatcher.postJson(`/hazards/${id}/close`);
  await openHazardList();
  await pressControl('radio', 'Closed');
  expect(await screen.findByText('Washout')).toBeOnTheScreen();
});

test('a radio report records its caller', async () => {
  await openHazardList();
  await pressButton('Enter a radio report');
  await fillReport({ chainage: 'K18+060' });
  await enterText('Reported by (optional)', 'Driver of 57001');
  await pressButton('Send report');
  expect(await waitForHazards(dispatcher, 1)).toMatchObject([
    { km: 18.06, source: 'radio', callerName: 'Driver of 57001' },
  ]);
});

test('a radio report entered offline is listed as queued', async () => {
  const app = await openHazardList();
  app.goOffline();
  await pressButton('Enter a radio report');
  await fillReport({ chainage: 'K18+060', risk: 'Low' });
  await pressButton('Send report');
  expect(
    await screen.findByRole('button', { name: /K18\+060/ })
  ).toHaveTextContent(/Queued/);
});

test('Confirm zone clears the new-zone alert', async () => {
  await openHazard();
  await screen.findByText('New protection zone');
  await pressButton('Confirm zone');
  await waitFor(() =>
    expect(screen.queryByText('New protection zone')).not.toBeOnTheScreen()
  );
});

test('adjusted bounds are stored', async () => {
  const { hazard } = await openHazard();
  await pressButton('Adjust bounds');
  await enterText('To', 'K10+600');
  await pressButton('Confirm bounds');
  await waitForStoredHazard(hazard, { zone: { fromKm: 9.8, toKm: 10.6 } });
});

test('bounds that exclude the hazard are refused with a message', async () => {
  await openHazard();
  await pressButton('Adjust bounds');
  await enterText('To', 'K9+900');
  await pressButton('Confirm bounds');
  expect(
    await screen.findByText('The zone must include the hazard at K10+000.')
  ).toBeOnTheScreen();
});

test('raising the risk creates the zone', async () => {
  await openHazard({ risk: 'medium' });
  await pressButton('Raise to high');
  await pressButton('Create zone');
  expect(await screen.findByText('Zone K9+800–K10+200')).toBeOnTheScreen();
});

test('Close hazard lifts the zone and stores the note', async () => {
  const { hazard } = await openHazard();
  await pressButton('Close hazard');
  await enterText('Note (optional)', 'Rock removed');
  await pressButton('Lift zone');
  await waitForStoredHazard(hazard, {
    closeNote: 'Rock removed',
    zone: { active: false },
  });
});

test('lifting a zone offline fails visibly and is not queued', async () => {
  const { app } = await openHazard();
  await pressButton('Close hazard');
  app.goOffline();
  await pressButton('Lift zone');
  await screen.findByText(/cannot be reached/);
  expect(await app.adapters.keyValueStorage.listKeys('outbox:')).toEqual([]);
});

test('a train whose terminal lacks the zone is listed with its distance', async () => {
  await (await connectTestTerminal(server, line)).sendFix(7.45);
  await openHazard();
  expect(await screen.findByText('2.3 km away')).toBeOnTheScreen();
});

test('the terminals are not shown as warned while that cannot be checked', async () => {
  const { app } = await openHazard();
  await screen.findByText(/Every terminal has received/);
  app.goOffline();
  await screen.findByText(/Cannot check which terminals/);
  expect(
    screen.queryByText(/Every terminal has received/)
  ).not.toBeOnTheScreen();
});

test('Write order links the zone and selects only the affected trains', async () => {
  const approaching = await connectTestTerminal(server, line, '57001');
  const departing = await connectTestTerminal(server, line, '57002');
  await approaching.sendFix(5, -10);
  await approaching.sendFix(5.1);
  await departing.sendFix(12, -10);
  await departing.sendFix(12.1);
  const { hazard } = await openHazard();

  await pressButton('Write order');
  await enterText('Order text', 'Stop before the zone.');
  await pressButton('Send');

  await waitFor(async () =>
    expect((await dispatcher.getJson('/orders')).items).toMatchObject([
      { zoneId: hazard.zone.id, receipts: [{ trainId: approaching.train.id }] },
    ])
  );
});

test('Write order for a lifted zone starts with the reopening of its limits', async () => {
  await openHazard();
  await pressButton('Close hazard');
  await pressButton('Lift zone');
  await screen.findByText('Closed, zone lifted');
  await pressButton('Write order');
  expect(
    await screen.findByDisplayValue(/open again between K9\+800 and K10\+200/)
  ).toBeOnTheScreen();
});

test('the viewer steps through photos that arrived after the report', async () => {
  const { hazard } = await openHazard();
  const photo = createTestFile(
    'photo.jpg',
    await createPhotoImage().toBuffer()
  );
  for (const photoId of [randomUUID(), randomUUID()]) {
    await inspector.http.put(
      `/hazards/${hazard.id}/photos/${photoId}`,
      await nodeUploadEncoder.createFormData(photo)
    );
  }

  await pressButton('Photo 2');
  await pressButton('Previous photo');

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});
