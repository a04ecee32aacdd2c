import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLine, createTestTrain } from '../../support/test-line.ts';

const server = setUpTestServer();

let line, dispatcher, driver;
beforeEach(async () => {
  ({ line, dispatcher } = await createTestLine(server));
  ({ driver } = await createTestTrain(server, line));
});

/** Opens a screen other than the terminal: deliveries must not depend on the screen. */
async function openDriverDiagram() {
  const app = await launchApp(server, driver, { location: '/diagram' });
  await screen.findByText('Live');
  return app;
}

function waitForUnwarnedCount(hazard, expectedCount) {
  return waitFor(async () => {
    const { items } = await dispatcher.getJson(
      `/hazards/${hazard.id}/unwarned-trains`
    );
    expect(items).toHaveLength(expectedCount);
  });
}

test('a terminal reports a zone that existed before it started', async () => {
  const hazard = await reportTestHazard(dispatcher);
  await openDriverDiagram();
  await waitForUnwarnedCount(hazard, 0);
});

test('a terminal reports the new bounds of a zone', async () => {
  await openDriverDiagram();
  const hazard = await reportTestHazard(dispatcher);
  await waitForUnwarnedCount(hazard, 0);
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, { toKm: 11 });
  await waitForUnwarnedCount(hazard, 0);
});

test('an offline terminal reports a zone after it reconnects', async () => {
  const app = await openDriverDiagram();
  app.goOffline();
  const hazard = await reportTestHazard(dispatcher);
  await waitForUnwarnedCount(hazard, 1);
  await app.goOnline();
  await waitForUnwarnedCount(hazard, 0);
});

test('a terminal does not report a zone that it could not store', async () => {
  const app = await openDriverDiagram();
  app.adapters.fileStorage.writeItem = () =>
    Promise.reject(new Error('Disk full'));
  const hazard = await reportTestHazard(dispatcher, { km: 10 });
  await screen.findAllByText(/K9\+800–K10\+200/);
  await waitForUnwarnedCount(hazard, 1);
});
