import { once } from 'es-toolkit';

import { ServerBusyError } from '../errors/request-error.ts';
import { toRequestError } from '../errors/to-request-error.ts';

interface PendingItem<Item, Result> extends PromiseWithResolvers<Result> {
  readonly item: Item;
}

/**
 * Group commit: one batch runs at a time. `processBatch` calls `takeItems` when
 * it is ready to write, so the items that arrive while it waits for a lock join
 * it. It returns one result for each item, in order; an `Error` as a result
 * fails only that item.
 */
export class BatchQueue<Item, Result> {
  private readonly pendingItems: PendingItem<Item, Result>[] = [];
  private isDraining = false;

  constructor(
    private readonly processBatch: (
      takeItems: () => readonly Item[]
    ) => Promise<readonly (Result | Error)[]>,
    private readonly maxPendingCount: number
  ) {}

  /** @throws ServerBusyError if `maxPendingCount` items are waiting for the next batch. */
  async enqueueItem(item: Item): Promise<Result> {
    if (this.pendingItems.length >= this.maxPendingCount)
      throw new ServerBusyError();
    const pendingItem = { item, ...Promise.withResolvers<Result>() };
    this.pendingItems.push(pendingItem);
    if (!this.isDraining) void this.drainQueue();
    return pendingItem.promise;
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.pendingItems.length > 0) {
      await this.settleBatch();
    }
    this.isDraining = false;
  }

  private async settleBatch(): Promise<void> {
    const takeBatch = once(() => this.pendingItems.splice(0));
    try {
      const results = await this.processBatch(() =>
        takeBatch().map(({ item }) => item)
      );
      const batch = takeBatch();
      for (const [index, result] of results.entries()) {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      }
    } catch (error) {
      // Converting here logs a failed batch once, not once for each item.
      const requestError = toRequestError(error);
      for (const { reject } of takeBatch()) reject(requestError);
    }
  }
}
