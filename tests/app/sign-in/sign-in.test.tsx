import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { requestCode, submitCode } from '../../support/app/sign-in-actions.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { createUniqueEmail } from '../../support/test-line.ts';

const server = setUpTestServer();

test('a new user who signs in by code awaits assignment', async () => {
  const email = createUniqueEmail();
  await launchApp(server, null);
  await requestCode(email);
  await submitCode(server, email);
  expect(await screen.findByText('Awaiting assignment')).toBeOnTheScreen();
});

test('an expired code is refused with a message', async () => {
  const email = createUniqueEmail();
  const app = await launchApp(server, null);
  await requestCode(email);
  await screen.findByLabelText('6-digit code');
  await app.advanceTime(600_000);
  await submitCode(server, email);
  expect(await screen.findByText(/no longer valid/)).toBeOnTheScreen();
});

test('sign-in can be retried after the server was unreachable', async () => {
  const app = await launchApp(server, null);
  app.goOffline();
  await requestCode(createUniqueEmail());
  await screen.findByText(/cannot be reached/);
  await app.goOnline();
  await pressButton('Try again');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a stored session opens offline', async () => {
  const app = await launchApp(server, await server.signIn(createUniqueEmail()));
  app.goOffline();
  await app.restartApp();
  expect(await screen.findByText('Awaiting assignment')).toBeOnTheScreen();
});

test('signing out deletes the stored token', async () => {
  const app = await launchApp(server, await server.signIn(createUniqueEmail()));
  await pressButton('Sign out');
  await screen.findByLabelText('Email address');
  expect(app.adapters.tokenStorage.token).toBeNull();
});
