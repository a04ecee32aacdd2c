import { toIsoInstant } from '@railhead/domain';
import type { LocationObject } from 'expo-location';

import type { LocationReading } from '@/core/adapters/location';

export function toLocationReading({
  coords: { latitude, longitude, accuracy },
  timestamp,
}: LocationObject): LocationReading {
  return {
    time: toIsoInstant(timestamp),
    lat: latitude,
    lon: longitude,
    // iOS marks invalid coordinates with a negative accuracy.
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
  };
}
