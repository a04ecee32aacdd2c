import { isEqual } from 'es-toolkit/predicate';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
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
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state at each change of signal strength.
      if (state.isConnected && !isEqual(state, previousState)) listener();
      previousState = state;
    });
    return () => subscription.remove();
  },

  dialPhoneNumber(phone) {
    // Rejects on a tablet without a phone app.
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(console.warn);
  },
};
