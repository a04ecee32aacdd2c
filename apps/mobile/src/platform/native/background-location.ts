import { delay } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Unsubscribe } from '@/core/adapters/system';

import { sharedSystem } from '../shared/shared-system';
import { createSerialQueue } from './serial-queue';

const TASK_NAME = 'share-train-position';
/**
 * In the background, Android runs JavaScript timers only during a task. Keeping
 * the task open this long lets Socket.IO's due timers fire.
 */
const TIMER_WINDOW_MS = 50;

type LocationListener = (location: Location.LocationObject) => void;

function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (sharedSystem.isInForeground()) return resolve();
    const stopWatching = sharedSystem.watchForeground((isInForeground) => {
      if (!isInForeground) return;
      stopWatching();
      resolve();
    });
  });
}

/**
 * Returns a subscribe function whose listeners share one location task. Call it
 * while the bundle loads, because the system can launch the app for the task.
 */
export function createBackgroundLocationWatcher(
  options: Location.LocationTaskOptions
): (listener: LocationListener) => Promise<Unsubscribe> {
  const listeners = new Set<LocationListener>();
  const runSerially = createSerialQueue();

  const stopUnusedTask = (): Promise<void> =>
    runSerially(async () => {
      if (listeners.size > 0) return;
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    });

  defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // The system restores the task of a terminated app.
      if (listeners.size === 0) return stopUnusedTask();
      if (error) return;
      for (const location of data.locations) {
        for (const listener of listeners) listener(location);
      }
      await delay(TIMER_WINDOW_MS);
    }
  );

  return async (listener) => {
    // Android refuses to start a foreground service from the background.
    await waitUntilForeground();
    await runSerially(async () => {
      if (listeners.size === 0) {
        await Location.startLocationUpdatesAsync(TASK_NAME, options);
      }
      listeners.add(listener);
    });
    return () => {
      listeners.delete(listener);
      stopUnusedTask().catch(console.warn);
    };
  };
}
