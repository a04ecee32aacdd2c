import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { launchDriverApp } from '../support/app/launch-driver-app.ts';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { openTestWorkSite, sendRun } from '../support/test-alarms.ts';
import { createTestTrain, getSnapshot } from '../support/test-line.ts';
import { uploadTestSeal } from '../support/test-orders.ts';
import { createTestLineWithCrew } from '../support/test-plans.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

test('a train that nears a crew shows a warning to its driver, the crew and the dispatcher', async () => {
  const { line, dispatcher, crew } = await createTestLineWithCrew(server);
  const { driver } = await createTestTrain(server, line);
  await openTestWorkSite({ crew, dispatcher }, { fromKm: 12, toKm: 13 });

  const terminal = await launchDriverApp(server, { line, driver });
  await sendRun(terminal, 10.495, 60);
  expect(screen.getByText('Work site ahead')).toBeOnTheScreen();
  expect(screen.getByText('1.5 km')).toBeOnTheScreen();
  await waitFor(async () => {
    const { positions } = await getSnapshot(dispatcher);
    expect(positions[0].km).toBeCloseTo(10.495);
  });
  await screen.unmount();

  await launchApp(server, crew);
  expect(await screen.findByText('Train approaching')).toBeOnTheScreen();
  expect(
    screen.getByText('57001 · either track · arrives in 1 min 30 s')
  ).toBeOnTheScreen();
  await screen.unmount();

  await launchApp(server, dispatcher);
  expect(
    await screen.findByText('57001 is approaching a work site')
  ).toBeOnTheScreen();
});
