import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLine, createTestTrain } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

let line, dispatcher, driver;
beforeEach(async () => {
  ({ line, dispatcher } = await createTestLine(server));
  ({ driver } = await createTestTrain(server, line));
});

/** Opens a screen other than the terminal: deliveries must not depend on the screen. */
async function launchDriverApp() {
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
  await launchDriverApp();
  await waitForUnwarnedCount(hazard, 0);
});

test('a terminal reports the new bounds of a zone', async () => {
  await launchDriverApp();
  const hazard = await reportTestHazard(dispatcher);
  await waitForUnwarnedCount(hazard, 0);
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`, { toKm: 11 });
  await waitForUnwarnedCount(hazard, 0);
});

test('an offline terminal reports a zone after it reconnects', async () => {
  const app = await launchDriverApp();
  app.goOffline();
  const hazard = await reportTestHazard(dispatcher);
  await waitForUnwarnedCount(hazard, 1);
  await app.goOnline();
  await waitForUnwarnedCount(hazard, 0);
});

test('a terminal does not report a zone that it could not store', async () => {
  const app = await launchDriverApp();
  app.adapters.fileStorage.writeItem = () =>
    Promise.reject(new Error('Disk full'));
  const hazard = await reportTestHazard(dispatcher, { km: 10 });
  await screen.findAllByText(/K9\+800–K10\+200/);
  await waitForUnwarnedCount(hazard, 1);
});
