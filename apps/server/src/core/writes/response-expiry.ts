import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MS_PER_DAY, MS_PER_HOUR, toIsoInstant } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { Clock } from '../clock/clock.ts';
import { Scheduler } from '../clock/scheduler.ts';

const RESPONSE_LIFETIME_MS = 30 * MS_PER_DAY;
/** Keeps one run within the statement timeout. */
const MAX_ROWS_PER_RUN = 10_000;

/**
 * Deletes the response of each old idempotency record. Its key is retained,
 * because a device can retry a write after any length of time.
 */
@Injectable()
export class ResponseExpiry implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask('expire-responses', MS_PER_HOUR, () =>
      this.expireResponses()
    );
  }

  private async expireResponses(): Promise<void> {
    const cutoff = toIsoInstant(this.clock.getNowMs() - RESPONSE_LIFETIME_MS);
    await this.manager.query(
      `UPDATE idempotency_record SET response = NULL
       WHERE (user_id, key) IN (
         SELECT user_id, key FROM idempotency_record
         WHERE response IS NOT NULL AND created_at < $1 LIMIT $2
       )`,
      [cutoff, MAX_ROWS_PER_RUN]
    );
  }
}
