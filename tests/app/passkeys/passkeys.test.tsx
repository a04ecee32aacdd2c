import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { signInWithCode } from '../../support/app/sign-in-actions.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import {
  createPasskeyOwner,
  createSoftwareAuthenticator,
} from '../../support/software-authenticator.ts';
import { createUniqueEmail } from '../../support/test-line.ts';

const OFFER_TITLE = 'Sign in faster next time';

const server = setUpTestServer();

function launchWithAuthenticator(authenticator, session = null, location) {
  return launchApp(server, session, {
    location,
    prepareAdapters(adapters) {
      adapters.passkeyAuthenticator = authenticator;
    },
  });
}

test('the offer after a first code sign-in adds a passkey', async () => {
  await launchWithAuthenticator(createSoftwareAuthenticator());
  await signInWithCode(server, createUniqueEmail());

  await pressButton('Add a passkey');

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
});

test('a declined offer is not repeated at the next code sign-in', async () => {
  const email = createUniqueEmail();
  await launchWithAuthenticator(createSoftwareAuthenticator());
  await signInWithCode(server, email);
  await pressButton('Not now');
  await pressButton('Sign out');

  await signInWithCode(server, email);

  await pressButton(/^Account/);
  await screen.findByText('Add a number for urgent calls');
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

test('a passkey signs in without an email address', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  await launchWithAuthenticator(authenticator);

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText('Awaiting assignment')).toBeOnTheScreen();
});

test('an unknown passkey is refused with a message', async () => {
  await launchWithAuthenticator(createSoftwareAuthenticator());

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/no longer belongs/)).toBeOnTheScreen();
});

test('a failed system prompt refers the user to the emailed code', async () => {
  const getAssertion = () => Promise.reject(new Error('NoCredentials'));
  await launchWithAuthenticator(createSoftwareAuthenticator({ getAssertion }));

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/No passkey could be used/)).toBeOnTheScreen();
});

test('a device without passkey support has no passkey button', async () => {
  await launchApp(server, null);

  await screen.findByLabelText('Email address');

  expect(screen.queryByText('Sign in with a passkey')).not.toBeOnTheScreen();
});

test('a removed passkey leaves the account screen', async () => {
  const { owner, authenticator } = await createPasskeyOwner(server);
  await launchWithAuthenticator(authenticator, owner, '/account');

  await pressButton('Remove passkey Test phone');
  await pressButton('Remove');

  await waitFor(() =>
    expect(
      screen.queryByText('Test phone', { includeHiddenElements: true })
    ).not.toBeOnTheScreen()
  );
});
