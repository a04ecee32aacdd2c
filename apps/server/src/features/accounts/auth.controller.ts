import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
} from '@nestjs/common';
import {
  type CreateSession,
  createSessionSchema,
  type RequestCode,
  requestCodeSchema,
  type Session,
  sessionSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowPublic, AllowSignedIn } from '../../core/access/access-rule.ts';
import { type Actor, CurrentActor } from '../../core/access/actor.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import { findOrCreateUser } from './find-or-create-user.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly manager: EntityManager,
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  @Post('auth/codes')
  @AllowPublic()
  @HttpCode(HttpStatus.ACCEPTED)
  async requestCode(
    @Ip() ipAddress: string,
    @Body({ schema: requestCodeSchema }) { email }: RequestCode
  ): Promise<void> {
    await this.rateLimiter.consumeSignInQuota(ipAddress);
    await this.codes.sendCode(email);
  }

  @Post('auth/sessions')
  @AllowPublic()
  @ResponseSchema(sessionSchema)
  async createSession(
    @Ip() ipAddress: string,
    @Body({ schema: createSessionSchema }) { email, code }: CreateSession
  ): Promise<Session> {
    await this.rateLimiter.consumeSignInQuota(ipAddress);
    await this.codes.consumeCode(email, code);
    const user = await findOrCreateUser(this.manager, email);
    return this.sessions.createSession(user.id);
  }

  @Delete('me/session')
  @AllowSignedIn()
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentActor() actor: Actor): Promise<void> {
    return this.sessions.signOut(actor);
  }
}
