import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import {
  createSoftwareAuthenticator,
  registerPasskey,
} from '../../support/software-authenticator.ts';
import { createUniqueEmail } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const OFFER_TITLE = 'Sign in faster next time';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function launchWithAuthenticator(authenticator, session = null, location) {
  return launchApp(server, session, {
    location,
    prepareAdapters(adapters) {
      adapters.passkeyAuthenticator = authenticator;
    },
  });
}

async function createPasskeyOwner() {
  const owner = await server.signIn(createUniqueEmail());
  const authenticator = createSoftwareAuthenticator();
  await registerPasskey(owner, authenticator);
  return { owner, authenticator };
}

async function signInWithCode(email) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await server.readSignInCode(email));
  await pressButton('Sign in');
}

test('the offer after a first code sign-in adds a passkey', async () => {
  await launchWithAuthenticator(createSoftwareAuthenticator());
  await signInWithCode(createUniqueEmail());

  await pressButton('Add a passkey');

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
});

test('a declined offer is not repeated at the next code sign-in', async () => {
  const email = createUniqueEmail();
  await launchWithAuthenticator(createSoftwareAuthenticator());
  await signInWithCode(email);
  await pressButton('Not now');
  await pressButton('Sign out');

  await signInWithCode(email);

  await pressButton('Account');
  await screen.findByText('Add a number for urgent calls');
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

test('a passkey signs in without an email address', async () => {
  const { authenticator } = await createPasskeyOwner();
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
  const { owner, authenticator } = await createPasskeyOwner();
  await launchWithAuthenticator(authenticator, owner, '/account');

  await pressButton('Remove passkey Test phone');
  await pressButton('Remove');

  await waitFor(() =>
    expect(
      screen.queryByText('Test phone', { includeHiddenElements: true })
    ).not.toBeOnTheScreen()
  );
});
