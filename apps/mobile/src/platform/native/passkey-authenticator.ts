import { Platform } from 'react-native';

import { createPasskeyAuthenticator } from '../shared/passkey-authenticator';
import { getErrorCode } from './error-code';

export const passkeyAuthenticator = createPasskeyAuthenticator({
  getDeviceName() {
    if (Platform.OS === 'android') return Platform.constants.Model;
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },
  // iOS names the reason in the code, and Android in the message.
  isCancellation: (error) =>
    getErrorCode(error) === 'ERR_USER_CANCELLED' ||
    String(error).includes('UserCancelled'),
});
