import { toIsoInstant } from '@railhead/domain';

import { TEST_START_MS } from '../../support/fake-clock.ts';

/** A reading that differs from others only in its time. */
export function createReading(seconds) {
  const time = toIsoInstant(TEST_START_MS + seconds * 1000);
  return { time, lat: 30, lon: 104, accuracyM: 2 };
}
