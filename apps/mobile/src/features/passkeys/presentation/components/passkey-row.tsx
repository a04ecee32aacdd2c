import type { Passkey } from '@railhead/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ListRow, RoundButton } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { formatTime } from '@/core/i18n/format-time';
import { useLineSync } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { usePasskeyRepository } from '../passkey-repository-context';

function formatUsage(
  { createdAt, lastUsedAt }: Passkey,
  timeZone: string
): string {
  const createdOn = formatTime(createdAt, timeZone, 'dateWithYear');
  if (!lastUsedAt) return formatMessage('passkeys.addedOn', { createdOn });
  const usedOn = formatTime(lastUsedAt, timeZone, 'dateWithYear');
  return formatMessage('passkeys.addedAndUsedOn', { createdOn, usedOn });
}

export function PasskeyRow({
  passkey,
}: {
  readonly passkey: Passkey;
}): ReactNode {
  const { name } = passkey;
  const { system } = useDependencies();
  const repository = usePasskeyRepository();
  const requestConfirmation = useConfirmation();
  const lineTimeZone = useLineSync(({ liveLine }) => liveLine?.line.timeZone);
  const removal = useApiMutation({
    sendWrite: (id: string, idempotencyKey) =>
      repository.removePasskey(id, idempotencyKey),
  });

  const confirmRemoval = (): void =>
    requestConfirmation({
      title: formatMessage('passkeys.removeTitle'),
      message: formatMessage('passkeys.removeMessage', { name }),
      confirmLabel: formatMessage('passkeys.remove'),
      isDestructive: true,
      onConfirm: () => removal.mutate(passkey.id),
    });

  return (
    <ListRow
      icon={KeyRound}
      tone="primary"
      title={name}
      subtitle={formatUsage(passkey, lineTimeZone ?? system.getTimeZone())}
      trailing={
        <RoundButton
          icon={Trash2}
          label={formatMessage('passkeys.removeNamed', { name })}
          isDisabled={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
