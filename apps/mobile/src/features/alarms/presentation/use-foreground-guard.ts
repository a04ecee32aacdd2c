import { useEffect } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';

const ANNOUNCEMENT_ID = 'warnings-paused';

/**
 * The system suspends a crew's app in the background. While `isActive`, this
 * keeps the screen on and warns a user who locks it or leaves the app. The
 * warning is also spoken, because notifications can be refused or silenced.
 */
export function useForegroundGuard(isActive: boolean): void {
  const { system, announcer } = useUserDependencies();
  useEffect(() => {
    if (!isActive) return;
    const releaseWakeLock = system.acquireWakeLock();
    const title = formatMessage('crewAlert.background');
    const body = formatMessage('crewAlert.backgroundDetail');
    const unsubscribe = system.watchForeground((isInForeground) => {
      if (isInForeground) return announcer.cancelAnnouncement(ANNOUNCEMENT_ID);
      announcer.addAnnouncement({
        id: ANNOUNCEMENT_ID,
        kind: 'warning',
        speechText: `${title}. ${body}`,
        notification: { title, body },
      });
    });
    return () => {
      releaseWakeLock();
      unsubscribe();
    };
  }, [system, announcer, isActive]);
}
