import { toIsoInstant } from '@railhead/domain';
import { ResultAsync } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { LocalFile } from '../adapters/files';
import type { Clock, DeviceSystem, Unsubscribe } from '../adapters/system';
import { AppError, type AppResult } from '../errors/app-error';
import { formatMessage } from '../i18n/format-message';
import type { AppSocket } from '../realtime/app-socket';
import { OUTBOX_FORMAT_VERSION, type OutboxItem } from './outbox-item';
import {
  OutboxQueue,
  type OutboxQueueOptions,
  type OutboxState,
} from './outbox-queue';
import { OutboxSender } from './outbox-sender';
import { type SendOptions, sendOutboxItem } from './send-outbox-item';

export interface NewOutboxItem extends Pick<
  OutboxItem,
  'kind' | 'recordId' | 'title' | 'warning' | 'editPath' | 'request'
> {
  /** Uploaded as the multipart part `file`, in place of a JSON body. */
  readonly file?: LocalFile;
  /** A rejected item that this one corrects; its position and dependants are retained. */
  readonly replacesItemId?: string;
}

type SentItemListener = (item: OutboxItem, responseBody: unknown) => void;

type OutboxOptions = OutboxQueueOptions &
  SendOptions & {
    readonly clock: Clock;
    readonly system: DeviceSystem;
    readonly socket: AppSocket;
    readonly getServerNowMs: () => number;
  };

/** Stores the writes of one user on the device, and sends them in order. */
export class Outbox {
  readonly store: StoreApi<OutboxState>;
  private readonly queue: OutboxQueue;
  private readonly sender: OutboxSender;
  private readonly sentListeners = new Set<SentItemListener>();

  constructor(private readonly options: OutboxOptions) {
    this.queue = new OutboxQueue(options);
    this.store = this.queue.store;
    this.sender = new OutboxSender({
      queue: this.queue,
      clock: options.clock,
      sendItem: (item) =>
        sendOutboxItem(item, options).andTee((responseBody) => {
          for (const listener of this.sentListeners)
            listener(item, responseBody);
        }),
    });
  }

  /** Sends stored and new items until the returned function is called. */
  startSending(): Unsubscribe {
    const { system, socket } = this.options;
    const sendNow = (): void => void this.sendNow();
    const stopWatchingNetwork = system.watchNetworkRestored(sendNow);
    socket.on('connect', sendNow);
    this.sender.startSending();
    sendNow();

    return () => {
      stopWatchingNetwork();
      socket.off('connect', sendNow);
      this.sender.stopSending();
    };
  }

  /** The item is on disk when the result is ok. */
  enqueueItem(newItem: NewOutboxItem): AppResult<OutboxItem> {
    return this.sendAfter(this.storeItem(newItem));
  }

  /** Skips the current retry delays. */
  sendNow(): AppResult<unknown> {
    return this.sendAfter(this.queue.loadItems());
  }

  /** Queues a rejected item again, unchanged. */
  retryItem(item: OutboxItem): AppResult<void> {
    return this.sendAfter(this.queue.setStatus(item.id, 'queued', null));
  }

  /** Also discards the items that depend on `item`. */
  discardItem(item: OutboxItem): AppResult<void> {
    return this.sendAfter(this.queue.removeWithDependants(item));
  }

  /** `listener` runs after the server accepted an item, before it leaves `store`. */
  watchSentItems(listener: SentItemListener): Unsubscribe {
    this.sentListeners.add(listener);
    return () => void this.sentListeners.delete(listener);
  }

  private sendAfter<Value>(storageOperation: Promise<Value>): AppResult<Value> {
    return ResultAsync.fromPromise(
      storageOperation,
      (cause) => new AppError(formatMessage('outbox.error.storage'), { cause })
    ).andTee(() => this.sender.sendNow());
  }

  private async storeItem({
    file,
    replacesItemId,
    ...fields
  }: NewOutboxItem): Promise<OutboxItem> {
    const { attachmentStorage, getServerNowMs, system, user } = this.options;
    const id = system.createUuid();
    if (file) await attachmentStorage.saveAttachment(id, file);
    return this.queue.addItem(
      {
        ...fields,
        formatVersion: OUTBOX_FORMAT_VERSION,
        id,
        lineId: user.lineId,
        attachment: file && { name: file.name, mimeType: file.mimeType },
        queuedAt: toIsoInstant(getServerNowMs()),
        status: 'queued',
        errorMessage: null,
      },
      replacesItemId
    );
  }
}
