import { compact, sortBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';

import type { AttachmentStorage } from '../adapters/files';
import type { KeyValueStorage } from '../adapters/storage';
import { readCachedJson } from '../storage/read-cached-json';
import {
  dependsOnItem,
  type OutboxItem,
  outboxItemSchema,
} from './outbox-item';

export interface OutboxState {
  readonly isLoaded: boolean;
  /** Oldest first. */
  readonly items: readonly OutboxItem[];
  /** Stored items that this version of the app cannot read. They stay on disk. */
  readonly unreadableCount: number;
}

export interface OutboxQueueOptions {
  readonly user: { readonly id: string };
  readonly keyValueStorage: KeyValueStorage;
  readonly attachmentStorage: AttachmentStorage;
}

/**
 * The unsent items of one user, one storage key each. Operations run one at a
 * time, and `store` changes only after the storage has.
 */
export class OutboxQueue {
  readonly store = createStore<OutboxState>(() => ({
    isLoaded: false,
    items: [],
    unreadableCount: 0,
  }));
  private readonly mutex = new Mutex();
  private readonly keyPrefix: string;

  constructor(private readonly options: OutboxQueueOptions) {
    this.keyPrefix = `outbox:${options.user.id}:`;
  }

  get items(): readonly OutboxItem[] {
    return this.store.getState().items;
  }

  loadItems(): Promise<readonly OutboxItem[]> {
    return this.runOperation(async () => this.items);
  }

  /** Appends an item, or overwrites the item `replacesItemId` if that is still rejected. */
  addItem(
    fields: Omit<OutboxItem, 'sequence'>,
    replacesItemId?: string
  ): Promise<OutboxItem> {
    return this.runOperation(async () => {
      const replaced = this.findItem(replacesItemId);
      const item =
        replaced?.status === 'rejected'
          ? { ...fields, id: replaced.id, sequence: replaced.sequence }
          : { ...fields, sequence: (this.items.at(-1)?.sequence ?? 0) + 1 };
      await this.writeItem(item);
      return item;
    });
  }

  setStatus(
    id: string,
    status: OutboxItem['status'],
    errorMessage: string | null
  ): Promise<void> {
    return this.runOperation(async () => {
      const item = this.findItem(id);
      if (item) await this.writeItem({ ...item, status, errorMessage });
    });
  }

  removeSentItem(item: OutboxItem): Promise<void> {
    return this.runOperation(() => this.deleteItem(item));
  }

  /** Dependants go first, so that an interruption cannot release them. */
  removeWithDependants(item: OutboxItem): Promise<void> {
    return this.runOperation(async () => {
      const dependants = this.items.filter((other) =>
        dependsOnItem(other, item)
      );
      for (const dependant of dependants) await this.deleteItem(dependant);
      await this.deleteItem(item);
    });
  }

  private findItem(id: string | undefined): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  private async runOperation<Value>(
    operation: () => Promise<Value>
  ): Promise<Value> {
    await this.mutex.acquire();
    try {
      if (!this.store.getState().isLoaded) await this.readItems();
      return await operation();
    } finally {
      this.mutex.release();
    }
  }

  private async readItems(): Promise<void> {
    const { keyValueStorage } = this.options;
    const keys = await keyValueStorage.listKeys(this.keyPrefix);
    const items = compact(
      await Promise.all(
        keys.map((key) =>
          readCachedJson(keyValueStorage, key, outboxItemSchema)
        )
      )
    );
    this.store.setState({
      isLoaded: true,
      items: sortBy(items, ['sequence']),
      unreadableCount: keys.length - items.length,
    });
  }

  private async writeItem(item: OutboxItem): Promise<void> {
    await this.options.keyValueStorage.writeItem(
      this.keyPrefix + item.id,
      JSON.stringify(item)
    );
    const otherItems = this.items.filter(({ id }) => id !== item.id);
    this.store.setState({ items: sortBy([...otherItems, item], ['sequence']) });
  }

  private async deleteItem(item: OutboxItem): Promise<void> {
    const { keyValueStorage, attachmentStorage } = this.options;
    await keyValueStorage.deleteItem(this.keyPrefix + item.id);
    this.store.setState({
      items: this.items.filter(({ id }) => id !== item.id),
    });
    if (item.attachment) await attachmentStorage.deleteAttachment(item.id);
  }
}
