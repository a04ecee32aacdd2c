import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { catchError, finalize, type Observable } from 'rxjs';

import type { AuthenticatedRequest } from '../access/actor.ts';
import { RequestRateLimiter } from '../access/request-rate-limiter.ts';
import { ValidationError } from '../errors/request-error.ts';

/** Bounds the files that one user has in memory, and the queues that process them. */
@Injectable()
export class UploadLimitInterceptor implements NestInterceptor {
  constructor(private readonly rateLimiter: RequestRateLimiter) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const releaseSlot = this.rateLimiter.acquireUploadSlot(request.actor.id);
    return next.handle().pipe(
      catchError((error: unknown) => {
        // Multer reports a lost client link as a plain error, which is logged as a fault.
        throw request.readableAborted
          ? new ValidationError('The upload was interrupted.')
          : error;
      }),
      finalize(releaseSlot)
    );
  }
}
