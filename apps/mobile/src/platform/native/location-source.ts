import { once } from 'es-toolkit/function';
import * as Location from 'expo-location';

import type { LocationSource } from '@/core/adapters/location';
import { formatMessage } from '@/core/i18n/format-message';

import { toLocationReading } from '../shared/location-reading';
import { createBackgroundLocationWatcher } from './background-location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // With a minimum distance, a stopped train would report nothing and go stale.
  distanceInterval: 0,
};

export function createLocationSource(): LocationSource {
  const watchInBackground = createBackgroundLocationWatcher({
    ...WATCH_OPTIONS,
    // `AutomotiveNavigation` would snap positions to nearby roads.
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: formatMessage('device.sharingTitle'),
      notificationBody: formatMessage('device.sharingBody'),
      killServiceOnDestroy: true,
    },
  });
  // Once per launch: Android's prompt pauses the app, so a caller that checks on
  // each return to the foreground would otherwise prompt in a loop.
  const promptOnce = once(() => Location.requestForegroundPermissionsAsync());

  return {
    async requestPermission() {
      if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
      let permission = await Location.getForegroundPermissionsAsync();
      if (!permission.granted && permission.canAskAgain) {
        await promptOnce();
        permission = await Location.getForegroundPermissionsAsync();
      }
      if (!permission.granted) return 'denied';
      const isApproximate =
        permission.ios?.accuracy === 'reduced' ||
        permission.android?.accuracy === 'coarse';
      return isApproximate ? 'approximate' : 'granted';
    },

    async watchLocation(listener, { continueInBackground }) {
      const reportLocation = (location: Location.LocationObject): void =>
        listener(toLocationReading(location));
      if (continueInBackground) return watchInBackground(reportLocation);
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        reportLocation
      );
      return () => subscription.remove();
    },
  };
}
