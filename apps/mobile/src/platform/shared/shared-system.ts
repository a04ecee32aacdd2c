import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Linking } from 'react-native';

import type { DeviceSystem } from '@/core/adapters/system';

export const sharedSystem: Omit<
  DeviceSystem,
  'createUuid' | 'acquireWakeLock'
> = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  // iOS reports `inactive` under a system dialog, where the app is still visible.
  isInForeground: () => AppState.currentState !== 'background',

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  watchNetworkRestored(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },

  dialPhoneNumber(phone) {
    // Rejects on a tablet without a phone app.
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(console.warn);
  },
};
