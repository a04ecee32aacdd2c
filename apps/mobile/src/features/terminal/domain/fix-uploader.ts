import type { FixReading } from '@railhead/domain';

import type { Clock, Unsubscribe } from '@/core/adapters/system';

import { type BufferUpload, uploadBuffer } from './upload-buffer';

const RETRY_INTERVAL_MS = 10_000;

interface FixUploaderOptions extends BufferUpload {
  readonly clock: Clock;
  /** Reports whether the newest use of `buffer` failed. */
  readonly onStorageResult: (hasFailed: boolean) => void;
}

/** Sends the fixes of one train, and buffers those that the server did not acknowledge. */
export class FixUploader {
  private newestAcknowledgedTime = '';
  private isDraining = false;
  private isStopped = false;

  constructor(private readonly options: FixUploaderOptions) {}

  startUploading(): Unsubscribe {
    const { repository, clock } = this.options;
    const requestDrain = (): void => void this.drainBuffer();
    const stopWatching = repository.watchConnected(requestDrain);
    const cancelRetries = clock.scheduleInterval(
      requestDrain,
      RETRY_INTERVAL_MS
    );
    requestDrain();
    return () => {
      this.isStopped = true;
      stopWatching();
      cancelRetries();
    };
  }

  async sendAcceptedReading(reading: FixReading): Promise<void> {
    // Timers can pause in the background, so each acknowledgement also retries.
    if (await this.sendCurrentReading(reading)) await this.drainBuffer();
    else
      await this.reportStorageResult(
        this.options.buffer.appendReading(reading)
      );
  }

  /** Tells the dispatcher why the train has no position. It has no value later. */
  async sendRejectedReading(reading: FixReading): Promise<void> {
    const { repository, trainId } = this.options;
    await repository.sendFix({ trainId, ...reading });
  }

  private async sendCurrentReading(reading: FixReading): Promise<boolean> {
    const { repository, trainId } = this.options;
    const isAcknowledged = await repository.sendFix({ trainId, ...reading });
    if (isAcknowledged) this.newestAcknowledgedTime = reading.time;
    return isAcknowledged;
  }

  private async drainBuffer(): Promise<void> {
    if (this.isDraining || !this.options.repository.isConnected()) return;
    this.isDraining = true;
    await this.reportStorageResult(this.uploadChunks());
    this.isDraining = false;
  }

  private async uploadChunks(): Promise<void> {
    // With the newest fix first, the backlog does not replay as live movement.
    const newestReading = await this.options.buffer.readNewestReading();
    const isServerBehind =
      newestReading && newestReading.time > this.newestAcknowledgedTime;
    if (isServerBehind && !(await this.sendCurrentReading(newestReading)))
      return;

    await uploadBuffer(this.options, () => this.isStopped);
  }

  private async reportStorageResult(operation: Promise<void>): Promise<void> {
    try {
      await operation;
      this.options.onStorageResult(false);
    } catch {
      this.options.onStorageResult(true);
    }
  }
}
