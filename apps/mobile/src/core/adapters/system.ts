export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
  scheduleInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface DeviceSystem {
  createUuid(): string;
  /** The IANA time zone of the device. */
  getTimeZone(): string;
  isInForeground(): boolean;
  watchForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` each time the device regains a network. */
  watchNetworkRestored(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
  /** Absent where the platform has no settings page that an app can open. */
  readonly openSettings?: () => void;
  dialPhoneNumber(phone: string): void;
}
