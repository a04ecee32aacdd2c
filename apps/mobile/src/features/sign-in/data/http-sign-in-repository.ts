import {
  type CreateSession,
  type RequestCode,
  type Session,
  sessionSchema,
} from '@railhead/contracts';
import { z } from 'zod';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { SignInRepository } from '../domain/sign-in-repository';

export class HttpSignInRepository implements SignInRepository {
  constructor(private readonly api: ApiClient) {}

  requestCode(body: RequestCode): AppResult<unknown> {
    return this.api.sendRequest({
      method: 'POST',
      path: '/auth/codes',
      body,
      responseSchema: z.unknown(),
    });
  }

  createSession(body: CreateSession): AppResult<Session> {
    return this.api.sendRequest({
      method: 'POST',
      path: '/auth/sessions',
      body,
      responseSchema: sessionSchema,
    });
  }
}
