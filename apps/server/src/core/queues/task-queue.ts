import { Semaphore } from 'es-toolkit';

import { ServerBusyError } from '../errors/request-error.ts';

interface QueueLimits {
  readonly concurrency: number;
  /** Includes the running tasks. */
  readonly maxPendingCount: number;
}

/**
 * For work that many clients request at once. Unlimited, it would take every
 * database connection, and positions and alarms would wait behind all of it.
 */
export class TaskQueue {
  private readonly semaphore: Semaphore;
  private pendingCount = 0;

  constructor(private readonly limits: QueueLimits) {
    this.semaphore = new Semaphore(limits.concurrency);
  }

  /** @throws ServerBusyError if `maxPendingCount` tasks are pending. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.pendingCount >= this.limits.maxPendingCount)
      throw new ServerBusyError();

    this.pendingCount++;
    await this.semaphore.acquire();
    try {
      return await task();
    } finally {
      this.pendingCount--;
      this.semaphore.release();
    }
  }
}
