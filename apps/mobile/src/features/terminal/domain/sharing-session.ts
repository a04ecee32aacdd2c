import type { LocationRejectionReason, TrainPosition } from '@railhead/domain';

import type { LocationReading } from '@/core/adapters/location';
import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';

import { FixBuffer } from './fix-buffer';
import type { FixRepository } from './fix-repository';
import { FixUploader } from './fix-uploader';
import { type LocationAccess, LocationWatcher } from './location-watcher';
import { OwnPositionTracker } from './own-position-tracker';

interface ReadingSummary {
  /** Server time. */
  readonly receivedAtMs: number;
  /** How far the time of the reading is ahead of the server's. */
  readonly leadMs: number;
  readonly accuracyM: number | null;
  readonly rejectionReason: LocationRejectionReason | null;
}

export interface SharingState {
  readonly access: LocationAccess;
  /** Computed on the device; the server's position until the first accepted reading. */
  readonly position: TrainPosition | null;
  /** False while `position` is still the server's. */
  readonly hasOwnPosition: boolean;
  readonly newestReading: ReadingSummary | null;
  readonly hasStorageFailure: boolean;
}

export type SharingDependencies = Pick<
  UserDependencies,
  | 'clock'
  | 'system'
  | 'notifier'
  | 'locationSource'
  | 'fileStorage'
  | 'lineSynchronizer'
>;

interface SharingOptions extends SharingDependencies {
  readonly trainId: string;
  readonly repository: FixRepository;
  readonly onChange: (change: Partial<SharingState>) => void;
}

/** Turns the readings of the device into the position of one train, here and on the server. */
export class SharingSession {
  readonly watcher: LocationWatcher;
  private readonly tracker: OwnPositionTracker;
  private readonly uploader: FixUploader;
  private hasOwnPosition = false;
  private hasRequestedNotifications = false;
  private isLocationBlocked = false;

  constructor(private readonly options: SharingOptions) {
    const { trainId, fileStorage, onChange } = options;
    this.tracker = new OwnPositionTracker(trainId);
    this.uploader = new FixUploader({
      ...options,
      buffer: new FixBuffer(fileStorage, trainId),
      onStorageResult: (hasStorageFailure) => onChange({ hasStorageFailure }),
    });
    this.watcher = new LocationWatcher({
      ...options,
      onReading: (reading) => this.handleReading(reading),
      onAccessChange: (access) => this.handleAccessChange(access),
    });
  }

  startSession(): Unsubscribe {
    const { store } = this.options.lineSynchronizer;
    this.followServerPosition();
    const stopCallbacks = [
      store.subscribe(() => this.followServerPosition()),
      this.uploader.startUploading(),
      this.watcher.startWatching(),
      this.options.system.watchForeground(() => {
        if (this.isLocationBlocked) this.notifyIfInBackground();
      }),
    ];
    return () => {
      for (const stopTask of stopCallbacks) stopTask();
      this.notifyIfInBackground();
    };
  }

  /** Without location updates, the system suspends an app that is in the background. */
  private notifyIfInBackground(): void {
    const { system, notifier } = this.options;
    if (system.isInForeground()) return;
    void notifier.showNotification({
      title: formatMessage('terminal.paused.title'),
      body: formatMessage('terminal.paused.remedy'),
    });
  }

  /** An app that restarts in a tunnel gets no reading, but must still warn. */
  private followServerPosition(): void {
    if (this.hasOwnPosition) return;
    const { lineSynchronizer, trainId, onChange } = this.options;
    const { liveLine } = lineSynchronizer.store.getState();
    onChange({ position: liveLine?.positions[trainId] ?? null });
  }

  private handleAccessChange(access: LocationAccess): void {
    this.isLocationBlocked = access !== 'granted';
    this.options.onChange({ access });
    if (this.hasRequestedNotifications) return;
    // Android shows one permission prompt at a time, so this one follows the location prompt.
    this.hasRequestedNotifications = true;
    void this.options.notifier.requestPermission();
  }

  private handleReading(reading: LocationReading): void {
    const { lineSynchronizer, clock, trainId, onChange } = this.options;
    const { liveLine } = lineSynchronizer.store.getState();
    if (!liveLine) return;

    const serverNowMs = lineSynchronizer.getServerNowMs();
    const outcome = this.tracker.applyReading(reading, {
      line: liveLine.line,
      serverPosition: liveLine.positions[trainId],
      deviceNowMs: clock.getNowMs(),
      serverNowMs,
    });
    const newestReading = {
      receivedAtMs: serverNowMs,
      leadMs: Date.parse(reading.time) - serverNowMs,
      accuracyM: reading.accuracyM,
      rejectionReason: outcome.accepted ? null : outcome.reason,
    };

    if (outcome.accepted) {
      this.hasOwnPosition = true;
      void this.uploader.sendAcceptedReading(reading);
      onChange({
        newestReading,
        position: outcome.position,
        hasOwnPosition: true,
      });
    } else {
      void this.uploader.sendRejectedReading(reading);
      onChange({ newestReading });
    }
  }
}
