import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { AppButton } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useLineSync } from '@/core/live-line/use-live-line';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { listCheckedInSites } from '@/features/alarms/domain/crew-status';

export function SignOutButton(): ReactNode {
  const { user, sessionStore } = useUserDependencies();
  const requestConfirmation = useConfirmation();
  const count = useOutboxItems().length;
  const isCheckedIn = useLineSync(
    ({ liveLine }) =>
      listCheckedInSites(liveLine?.workSites ?? [], user.unitId).length > 0
  );

  const confirmSignOut = (): void => {
    const sentences = [
      formatMessage(
        user.role === 'driver'
          ? 'account.signOutDriverMessage'
          : 'account.signOutMessage'
      ),
    ];
    if (isCheckedIn)
      sentences.unshift(formatMessage('account.signOutCrewMessage'));
    if (count > 0) {
      sentences.push(formatMessage('account.signOutUnsentMessage', { count }));
    }
    requestConfirmation({
      title: formatMessage('account.signOutTitle'),
      message: sentences.join(' '),
      confirmLabel: formatMessage('account.confirmSignOut'),
      isDestructive: true,
      onConfirm: sessionStore.getState().signOut,
    });
  };

  return (
    <AppButton
      variant="dangerTint"
      icon={LogOut}
      label={formatMessage('common.signOut')}
      onPress={confirmSignOut}
    />
  );
}
