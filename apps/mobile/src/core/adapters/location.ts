import type { Unsubscribe } from './system';

/** `approximate` is a grant without precise location. */
export type LocationPermission =
  'granted' | 'approximate' | 'denied' | 'services_off';

export interface LocationReading {
  readonly time: string;
  readonly lat: number;
  readonly lon: number;
  readonly accuracyM: number | null;
}

export interface LocationSource {
  /** Prompts only if the user has not yet answered. */
  requestPermission(): Promise<LocationPermission>;
  /** Reports about one reading a second, also while stationary. */
  watchLocation(
    listener: (reading: LocationReading) => void,
    options: { readonly continueInBackground: boolean }
  ): Promise<Unsubscribe>;
}
