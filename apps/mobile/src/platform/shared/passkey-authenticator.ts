import * as Passkeys from 'react-native-passkeys';

import type { PasskeyAuthenticator } from '@/core/adapters/passkeys';

interface PasskeyPlatform {
  getDeviceName(): string;
  isCancellation(error: unknown): boolean;
}

export function createPasskeyAuthenticator({
  getDeviceName,
  isCancellation,
}: PasskeyPlatform): PasskeyAuthenticator {
  const ignoreCancellation = (error: unknown): null => {
    if (isCancellation(error)) return null;
    throw error;
  };
  return {
    isSupported: Passkeys.isSupported,
    getDeviceName,
    createCredential: (options) =>
      Passkeys.create(options).catch(ignoreCancellation),
    getAssertion: (options) => Passkeys.get(options).catch(ignoreCancellation),
  };
}
