import type { Passkey, Session } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

/** A null result means that the user cancelled the system prompt. */
export interface PasskeyRepository {
  listPasskeys(): AppResult<readonly Passkey[]>;
  addPasskey(): AppResult<Passkey | null>;
  removePasskey(id: string, idempotencyKey: string): AppResult<unknown>;
  createSession(): AppResult<Session | null>;
}
