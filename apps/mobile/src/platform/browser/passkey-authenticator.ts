import { createPasskeyAuthenticator } from '../shared/passkey-authenticator';

/** In this order: an Android user agent also names Linux, and an iPhone's names Mac. */
const SYSTEM_NAMES = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'];

export const passkeyAuthenticator = createPasskeyAuthenticator({
  getDeviceName: () =>
    SYSTEM_NAMES.find((name) => navigator.userAgent.includes(name)) ??
    'Browser',
  isCancellation: (error) =>
    error instanceof DOMException && error.name === 'NotAllowedError',
});
