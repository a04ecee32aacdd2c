import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@railhead/contracts';

/** Each prompt resolves with null when the user cancels, and rejects on failure. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  /** Identifies a new passkey in the user's list, such as "iPhone". */
  getDeviceName(): string;
  createCredential(
    options: PasskeyCreationOptions
  ): Promise<PasskeyAttestation | null>;
  getAssertion(
    options: PasskeyRequestOptions
  ): Promise<PasskeyAssertion | null>;
}
