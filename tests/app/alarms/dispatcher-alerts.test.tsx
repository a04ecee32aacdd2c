import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { listOpenAlarms, sendRun } from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestLine,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = setUpTestServer();

/** Launches the dispatcher's app after the trains with `trainCodes` entered a confirmed zone. */
async function launchWithEntries(trainCodes, location = '/hazards') {
  const { line, dispatcher } = await createTestLine(server);
  const hazard = await reportTestHazard(dispatcher);
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`);
  for (const code of trainCodes) {
    const terminal = await connectTestTerminal(server, line, code);
    await terminal.sendFix(10);
    await server.advanceTime(1000);
  }
  return { dispatcher, ...(await launchApp(server, dispatcher, { location })) };
}

test('an alarm repeats its sound while it is not acknowledged', async () => {
  const { adapters, advanceTime } = await launchWithEntries(['57001']);
  await screen.findByText(/57001 entered/);
  await advanceTime(15_000);
  expect(adapters.soundPlayer.playedSounds).toEqual(['alarm', 'alarm']);
});

test('an acknowledged alarm leaves the overlay and stays in the history', async () => {
  await launchWithEntries(['57001'], '/alarms');
  await pressButton('Acknowledge');
  await screen.findByText(/Acknowledged by Test dispatcher/);
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('a failed acknowledgement says why and keeps the alarm', async () => {
  const { goOffline } = await launchWithEntries(['57001']);
  await screen.findByText(/57001 entered/);
  await goOffline();
  await pressButton('Acknowledge');
  await screen.findAllByText(/The server cannot be reached/);
  expect(screen.getByText(/57001 entered/)).toBeOnTheScreen();
});

test('a double tap does not acknowledge the next alarm', async () => {
  const { dispatcher } = await launchWithEntries(['57001', '57003']);
  await pressButton('Acknowledge');
  await screen.findByText(/57003 entered/);
  await pressButton('Acknowledge');
  await screen.findByRole('button', { name: 'Acknowledge', disabled: false });
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('further alerts expand on request', async () => {
  await launchWithEntries(['57001', '57003']);
  await pressButton('1 more');
  expect(screen.getByText(/57003 entered/)).toBeOnTheScreen();
});

test('a new zone alerts until it is confirmed', async () => {
  const { dispatcher } = await launchWithEntries([]);
  const hazard = await reportTestHazard(dispatcher, { km: 5 });
  await screen.findByText('New protection zone');
  await dispatcher.postJson(`/hazards/${hazard.id}/confirm-zone`);
  await waitFor(() =>
    expect(screen.queryByText('New protection zone')).toBeNull()
  );
});

test('an overdue order alerts until it is acknowledged', async () => {
  const scenario = await createTestLineWithTrain(server);
  await issueTestOrder(scenario);
  await server.advanceTime(120_000);
  await launchApp(server, scenario.dispatcher, { location: '/hazards' });
  await screen.findByText('Order not confirmed');
  await pressButton('Acknowledge');
  await waitFor(() =>
    expect(screen.queryByText('Order not confirmed')).toBeNull()
  );
});

test('two trains that close under 2 km give a warning', async () => {
  const { line, dispatcher } = await createTestLine(server);
  await sendRun(await connectTestTerminal(server, line, '57001'), 5, 30);
  await sendRun(await connectTestTerminal(server, line, '57003'), 6.5, 0);
  await launchApp(server, dispatcher, { location: '/hazards' });
  expect(
    await screen.findByText('57001 and 57003 are closing')
  ).toBeOnTheScreen();
});

test.each([
  [29_000, []],
  [30_000, ['Alarms are not reaching you. No connection. Work by radio.']],
])(
  'after %i ms offline the dispatcher hears %j',
  async (durationMs, expectedTexts) => {
    const { adapters, advanceTime, goOffline } = await launchWithEntries(
      [],
      '/diagram'
    );
    await screen.findByText('Live');
    goOffline();
    await screen.findByText('Offline');
    await advanceTime(durationMs);
    expect(adapters.speech.spokenTexts).toEqual(expectedTexts);
  }
);
