import { act, screen } from '@testing-library/react-native';

import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { launchTerminal } from './launch-terminal.ts';

const PAUSED_NOTIFICATION = { title: 'Orders and warnings are paused' };

const server = setUpTestServer();

async function launchAndLeave(permission = 'granted') {
  const terminal = await launchTerminal(server, {
    prepareAdapters: ({ locationSource }) =>
      (locationSource.permission = permission),
  });
  await act(() => terminal.adapters.system.emitForeground(false));
  return {
    ...terminal,
    notifications: terminal.adapters.notifier.notifications,
  };
}

test('a socket that is silent for 15 s in the background is replaced', async () => {
  const { link, advanceTime } = await launchAndLeave();
  link.stallLink();

  await advanceTime(15_000);

  expect(screen.getByText(/^Connecting/)).toBeOnTheScreen();
});

test('leaving a terminal that shares its position raises no notification', async () => {
  const { notifications } = await launchAndLeave();

  expect(notifications).toEqual([]);
});

test('leaving a terminal without location access notifies that orders are paused', async () => {
  const { notifications } = await launchAndLeave('denied');

  expect(notifications).toMatchObject([PAUSED_NOTIFICATION]);
});

test('sharing that stops in the background notifies that orders are paused', async () => {
  const { notifications } = await launchAndLeave();

  await screen.unmount();

  expect(notifications).toMatchObject([PAUSED_NOTIFICATION]);
});
