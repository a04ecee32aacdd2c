import { createDemoReading } from '@railhead/dev-support/demo-line';
import {
  getScheduledKm,
  TEST_DRIVER_TRAIN,
} from '@railhead/dev-support/demo-trains';

import type {
  LocationPermission,
  LocationReading,
  LocationSource,
} from '@/core/adapters/location';
import type { Unsubscribe } from '@/core/adapters/system';

const READING_INTERVAL_MS = 1000;

/** Places the device on board the test driver's train, whoever is signed in. */
export class SimulatedLocationSource implements LocationSource {
  async requestPermission(): Promise<LocationPermission> {
    return 'granted';
  }

  async watchLocation(
    listener: (reading: LocationReading) => void
  ): Promise<Unsubscribe> {
    const timer = setInterval(() => {
      const nowMs = Date.now();
      const km = getScheduledKm(TEST_DRIVER_TRAIN, nowMs);
      listener(createDemoReading(km, nowMs));
    }, READING_INTERVAL_MS);
    return () => clearInterval(timer);
  }
}
