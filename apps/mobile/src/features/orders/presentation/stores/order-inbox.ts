import type { DispatchOrder } from '@railhead/contracts';
import { noop } from 'es-toolkit/function';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/core/adapters/storage';
import type { Unsubscribe } from '@/core/adapters/system';
import type { LineSynchronizer } from '@/core/live-line/line-synchronizer';
import type { Outbox } from '@/core/outbox/outbox';
import type { OutboxItem } from '@/core/outbox/outbox-item';
import { readCachedJson } from '@/core/storage/read-cached-json';

import {
  CONFIRMATION_ITEM_KIND,
  getReceiptKey,
  isConfirmationQueued,
} from '../../domain/queued-confirmations';

/** A key is needed only until the next snapshot, which omits its order. */
const MAX_SENT_KEY_COUNT = 200;

interface OrderInboxOptions {
  readonly lineSynchronizer: LineSynchronizer;
  readonly outbox: Outbox;
  readonly keyValueStorage: KeyValueStorage;
  readonly storageKey: string;
  readonly userId: string;
}

/** The open orders of the driver's train that were not yet confirmed on this terminal. */
export class OrderInbox {
  /** Oldest first. */
  readonly store = createStore<{ readonly orders: readonly DispatchOrder[] }>(
    () => ({ orders: [] })
  );
  /** The receipts whose confirmation left the outbox; null until read from storage. */
  private sentKeys: readonly string[] | null = null;
  private hasAttemptedConnection = false;

  constructor(private readonly options: OrderInboxOptions) {}

  watchOrders(): Unsubscribe {
    const { lineSynchronizer, outbox } = this.options;
    const subscriptions = [
      lineSynchronizer.store.subscribe(() => this.updateOrders()),
      outbox.store.subscribe(() => this.updateOrders()),
      outbox.watchSentItems((item) => this.recordSentItem(item)),
    ];
    void this.restoreSentKeys();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async restoreSentKeys(): Promise<void> {
    const { keyValueStorage, storageKey } = this.options;
    const storedKeys = await readCachedJson(
      keyValueStorage,
      storageKey,
      z.array(z.string())
    );
    this.addSentKeys(storedKeys ?? []);
  }

  private recordSentItem({ kind, recordId }: OutboxItem): void {
    if (kind !== CONFIRMATION_ITEM_KIND) return;
    const { keyValueStorage, storageKey } = this.options;
    this.addSentKeys([recordId]);
    // After a failed write, an offline restart only asks for the confirmation again.
    keyValueStorage
      .writeItem(storageKey, JSON.stringify(this.sentKeys))
      .catch(noop);
  }

  private addSentKeys(keys: readonly string[]): void {
    this.sentKeys = [...(this.sentKeys ?? []), ...keys].slice(
      -MAX_SENT_KEY_COUNT
    );
    this.updateOrders();
  }

  private updateOrders(): void {
    const { liveLine, connection } =
      this.options.lineSynchronizer.store.getState();
    const { isLoaded, items } = this.options.outbox.store.getState();
    const { sentKeys } = this;
    // A cached order may have been replaced, so it waits for the first snapshot or its failure.
    this.hasAttemptedConnection ||= connection !== 'connecting';
    if (!liveLine || !isLoaded || !sentKeys || !this.hasAttemptedConnection)
      return;

    // After a change of trains, `liveLine` holds the previous train's orders until the next snapshot.
    const ownTrain = liveLine.trains.find(
      ({ driverUserId }) => driverUserId === this.options.userId
    );
    const orders = liveLine.orders.filter(
      (order) =>
        order.receipts.some(({ trainId }) => trainId === ownTrain?.id) &&
        !isConfirmationQueued(order, items) &&
        !order.receipts.some((receipt) =>
          sentKeys.includes(getReceiptKey(receipt))
        )
    );
    if (!shallow(orders, this.store.getState().orders))
      this.store.setState({ orders });
  }
}
