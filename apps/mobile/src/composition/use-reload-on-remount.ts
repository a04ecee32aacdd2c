import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';

let hasMounted = false;

/**
 * For the root component. Android can destroy the activity, as after a swipe from
 * Recents, and later mount the app again in the same process. expo-speech shuts
 * its engine down with the activity and restarts it only with a reload.
 */
export function useReloadOnRemount(): void {
  useEffect(() => {
    if (hasMounted && Platform.OS === 'android') void reloadAppAsync();
    hasMounted = true;
  }, []);
}
