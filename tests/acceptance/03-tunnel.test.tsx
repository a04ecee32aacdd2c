import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { createTestLine } from '../support/test-line.ts';
import { connectTestTerminal } from '../support/test-terminal.ts';

const server = setUpTestServer();

test('check 3: a train in a tunnel greys out with its last known time and no speed', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const terminal = await connectTestTerminal(server, line);
  await launchApp(server, dispatcher);
  await terminal.sendFix(15.15, -18);
  await terminal.sendFix(15.25, -9);
  await screen.findByText('▲ 40 km/h · −2‰');

  await terminal.sendFix(15.35, 0);

  expect(
    await screen.findByRole('button', {
      name: '57001 · K15+250 last known 08:59:51',
    })
  ).toBeOnTheScreen();
  expect(screen.getByTestId('grey-train-icon')).toBeOnTheScreen();
  expect(screen.queryAllByText(/km\/h/)).toHaveLength(0);
});
