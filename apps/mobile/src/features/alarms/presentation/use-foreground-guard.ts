import { useEffect } from 'react';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';

/**
 * The system suspends a crew's app in the background. While `isActive`, this
 * keeps the screen on and notifies a user who leaves the app.
 */
export function useForegroundGuard(isActive: boolean): void {
  const { system, notifier } = useDependencies();
  useEffect(() => {
    if (!isActive) return;
    const releaseWakeLock = system.acquireWakeLock();
    const unsubscribe = system.watchForeground((isInForeground) => {
      if (isInForeground) return;
      void notifier.showNotification({
        title: formatMessage('crewAlert.background'),
        body: formatMessage('crewAlert.backgroundDetail'),
      });
    });
    return () => {
      releaseWakeLock();
      unsubscribe();
    };
  }, [system, notifier, isActive]);
}
