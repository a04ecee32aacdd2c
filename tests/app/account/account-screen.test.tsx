import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import { createTestLine, createTestUser } from '../../support/test-line.ts';

const PHONE = '+44 7700 900123';
const NO_PHONE_TEXT = 'Add a number for urgent calls';

const server = setUpTestServer();
let line;
beforeAll(async () => {
  ({ line } = await createTestLine(server));
});

async function openAccount({ role = 'inspector', contactPhone = null } = {}) {
  const session = await createTestUser(server, { role, lineId: line.id });
  await session.http.put('/me/contact', { contactPhone });
  const app = await launchApp(server, session, { location: '/account' });
  await screen.findByText(contactPhone ?? NO_PHONE_TEXT);
  return { session, app };
}

async function savePhone(text) {
  await pressButton(/Contact phone/);
  await enterText('Contact phone', text);
  await pressButton('Save');
}

test('the account shows the name, role and line', async () => {
  await openAccount();

  for (const text of ['Test inspector', 'Inspector', line.name]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a changed name is shown', async () => {
  await openAccount();

  await pressButton('Change your name');
  await enterText('Name', '王芳');
  await pressButton('Save');

  expect(await screen.findByText('王芳')).toBeOnTheScreen();
});

test('a saved contact phone is shown', async () => {
  await openAccount();

  await savePhone(PHONE);

  expect(await screen.findByText(PHONE)).toBeOnTheScreen();
});

test('an empty field removes the contact phone', async () => {
  await openAccount({ contactPhone: PHONE });

  await savePhone(' ');

  expect(await screen.findByText(NO_PHONE_TEXT)).toBeOnTheScreen();
});

test('an invalid contact phone is refused with a message', async () => {
  await openAccount();

  await savePhone('call me');

  expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
});

test('a failed save retains the typed contact phone', async () => {
  const { app } = await openAccount();
  await screen.findByText('Passkeys');
  app.goOffline();

  await savePhone(PHONE);

  await screen.findAllByText(/cannot be reached/);
  expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue(PHONE);
});

test('signing out ends the session on the server', async () => {
  const { session } = await openAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(async () =>
    expect((await session.http.get('/me')).status).toBe(401)
  );
});

test('a driver is warned that signing out stops position sharing', async () => {
  await openAccount({ role: 'driver' });

  await pressButton('Sign out');

  expect(await screen.findByText(/will stop sharing/)).toBeOnTheScreen();
});
