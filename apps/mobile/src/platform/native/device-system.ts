import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { DeviceSystem } from '@/core/adapters/system';

import { sharedSystem } from '../shared/shared-system';

export const deviceSystem: DeviceSystem = {
  ...sharedSystem,
  createUuid: randomUUID,
  acquireWakeLock() {
    const tag = randomUUID();
    // Both calls reject on Android once the activity is destroyed.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
  openSettings: () => void Linking.openSettings(),
};
