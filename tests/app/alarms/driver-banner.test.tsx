import { act, screen, waitFor } from '@testing-library/react-native';

import { launchDriverApp } from '../../support/app/launch-driver-app.ts';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton, pressControl } from '../../support/app/user-actions.ts';
import {
  issueEntryOrder,
  listOpenAlarms,
  openTestWorkSite,
  sendRun,
} from '../../support/test-alarms.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestLineWithTrain,
  createTestTrain,
} from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import { createTestLineWithCrew } from '../../support/test-plans.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

const ENTRY_SPEECH = 'Stop. Protection zone entered. Call the dispatcher.';

/** A terminal on a line with the zone 9.8-10.2, unless `hazardKm` moves it. */
async function launchNearZone({ hazardKm = 10, lineOverrides } = {}) {
  const scenario = await createTestLineWithTrain(server, lineOverrides);
  await reportTestHazard(scenario.dispatcher, { km: hazardKm });
  const app = await launchDriverApp(server, scenario);
  return { ...scenario, ...app, ...app.adapters };
}

function countEntrySpeeches({ speech }) {
  return speech.spokenTexts.filter((text) => text === ENTRY_SPEECH).length;
}

test('the countdown is spoken at 2 km and 1 km, and not at each fix', async () => {
  const terminal = await launchNearZone();
  await sendRun(terminal, 7.7, 60);
  for (const km of [7.85, 8.35, 8.8995]) {
    await terminal.advanceTime(2000);
    await terminal.sendFix(km);
  }
  expect(terminal.speech.spokenTexts).toEqual([
    'Protection zone ahead, 1.9 kilometres.',
    'Protection zone ahead, 900 metres.',
  ]);
});

test('a zone deep in a tunnel shows before the portal', async () => {
  const terminal = await launchNearZone({
    hazardKm: 25,
    lineOverrides: { tunnels: [{ fromKm: 20, toKm: 28 }] },
  });
  await sendRun(terminal, 18.5, 40);
  expect(screen.getByText('Protection zone ahead')).toBeOnTheScreen();
});

test('the banner shows on another tab', async () => {
  const terminal = await launchNearZone();
  await pressControl('tab', 'Diagram');
  await sendRun(terminal, 9, 40);
  expect(screen.getByText('Protection zone ahead')).toBeOnTheScreen();
});

test('an entry in the background vibrates and posts a notification', async () => {
  const terminal = await launchNearZone();
  await act(() => terminal.system.emitForeground(false));
  await terminal.sendFix(10);
  expect(terminal.haptics.playedPatterns).toEqual(['alarm']);
  expect(terminal.notifier.notifications).toMatchObject([
    { title: 'Protection zone entered' },
  ]);
});

test('an alarm repeats until the driver acknowledges it', async () => {
  const terminal = await launchNearZone();
  await terminal.sendFix(10);
  await terminal.advanceTime(15_000);
  await pressButton('Acknowledge');
  await terminal.advanceTime(15_000);
  expect(countEntrySpeeches(terminal)).toBe(2);
});

test('an acknowledged alarm stays on the screen while the train is inside', async () => {
  const terminal = await launchNearZone();
  await terminal.sendFix(10);
  await pressButton('Acknowledge');
  expect(screen.getByText('Protection zone entered')).toBeOnTheScreen();
});

test('a jump across the zone alarms until it is acknowledged', async () => {
  const terminal = await launchNearZone();
  await terminal.sendFix(9.7, -20);
  await terminal.sendFix(10.3);
  expect(screen.getByText('Protection zone entered')).toBeOnTheScreen();
  await pressButton('Acknowledge');
  expect(screen.queryByText('Protection zone entered')).toBeNull();
});

test('an alarm interrupts the speech of an order', async () => {
  const terminal = await launchNearZone();
  const { speech } = terminal;
  speech.speakText = (text) => new Promise(() => speech.spokenTexts.push(text));
  await issueTestOrder(terminal);
  await waitFor(() => expect(speech.spokenTexts).toHaveLength(1));
  await terminal.sendFix(10);
  expect(speech.stopCount).toBe(1);
  expect(speech.spokenTexts.at(-1)).toBe(ENTRY_SPEECH);
});

test('an offline entry alarms at once, and reaches the dispatcher as one alarm', async () => {
  const terminal = await launchNearZone();
  await terminal.goOffline();
  await screen.findByText(/Offline — orders may be delayed/);
  for (const km of [9.7, 9.85, 9.7, 9.6]) {
    await terminal.advanceTime(10_000);
    await terminal.sendFix(km);
  }
  expect(screen.getByText('Protection zone entered')).toBeOnTheScreen();

  await terminal.goOnline();
  await waitFor(async () =>
    expect(await listOpenAlarms(terminal.dispatcher)).toHaveLength(1)
  );
});

test('a train ahead raises an alarm', async () => {
  const terminal = await launchNearZone({ hazardKm: 25 });
  await sendRun(terminal, 5, 40);
  await sendRun(
    await connectTestTerminal(server, terminal.line, '57003'),
    5.4,
    0
  );
  await terminal.advanceTime(1000);
  await waitFor(() =>
    expect(terminal.speech.spokenTexts).toContain(
      'Stop. Closing on train 57003. Call the dispatcher.'
    )
  );
});

describe('a work site', () => {
  async function createWorkSiteLine() {
    const sessions = await createTestLineWithCrew(server);
    const plan = await openTestWorkSite(sessions);
    return {
      ...sessions,
      ...(await createTestTrain(server, sessions.line)),
      plan,
    };
  }

  test('shows its banner after an offline restart', async () => {
    const terminal = await launchDriverApp(server, await createWorkSiteLine());
    await terminal.goOffline();
    await terminal.restartApp();
    await screen.findByText(/Offline — orders may be delayed/);
    await sendRun(terminal, 11, 40);
    expect(screen.getByText('Work site ahead')).toBeOnTheScreen();
  });

  test('is a notice for a train that is authorised to enter', async () => {
    const scenario = await createWorkSiteLine();
    await confirmTestOrder(
      scenario,
      await issueEntryOrder(scenario, scenario.plan)
    );
    const terminal = await launchDriverApp(server, scenario);
    await sendRun(terminal, 12.1, 10);
    expect(screen.getByText('Work site: entry authorised')).toBeOnTheScreen();
    expect(terminal.adapters.soundPlayer.playedSounds).not.toContain('alarm');
  });
});
