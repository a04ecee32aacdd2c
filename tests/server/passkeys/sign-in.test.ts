import { MS_PER_MINUTE } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import {
  createPasskeyOwner,
  createSoftwareAuthenticator,
} from '../../support/software-authenticator.ts';
import { createUniqueEmail } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const server = await startTestServer({
  IOS_APP_IDS: 'TEAM123456.app.railhead.dispatch',
  ANDROID_PACKAGE_NAME: 'app.railhead.dispatch',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
});
afterAll(() => server.stop());

async function createAssertion(authenticator) {
  const { data: options } = await server.http.post('/auth/passkeys/options');
  return authenticator.getAssertion(options);
}

function sendAssertion(assertion) {
  return server.http.post('/auth/passkeys/sessions', assertion);
}

async function signInWithPasskey(authenticator) {
  return sendAssertion(await createAssertion(authenticator));
}

test('a passkey signs its owner in', async () => {
  const { owner, authenticator } = await createPasskeyOwner(server);

  const response = await signInWithPasskey(authenticator);

  expect(response.data).toEqual({
    token: expect.any(String),
    user: owner.user,
  });
});

test('a sign-in records when the passkey was used', async () => {
  const { owner, authenticator } = await createPasskeyOwner(server);

  await signInWithPasskey(authenticator);

  const { items } = await owner.getJson('/me/passkeys');
  expect(Date.parse(items[0].lastUsedAt)).toBe(server.getNowMs());
});

test('concurrent copies of an assertion create one session', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  const assertion = await createAssertion(authenticator);

  const responses = await Promise.all(
    [assertion, assertion, assertion].map(sendAssertion)
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
});

test('a challenge expires after 5 minutes', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  const assertion = await createAssertion(authenticator);

  await server.advanceTime(5 * MS_PER_MINUTE);

  expect((await sendAssertion(assertion)).data.code).toBe('passkey_refused');
});

test('a signature by another key is refused', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  const assertion = await createAssertion(authenticator);
  const { response } = await createAssertion(createSoftwareAuthenticator());

  const { data } = await sendAssertion({ ...assertion, response });

  expect(data.code).toBe('passkey_refused');
});

test('an assertion without user verification is refused', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  authenticator.verifiesUser = false;

  expect((await signInWithPasskey(authenticator)).data.code).toBe(
    'passkey_refused'
  );
});

test('an assertion from another origin is refused', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  authenticator.origin = 'https://other.example';

  expect((await signInWithPasskey(authenticator)).data.code).toBe(
    'passkey_refused'
  );
});

test('an assertion from the configured Android app is accepted', async () => {
  const { authenticator } = await createPasskeyOwner(server);
  authenticator.origin = ANDROID_ORIGIN;

  expect((await signInWithPasskey(authenticator)).status).toBe(201);
});

test('a removed passkey cannot sign in', async () => {
  const { owner, authenticator, passkey } = await createPasskeyOwner(server);
  await owner.http.delete(`/me/passkeys/${passkey.id}`);

  expect((await signInWithPasskey(authenticator)).data.code).toBe(
    'passkey_unknown'
  );
});

test('a deactivated user cannot sign in with a passkey', async () => {
  const { owner, authenticator } = await createPasskeyOwner(server);
  await server.admin.patchJson(`/users/${owner.user.id}`, { active: false });

  const response = await signInWithPasskey(authenticator);

  expect(response.data.code).toBe('account_deactivated');
});

test('a change of email address removes the passkeys', async () => {
  const { owner, authenticator } = await createPasskeyOwner(server);
  await server.admin.patchJson(`/users/${owner.user.id}`, {
    email: createUniqueEmail(),
  });

  expect((await signInWithPasskey(authenticator)).data.code).toBe(
    'passkey_unknown'
  );
});

test('the Apple association file lists IOS_APP_IDS', async () => {
  const { data } = await server.http.get(
    `${server.url}/.well-known/apple-app-site-association`
  );

  expect(data).toEqual({
    webcredentials: { apps: ['TEAM123456.app.railhead.dispatch'] },
  });
});

test('the Android asset links name the package and its certificate', async () => {
  const { data } = await server.http.get(
    `${server.url}/.well-known/assetlinks.json`
  );

  expect(data[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.railhead.dispatch',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
