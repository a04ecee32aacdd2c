import {
  createPageSchema,
  type Passkey,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  passkeySchema,
  type Session,
  sessionSchema,
} from '@railhead/contracts';
import { okAsync, ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { PasskeyAuthenticator } from '@/core/adapters/passkeys';
import type { ApiClient } from '@/core/api/api-client';
import { AppError, type AppResult } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';

import type { PasskeyRepository } from '../domain/passkey-repository';

export class HttpPasskeyRepository implements PasskeyRepository {
  constructor(
    private readonly api: ApiClient,
    private readonly authenticator: PasskeyAuthenticator
  ) {}

  listPasskeys(): AppResult<readonly Passkey[]> {
    return this.api
      .getJson('/me/passkeys', createPageSchema(passkeySchema))
      .map(({ items }) => items);
  }

  addPasskey(): AppResult<Passkey | null> {
    return this.api
      .sendRequest({
        method: 'POST',
        path: '/me/passkeys/options',
        responseSchema: passkeyCreationOptionsSchema,
      })
      .andThen((options) =>
        ResultAsync.fromPromise(
          this.authenticator.createCredential(options),
          () => new AppError(formatMessage('passkeys.addFailed'))
        )
      )
      .andThen((attestation) => {
        if (!attestation) return okAsync(null);
        return this.api.sendRequest({
          method: 'POST',
          path: '/me/passkeys',
          body: { name: this.authenticator.getDeviceName(), attestation },
          responseSchema: passkeySchema,
        });
      });
  }

  removePasskey(id: string, idempotencyKey: string): AppResult<unknown> {
    return this.api.sendRequest({
      method: 'DELETE',
      path: `/me/passkeys/${id}`,
      idempotencyKey,
      responseSchema: z.unknown(),
    });
  }

  createSession(): AppResult<Session | null> {
    return this.api
      .sendRequest({
        method: 'POST',
        path: '/auth/passkeys/options',
        responseSchema: passkeyRequestOptionsSchema,
      })
      .andThen((options) =>
        ResultAsync.fromPromise(
          this.authenticator.getAssertion(options),
          () => new AppError(formatMessage('passkeys.signInFailed'))
        )
      )
      .andThen((assertion) => {
        if (!assertion) return okAsync(null);
        return this.api.sendRequest({
          method: 'POST',
          path: '/auth/passkeys/sessions',
          body: assertion,
          responseSchema: sessionSchema,
        });
      });
  }
}
