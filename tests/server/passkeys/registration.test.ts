import { toIsoInstant } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import {
  createPasskeyOwner,
  createSoftwareAuthenticator,
  registerPasskey,
} from '../../support/software-authenticator.ts';
import { createUniqueEmail } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

function createUser() {
  return server.signIn(createUniqueEmail());
}

async function listPasskeys(owner) {
  return (await owner.getJson('/me/passkeys')).items;
}

test('a new passkey is listed without its key', async () => {
  const { owner, passkey } = await createPasskeyOwner(server);

  expect(await listPasskeys(owner)).toEqual([
    {
      id: passkey.id,
      name: 'Test phone',
      createdAt: toIsoInstant(server.getNowMs()),
      lastUsedAt: null,
    },
  ]);
});

test('the list omits the passkeys of other users', async () => {
  await createPasskeyOwner(server);

  expect(await listPasskeys(await createUser())).toEqual([]);
});

test('a removed passkey leaves the list', async () => {
  const { owner, passkey } = await createPasskeyOwner(server);

  await owner.http.delete(`/me/passkeys/${passkey.id}`);

  expect(await listPasskeys(owner)).toEqual([]);
});

test('a user cannot remove the passkey of another user', async () => {
  const { passkey } = await createPasskeyOwner(server);

  const response = await server.admin.http.delete(`/me/passkeys/${passkey.id}`);

  expect(response.status).toBe(404);
});

test('the options exclude the credentials that the user already has', async () => {
  const { owner } = await createPasskeyOwner(server);

  const options = await owner.postJson('/me/passkeys/options');

  expect(options.excludeCredentials).toHaveLength(1);
});

test('a credential cannot be registered for a second user', async () => {
  const { authenticator } = await createPasskeyOwner(server);

  const response = await registerPasskey(await createUser(), authenticator);

  expect(response.data.code).toBe('passkey_exists');
});

test('a challenge that was issued to another user is refused', async () => {
  const owner = await createUser();
  const options = await server.admin.postJson('/me/passkeys/options');

  const response = await owner.http.post('/me/passkeys', {
    name: 'Phone',
    attestation: await createSoftwareAuthenticator().createCredential(options),
  });

  expect(response.status).toBe(422);
});

test('an attestation from another origin is refused', async () => {
  const authenticator = createSoftwareAuthenticator({
    origin: 'https://other.example',
  });

  const response = await registerPasskey(await createUser(), authenticator);

  expect(response.status).toBe(422);
});

test('an attestation that cannot be decoded is refused', async () => {
  const response = await server.admin.http.post('/me/passkeys', {
    name: 'Phone',
    attestation: {
      id: 'AA',
      rawId: 'AA',
      type: 'public-key',
      response: { clientDataJSON: 'AA', attestationObject: 'AA' },
    },
  });

  expect(response.status).toBe(422);
});

test('a user has at most 20 passkeys', async () => {
  const owner = await createUser();
  for (let index = 0; index < 20; index++) {
    await registerPasskey(owner, createSoftwareAuthenticator());
  }

  const response = await owner.http.post('/me/passkeys/options');

  expect(response.data.code).toBe('too_many_passkeys');
});
