import { HEARTBEAT_INTERVAL_MS } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { launchTerminal } from './launch-terminal.ts';

const server = setUpTestServer();

/** Reports two locations 9 s apart; 100 m between them is 40 km/h. */
async function driveTrain(terminal, fromKm, toKm) {
  await terminal.emitReading(fromKm);
  await terminal.advanceTime(9000);
  await terminal.emitReading(toKm);
}

function launchWithPermission(permission) {
  return launchTerminal(server, {
    prepareAdapters: ({ locationSource }) =>
      (locationSource.permission = permission),
  });
}

function launchWithClockError(errorMs) {
  return launchTerminal(server, {
    prepareAdapters: ({ clock }) => (clock.nowMs += errorMs),
  });
}

test('the live values are computed without a connection', async () => {
  const terminal = await launchTerminal(server);
  terminal.goOffline();
  await driveTrain(terminal, 8.8, 8.9);
  for (const label of [
    'Chainage: K8+900',
    'Speed: 40 km/h',
    'To Millbrook: ▲ Up',
    'Gradient, rising: +4 ‰',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a positive gradient is falling for a train that runs down', async () => {
  await driveTrain(await launchTerminal(server), 8.9, 8.8);
  expect(screen.getByLabelText('Gradient, falling: +4 ‰')).toBeOnTheScreen();
});

test('in a tunnel the chainage is the last known one', async () => {
  await driveTrain(await launchTerminal(server), 15.25, 15.35);
  expect(
    screen.getByLabelText(/^Last known \d\d:\d\d: K15\+250$/)
  ).toBeOnTheScreen();
});

test('a restart in a tunnel continues from the position on the server', async () => {
  const terminal = await launchTerminal(server);
  await driveTrain(terminal, 15.25, 15.35);
  await waitFor(async () => expect(await terminal.countStoredFixes()).toBe(2));
  await terminal.restartApp();
  expect(await screen.findByText('In a tunnel')).toBeOnTheScreen();
});

test('after 15 s without a reading there is no signal and no speed', async () => {
  const terminal = await launchTerminal(server);
  await driveTrain(terminal, 8.8, 8.9);
  await terminal.advanceTime(15_000);
  expect(await screen.findByText('No signal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed: not known')).toBeOnTheScreen();
});

test.each([
  ['Poor GPS accuracy', { accuracyM: 25 }],
  ['Off the line', { lat: 31 }],
])('a rejected reading shows "%s"', async (title, overrides) => {
  const terminal = await launchTerminal(server);
  await terminal.emitReading(5, overrides);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('offline, the terminal warns of delayed orders and gives the age of its zones', async () => {
  const terminal = await launchTerminal(server);
  terminal.goOffline();
  await screen.findByText('Offline — orders may be delayed');
  await terminal.advanceTime(90_000);
  expect(screen.getByText(/last updated 1 min 30 s ago/)).toBeOnTheScreen();
});

test.each([
  ['denied', 'Position sharing is required'],
  ['approximate', 'Precise location is required'],
])(
  '%s location shows "%s" with a link to Settings',
  async (permission, title) => {
    const { adapters } = await launchWithPermission(permission);
    await screen.findByText(title);
    await pressButton('Open Settings');
    expect(adapters.system.openSettingsCount).toBe(1);
  }
);

test('sharing starts when the driver returns from Settings with the permission', async () => {
  const terminal = await launchWithPermission('denied');
  await screen.findByText('Position sharing is required');
  terminal.adapters.locationSource.permission = 'granted';
  await act(() => terminal.adapters.system.emitForeground(true));
  await terminal.emitReading(5);
  expect(screen.getByText('GPS 2 m')).toBeOnTheScreen();
});

test('a device clock more than 60 s off is reported', async () => {
  await launchWithClockError(61_000);
  expect(screen.getByText('This device’s clock is wrong')).toBeOnTheScreen();
});

test('a reading that the server rejects as future is reported', async () => {
  const terminal = await launchTerminal(server);
  await terminal.emitReading(5, {
    time: toIsoInstant(server.getNowMs() + 61_000),
  });
  expect(screen.getByText('This device’s clock is wrong')).toBeOnTheScreen();
});

test.each([600_000, -600_000])(
  'the speed is live with a clock error of %d ms',
  async (errorMs) => {
    await driveTrain(await launchWithClockError(errorMs), 8.8, 8.9);
    expect(screen.getByLabelText('Speed: 40 km/h')).toBeOnTheScreen();
  }
);

test('the position keeps moving after a fast clock is set back', async () => {
  const terminal = await launchWithClockError(600_000);
  await terminal.emitReading(8.8);
  terminal.adapters.clock.nowMs -= 600_000;
  await terminal.emitReading(8.9);
  expect(screen.getByText('K8+900')).toBeOnTheScreen();
});

test('the sound test speaks', async () => {
  const { adapters } = await launchTerminal(server);
  await pressButton('Test sound');
  await waitFor(() =>
    expect(adapters.speech.spokenTexts).toEqual([
      expect.stringMatching(/^Sound test/),
    ])
  );
});

/** A heartbeat can overtake a position, because the server paces both. */
function sendHeartbeatsUntilCached({ adapters }, km) {
  return waitFor(
    async () => {
      await server.advanceTime(HEARTBEAT_INTERVAL_MS);
      const [, snapshotJson] = [...adapters.fileStorage.items].find(([key]) =>
        key.endsWith(':snapshot')
      );
      expect(JSON.parse(snapshotJson).positions[0].km).toBeCloseTo(km);
    },
    { interval: 500 }
  );
}

test('an offline restart continues from the position at the last heartbeat', async () => {
  const terminal = await launchTerminal(server);
  await driveTrain(terminal, 8.8, 8.9);
  await sendHeartbeatsUntilCached(terminal, 8.9);
  terminal.goOffline();
  await screen.findByText('Offline');
  await terminal.restartApp();
  expect(await screen.findByText('K8+900')).toBeOnTheScreen();
});
