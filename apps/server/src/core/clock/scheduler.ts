import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';

import { Clock } from './clock.ts';

/**
 * Runs periodic tasks. Every instance runs every task, so a task must read its
 * deadlines from the database and change them under the line lock.
 */
@Injectable()
export class Scheduler implements OnModuleDestroy {
  private readonly logger = new Logger(Scheduler.name);
  private readonly cancelCallbacks: (() => void)[] = [];
  private readonly activeRuns = new Map<string, Promise<void>>();

  constructor(private readonly clock: Clock) {}

  /** Runs of one task never overlap. A failure is logged and the task stays scheduled. */
  scheduleTask(
    name: string,
    intervalMs: number,
    task: () => Promise<void>
  ): void {
    const runTask = async (): Promise<void> => {
      if (this.activeRuns.has(name)) return;
      const run = task().catch((error: unknown) =>
        this.logger.error({ err: error, task: name }, 'Scheduled task failed')
      );
      this.activeRuns.set(name, run);
      await run;
      this.activeRuns.delete(name);
    };
    this.cancelCallbacks.push(this.clock.scheduleInterval(runTask, intervalMs));
  }

  async onModuleDestroy(): Promise<void> {
    for (const cancelInterval of this.cancelCallbacks) cancelInterval();
    await Promise.all(this.activeRuns.values());
  }
}
