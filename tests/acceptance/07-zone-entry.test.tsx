import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { launchDriverApp } from '../support/app/launch-driver-app.ts';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { listOpenAlarms, sendRun } from '../support/test-alarms.ts';
import { reportTestHazard } from '../support/test-hazard.ts';
import { createTestLine, createTestTrain } from '../support/test-line.ts';

const server = setUpTestServer();

test('check 7: a train gets a banner within 2 km of a zone, and its entry alarms both sides', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const { driver } = await createTestTrain(server, line);
  await reportTestHazard(dispatcher, { km: 10 });
  const terminal = await launchDriverApp(server, { line, driver });

  await sendRun(terminal, 7.7, 60);
  expect(screen.queryByText('Protection zone ahead')).toBeNull();

  await terminal.advanceTime(12_000);
  await terminal.sendFix(7.85);
  expect(screen.getByText('Protection zone ahead')).toBeOnTheScreen();
  expect(screen.getByText('1.9 km')).toBeOnTheScreen();

  await terminal.advanceTime(120_000);
  await terminal.sendFix(9.85);
  expect(screen.getByText('Protection zone entered')).toBeOnTheScreen();
  expect(terminal.adapters.soundPlayer.playedSounds).toContain('alarm');

  await waitFor(async () =>
    expect(await listOpenAlarms(dispatcher)).toHaveLength(1)
  );
  await screen.unmount();
  const { adapters } = await launchApp(server, dispatcher);
  expect(
    await screen.findByText(/57001 entered protection zone K9\+800–K10\+200/)
  ).toBeOnTheScreen();
  expect(adapters.soundPlayer.playedSounds).toContain('alarm');
});
