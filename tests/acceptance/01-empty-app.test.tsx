import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { signInWithCode } from '../support/app/sign-in-actions.ts';
import { enterText, pressButton } from '../support/app/user-actions.ts';

const server = setUpTestServer();

async function addStation(name, chainage) {
  await pressButton('Add row');
  await enterText('Name', name);
  await enterText('Chainage', chainage);
  await pressButton('Save');
  await screen.findByText(name);
}

test('check 1: an administrator creates the first line and sees its diagram', async () => {
  await launchApp(server, null);
  await signInWithCode(server, server.admin.user.email);
  expect(
    await screen.findByText('No lines yet — create one')
  ).toBeOnTheScreen();

  await pressButton('New line');
  await enterText('Name', 'North Valley Line');
  await enterText('Start chainage', '0');
  await enterText('End chainage', '30');
  await pressButton('Save');
  await pressButton(/Add stations/);
  await addStation('West Depot', 'K1+000');
  await addStation('Summit', 'K29+000');
  await pressButton('Back');

  const diagram = await screen.findByRole('img', {
    name: /K0\+000–K30\+000, with 2 stations/,
  });
  expect(diagram).toHaveTextContent(/West Depot.*Summit/);
});
