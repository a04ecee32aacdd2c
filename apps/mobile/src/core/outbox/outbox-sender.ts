import type { Clock, Unsubscribe } from '../adapters/system';
import type { AppError, AppResult } from '../errors/app-error';
import { dependsOnItem, type OutboxItem } from './outbox-item';
import type { OutboxQueue } from './outbox-queue';
import {
  classifyFailure,
  computeRetryDelayMs,
  FAULT_COUNT_THRESHOLD,
} from './retry-policy';

/** Each channel sends one item at a time, so an upload never delays a write. */
const CHANNELS = ['write', 'upload'] as const;
type Channel = (typeof CHANNELS)[number];

interface OutboxSenderOptions {
  readonly queue: OutboxQueue;
  readonly clock: Clock;
  readonly sendItem: (item: OutboxItem) => AppResult<unknown>;
}

function getChannel(item: OutboxItem): Channel {
  return item.attachment ? 'upload' : 'write';
}

function incrementCount(counts: Map<string, number>, itemId: string): number {
  const count = (counts.get(itemId) ?? 0) + 1;
  counts.set(itemId, count);
  return count;
}

/** Decides which item is sent next, and what a failed attempt does to it. */
export class OutboxSender {
  private isRunning = false;
  private readonly busyChannels = new Set<Channel>();
  private readonly retryTimers = new Map<string, Unsubscribe>();
  private readonly failureCounts = new Map<string, number>();
  private readonly faultCounts = new Map<string, number>();

  constructor(private readonly options: OutboxSenderOptions) {}

  startSending(): void {
    this.isRunning = true;
    this.sendNow();
  }

  stopSending(): void {
    this.isRunning = false;
    this.cancelRetryTimers();
  }

  /** Sends the ready items without waiting for their retry delays. */
  sendNow(): void {
    this.cancelRetryTimers();
    this.failureCounts.clear();
    this.fillChannels();
  }

  private cancelRetryTimers(): void {
    for (const cancelTimer of this.retryTimers.values()) cancelTimer();
    this.retryTimers.clear();
  }

  private fillChannels(): void {
    if (!this.isRunning) return;
    for (const channel of CHANNELS) {
      if (this.busyChannels.has(channel)) continue;
      const item = this.findNextItem(channel);
      if (item) void this.runAttempt(item);
    }
  }

  private findNextItem(channel: Channel): OutboxItem | null {
    const { items } = this.options.queue;
    for (const item of items) {
      if (getChannel(item) !== channel || item.status === 'rejected') continue;
      if (items.some((other) => dependsOnItem(item, other))) continue;
      if (!this.retryTimers.has(item.id)) return item;
      // Only a flagged item lets later ones pass during its retry delay.
      if (item.status === 'queued') return null;
    }
    return null;
  }

  private async runAttempt(item: OutboxItem): Promise<void> {
    const { queue, sendItem } = this.options;
    this.busyChannels.add(getChannel(item));
    try {
      const result = await sendItem(item);
      if (result.isOk()) await queue.removeSentItem(item);
      else await this.handleFailure(item, result.error);
    } catch {
      // The outcome could not be stored. The idempotency key makes a repeat safe.
      this.scheduleRetry(item.id);
    }
    this.busyChannels.delete(getChannel(item));
    this.fillChannels();
  }

  private async handleFailure(
    item: OutboxItem,
    error: AppError
  ): Promise<void> {
    const { queue } = this.options;
    switch (classifyFailure(error)) {
      case 'already-applied':
        return queue.removeSentItem(item);
      case 'unauthorized':
        return this.stopSending();
      case 'rejection':
        return queue.setStatus(item.id, 'rejected', error.message);
      case 'transient':
        return this.scheduleRetry(item.id);
      case 'fault':
        if (
          incrementCount(this.faultCounts, item.id) >= FAULT_COUNT_THRESHOLD
        ) {
          await queue.setStatus(item.id, 'failing', error.message);
        }
        return this.scheduleRetry(item.id);
    }
  }

  private scheduleRetry(itemId: string): void {
    if (!this.isRunning) return;
    const delayMs = computeRetryDelayMs(
      incrementCount(this.failureCounts, itemId)
    );
    const cancelTimer = this.options.clock.scheduleTimeout(() => {
      this.retryTimers.delete(itemId);
      this.fillChannels();
    }, delayMs);
    this.retryTimers.set(itemId, cancelTimer);
  }
}
