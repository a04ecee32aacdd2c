import { Inject, Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.ts';
import { RateLimitError } from '../errors/request-error.ts';

const WINDOW_SECONDS = 60;
const MAX_UPLOADS_PER_USER = 10;

async function consumeQuota(
  limiter: RateLimiterMemory,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch {
    throw new RateLimitError();
  }
}

/** Request quotas of this server instance. */
@Injectable()
export class RequestRateLimiter {
  private readonly userLimiter: RateLimiterMemory;
  private readonly addressLimiter: RateLimiterMemory;
  private readonly uploadsByUserId = new Map<string, { count: number }>();

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.userLimiter = new RateLimiterMemory({
      points: config.REQUEST_RATE_LIMIT_PER_MINUTE,
      duration: WINDOW_SECONDS,
    });
    this.addressLimiter = new RateLimiterMemory({
      points: config.SIGN_IN_RATE_LIMIT_PER_MINUTE,
      duration: WINDOW_SECONDS,
    });
  }

  consumeUserQuota(userId: string): Promise<void> {
    return consumeQuota(this.userLimiter, userId);
  }

  consumeSignInQuota(ipAddress: string): Promise<void> {
    return consumeQuota(this.addressLimiter, ipAddress);
  }

  /** Returns the function that releases the slot. */
  acquireUploadSlot(userId: string): () => void {
    const uploads = this.uploadsByUserId.get(userId) ?? { count: 0 };
    if (uploads.count >= MAX_UPLOADS_PER_USER) {
      throw new RateLimitError(
        'Too many uploads are in progress. Try again shortly.'
      );
    }
    this.uploadsByUserId.set(userId, uploads);
    uploads.count++;
    return () => uploads.count--;
  }
}
