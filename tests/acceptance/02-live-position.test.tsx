import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { createTestLine } from '../support/test-line.ts';
import { connectTestTerminal } from '../support/test-terminal.ts';

const server = setUpTestServer();

test('check 2: the diagram shows the chainage, speed, direction and gradient of a moving train', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const terminal = await connectTestTerminal(server, line);
  const kmPerSecond = 40 / 3600;
  for (let second = -9; second <= 0; second++)
    await terminal.sendFix(12.35 + second * kmPerSecond, second);

  await launchApp(server, dispatcher);

  expect(
    await screen.findByRole('button', {
      name: '57001 · K12+350 ▲ 40 km/h · +12‰',
    })
  ).toBeOnTheScreen();
});
