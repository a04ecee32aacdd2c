import { screen, waitFor } from '@testing-library/react-native';

import { FixBuffer } from '@/features/terminal/domain/fix-buffer';

import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { createFixReading } from '../../support/test-line.ts';
import { launchTerminal } from './launch-terminal.ts';

const EIGHT_HOURS_SECONDS = 8 * 3600;

const server = setUpTestServer();

function waitForServerPosition(terminal, km) {
  return waitFor(async () =>
    expect((await terminal.readSnapshot()).positions).toMatchObject([{ km }])
  );
}

function waitForStoredFixes(terminal, fixCount) {
  return waitFor(
    async () => expect(await terminal.countStoredFixes()).toBe(fixCount),
    { timeout: 120_000, interval: 200 }
  );
}

test('the position is shared from another tab', async () => {
  const terminal = await launchTerminal(server, { location: '/diagram' });
  await terminal.emitReading(5);
  await waitForServerPosition(terminal, 5);
});

test('location updates continue in the background', async () => {
  const terminal = await launchTerminal(server);
  await terminal.emitReading(5);
  expect([...terminal.adapters.locationSource.watchers]).toMatchObject([
    { continueInBackground: true },
  ]);
});

test('the screen stays on', async () => {
  const { adapters } = await launchTerminal(server);
  expect(adapters.system.wakeLockCount).toBe(1);
});

test('a rejected reading reaches the dispatcher with its reason', async () => {
  const terminal = await launchTerminal(server);
  await terminal.emitReading(5, { accuracyM: null });
  await waitFor(async () =>
    expect((await terminal.readSnapshot()).fixRejections).toMatchObject([
      { reason: 'poor_accuracy' },
    ])
  );
});

test('sharing stops when the driver is taken off the train', async () => {
  const terminal = await launchTerminal(server);
  await terminal.emitReading(5);
  await server.admin.patchJson(`/trains/${terminal.train.id}`, {
    driverUserId: null,
  });
  await screen.findByText('No train assigned');
  await waitFor(() =>
    expect(terminal.adapters.locationSource.watchers.size).toBe(0)
  );
});

test('fixes recorded offline are sent after a restart', async () => {
  const terminal = await launchTerminal(server);
  terminal.goOffline();
  await screen.findByText('Offline');
  for (const km of [5, 5.01, 5.02]) {
    await terminal.emitReading(km);
    await terminal.advanceTime(1000);
  }
  await terminal.restartApp();
  await terminal.goOnline();
  await waitForStoredFixes(terminal, 3);
});

test('fixes recorded offline are sent after the driver has left the train', async () => {
  const terminal = await launchTerminal(server);
  terminal.goOffline();
  await screen.findByText('Offline');
  await terminal.emitReading(5);
  await terminal.advanceTime(1000);
  await server.admin.patchJson(`/trains/${terminal.train.id}`, {
    driverUserId: null,
  });
  await terminal.goOnline();
  await waitForStoredFixes(terminal, 1);
});

test('eight hours of backlog do not delay the live position', async () => {
  const terminal = await launchTerminal(server);
  terminal.goOffline();
  const buffer = new FixBuffer(
    terminal.adapters.fileStorage,
    terminal.train.id
  );
  for (let ageSeconds = EIGHT_HOURS_SECONDS; ageSeconds > 0; ageSeconds--) {
    await buffer.appendReading(
      createFixReading(terminal.line, 1, server.getNowMs() - ageSeconds * 1000)
    );
  }
  await terminal.restartApp();
  await terminal.goOnline();
  await screen.findByText('Live');

  await terminal.emitReading(1.01);
  await waitForServerPosition(terminal, 1.01);

  expect(await terminal.countStoredFixes()).toBeLessThan(EIGHT_HOURS_SECONDS);
  await waitForStoredFixes(terminal, EIGHT_HOURS_SECONDS + 1);
});
