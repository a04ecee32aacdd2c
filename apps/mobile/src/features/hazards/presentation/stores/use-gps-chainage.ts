import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useLine } from '@/core/live-line/use-live-line';

import { createGpsChainageStore, type GpsState } from './gps-chainage-store';

/** Uses the receiver only while the calling screen is in front. */
export function useGpsChainage(): GpsState {
  const dependencies = useDependencies();
  const line = useLine();
  const store = useMemo(
    () => createGpsChainageStore(dependencies, line),
    [dependencies, line]
  );
  const { state, startWatching } = useStore(store);

  useFocusEffect(
    useCallback(() => {
      let stopWatching = startWatching();
      // In the background, the user may have moved or changed the permission.
      const stopWatchingForeground = dependencies.system.watchForeground(
        (isInForeground) => {
          if (!isInForeground) return;
          stopWatching();
          stopWatching = startWatching();
        }
      );
      return () => {
        stopWatchingForeground();
        stopWatching();
      };
    }, [dependencies, startWatching])
  );

  return state;
}
