import type { AppAdapters } from '@/core/adapters/app-adapters';
import type {
  LocationPermission,
  LocationReading,
} from '@/core/adapters/location';
import type { Unsubscribe } from '@/core/adapters/system';

/** `failed` means that the device refused to start location updates. */
export type LocationAccess = LocationPermission | 'pending' | 'failed';

interface LocationWatcherOptions extends Pick<
  AppAdapters,
  'locationSource' | 'system'
> {
  readonly onReading: (reading: LocationReading) => void;
  readonly onAccessChange: (access: LocationAccess) => void;
}

/** Watches the location in the foreground and background, whenever that is permitted. */
export class LocationWatcher {
  private stopUpdates: Unsubscribe | null = null;
  private isChecking = false;
  private isStopped = false;

  constructor(private readonly options: LocationWatcherOptions) {}

  startWatching(): Unsubscribe {
    // The user changes the permission in Settings, outside the app.
    const stopWatchingForeground = this.options.system.watchForeground(
      (isInForeground) => {
        if (isInForeground) void this.checkAccess();
      }
    );
    void this.checkAccess();
    return () => {
      this.isStopped = true;
      stopWatchingForeground();
      this.cancelUpdates();
    };
  }

  async checkAccess(): Promise<void> {
    if (this.isChecking) return;
    this.isChecking = true;
    const access = await this.startUpdates().catch(
      (): LocationAccess => 'failed'
    );
    this.isChecking = false;

    if (this.isStopped || access !== 'granted') this.cancelUpdates();
    if (!this.isStopped) this.options.onAccessChange(access);
  }

  private async startUpdates(): Promise<LocationPermission> {
    const { locationSource, onReading } = this.options;
    const permission = await locationSource.requestPermission();
    if (permission === 'granted') {
      this.stopUpdates ??= await locationSource.watchLocation(onReading, {
        continueInBackground: true,
      });
    }
    return permission;
  }

  private cancelUpdates(): void {
    this.stopUpdates?.();
    this.stopUpdates = null;
  }
}
