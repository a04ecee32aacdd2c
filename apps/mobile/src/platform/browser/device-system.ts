import type { DeviceSystem, Unsubscribe } from '@/core/adapters/system';

import { sharedSystem } from '../shared/shared-system';

/** A version 4 UUID. `crypto.randomUUID` is missing on a plain-HTTP origin. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => {
    const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (byte % 16).toString(16);
  });
}

/** Resolves with null on a plain-HTTP origin or when the browser refuses. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

function acquireWakeLock(): Unsubscribe {
  let request = requestWakeLock();
  // The browser releases the lock whenever the page is hidden.
  const stopWatching = sharedSystem.watchForeground((isInForeground) => {
    if (isInForeground) request = requestWakeLock();
  });
  return () => {
    stopWatching();
    void request.then((wakeLock) => wakeLock?.release());
  };
}

export const deviceSystem: DeviceSystem = {
  ...sharedSystem,
  createUuid,
  acquireWakeLock,
};
