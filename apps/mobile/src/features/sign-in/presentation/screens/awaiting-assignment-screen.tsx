import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect } from 'react';

import { AppButton, EmptyState, Screen } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';

/** A user without a role has no socket, so the profile is polled. */
const POLL_INTERVAL_MS = 5000;

export function AwaitingAssignmentScreen(): ReactNode {
  const { email } = useUser();
  const { clock, sessionStore } = useDependencies();
  const { refreshUser, signOut } = sessionStore.getState();
  useEffect(
    () => clock.scheduleInterval(refreshUser, POLL_INTERVAL_MS),
    [clock, refreshUser]
  );

  return (
    <Screen
      title={formatMessage('common.appName')}
      onRefresh={refreshUser}
      footer={
        <AppButton
          variant="secondary"
          label={formatMessage('common.signOut')}
          onPress={signOut}
        />
      }
    >
      <EmptyState
        icon={Hourglass}
        title={formatMessage('signIn.awaitingTitle')}
        message={formatMessage('signIn.awaitingMessage', { email })}
      />
    </Screen>
  );
}
