import type { LocationSource } from '@/core/adapters/location';

import { toLocationReading } from '../shared/location-reading';

/** A browser reports only changes, but a restarted watch reports at once. */
const WATCH_RESTART_DELAY_MS = 5000;
/** Counts from the user's answer to the prompt. */
const PERMISSION_PROBE_TIMEOUT_MS = 1000;

export const locationSource: LocationSource = {
  requestPermission() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'
          ),
        { maximumAge: Infinity, timeout: PERMISSION_PROBE_TIMEOUT_MS }
      );
    });
  },

  async watchLocation(listener) {
    let hasRecentReading = false;
    const startWatch = (): number =>
      navigator.geolocation.watchPosition(
        (position) => {
          hasRecentReading = true;
          listener(toLocationReading(position));
        },
        null,
        { enableHighAccuracy: true }
      );

    let watchId = startWatch();
    const timer = setInterval(() => {
      if (!hasRecentReading) {
        navigator.geolocation.clearWatch(watchId);
        watchId = startWatch();
      }
      hasRecentReading = false;
    }, WATCH_RESTART_DELAY_MS);

    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
