import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './user-actions.ts';

export async function requestCode(email) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

/** Enters the newest code that `server` sent to `email`. */
export async function submitCode(server, email) {
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await server.readSignInCode(email));
  await pressButton('Sign in');
}

export async function signInWithCode(server, email) {
  await requestCode(email);
  await submitCode(server, email);
}
