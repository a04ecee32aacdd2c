import type { CreateSession, RequestCode, Session } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface SignInRepository {
  requestCode(input: RequestCode): AppResult<unknown>;
  createSession(input: CreateSession): AppResult<Session>;
}
