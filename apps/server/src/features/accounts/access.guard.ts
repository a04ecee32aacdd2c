import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';

import { assertAccess, getAccessRule } from '../../core/access/access-rule.ts';
import type { AuthenticatedRequest } from '../../core/access/actor.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import { UnauthorizedError } from '../../core/errors/request-error.ts';
import type { ActorSocket } from '../../core/realtime/socket-types.ts';
import { SessionsService } from './sessions.service.ts';

/** Applies the declared access rule of every route and socket event. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = getAccessRule(context);
    if (context.getType() === 'ws') {
      assertAccess(
        rule,
        context.switchToWs().getClient<ActorSocket>().data.actor
      );
    } else if (rule !== 'public') {
      const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
      await this.authenticateRequest(request);
      assertAccess(rule, request.actor);
    }
    return true;
  }

  private async authenticateRequest(
    request: AuthenticatedRequest
  ): Promise<void> {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!token)
      throw new UnauthorizedError('token_missing', 'Sign in to continue.');
    request.actor = await this.sessions.authenticateToken(token);
    await this.rateLimiter.consumeUserQuota(request.actor.id);
  }
}
