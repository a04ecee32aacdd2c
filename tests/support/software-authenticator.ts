import { Buffer } from 'node:buffer';
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { createUniqueEmail } from './test-line.ts';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_INCLUDED_FLAG = 0x40;
const AAGUID = Buffer.alloc(16);
/** Always zero, as with a synced passkey. */
const SIGNATURE_COUNT = Buffer.alloc(4);

function toBase64Url(bytes) {
  return Buffer.from(bytes).toString('base64url');
}

/** Encodes a P-256 key with the labels of RFC 9053. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Uint8Array.from(Buffer.from(x, 'base64url'))],
      [-3, Uint8Array.from(Buffer.from(y, 'base64url'))],
    ])
  );
}

/** A `PasskeyAuthenticator` with one real key. A test may reassign its fields. */
export function createSoftwareAuthenticator(fields = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);
  const id = toBase64Url(credentialId);

  function encodeClientData(type, challenge) {
    const { origin } = authenticator;
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function encodeAuthenticatorData(rpId, extraFlags = 0) {
    const verifiedFlag = authenticator.verifiesUser ? USER_VERIFIED_FLAG : 0;
    return Buffer.concat([
      hash('sha256', rpId, 'buffer'),
      Buffer.of(USER_PRESENT_FLAG | verifiedFlag | extraFlags),
      SIGNATURE_COUNT,
    ]);
  }

  const authenticator = {
    origin: 'http://localhost',
    verifiesUser: true,
    isSupported: () => true,
    getDeviceName: () => 'Test phone',

    async createCredential({ rp, challenge }) {
      const authenticatorData = Buffer.concat([
        encodeAuthenticatorData(rp.id, CREDENTIAL_INCLUDED_FLAG),
        AAGUID,
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestationObject = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', Uint8Array.from(authenticatorData)],
      ]);
      const clientData = encodeClientData('webauthn.create', challenge);
      const response = {
        clientDataJSON: toBase64Url(clientData),
        attestationObject: toBase64Url(isoCBOR.encode(attestationObject)),
      };
      return { id, rawId: id, type: 'public-key', response };
    },

    async getAssertion({ rpId, challenge }) {
      const authenticatorData = encodeAuthenticatorData(rpId);
      const clientData = encodeClientData('webauthn.get', challenge);
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientData, 'buffer'),
      ]);
      const response = {
        clientDataJSON: toBase64Url(clientData),
        authenticatorData: toBase64Url(authenticatorData),
        signature: toBase64Url(sign('sha256', signedData, privateKey)),
      };
      return { id, rawId: id, type: 'public-key', response };
    },
    ...fields,
  };
  return authenticator;
}

/** Registers the key of `authenticator` for `session`, and returns the HTTP response. */
export async function registerPasskey(session, authenticator) {
  const options = await session.postJson('/me/passkeys/options');
  return session.http.post('/me/passkeys', {
    name: authenticator.getDeviceName(),
    attestation: await authenticator.createCredential(options),
  });
}

/** Signs in a new user, and registers a passkey for it. */
export async function createPasskeyOwner(server) {
  const owner = await server.signIn(createUniqueEmail());
  const authenticator = createSoftwareAuthenticator();
  const { data: passkey } = await registerPasskey(owner, authenticator);
  return { owner, authenticator, passkey };
}
