import { Body, Controller, Ip, Post } from '@nestjs/common';
import {
  type PasskeyAssertion,
  passkeyAssertionSchema,
  type PasskeyRequestOptions,
  passkeyRequestOptionsSchema,
  type Session,
  sessionSchema,
} from '@railhead/contracts';

import { AllowPublic } from '../../core/access/access-rule.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import { SessionsService } from '../accounts/sessions.service.ts';
import { PasskeySignInService } from './passkey-sign-in.service.ts';

@Controller('auth/passkeys')
export class PasskeySignInController {
  constructor(
    private readonly passkeySignIn: PasskeySignInService,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  @Post('options')
  @AllowPublic()
  @ResponseSchema(passkeyRequestOptionsSchema)
  async createOptions(@Ip() ipAddress: string): Promise<PasskeyRequestOptions> {
    await this.rateLimiter.consumeSignInQuota(ipAddress);
    return this.passkeySignIn.createOptions();
  }

  @Post('sessions')
  @AllowPublic()
  @ResponseSchema(sessionSchema)
  async createSession(
    @Ip() ipAddress: string,
    @Body({ schema: passkeyAssertionSchema }) assertion: PasskeyAssertion
  ): Promise<Session> {
    await this.rateLimiter.consumeSignInQuota(ipAddress);
    const userId = await this.passkeySignIn.authenticateUser(assertion);
    return this.sessions.createSession(userId);
  }
}
