import type { ReactNode } from 'react';

import { AppButton } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { usePasskeyRepository } from '../passkey-repository-context';

interface AddPasskeyButtonProps {
  readonly variant: 'primary' | 'secondary';
  readonly onAdded?: () => void;
}

export function AddPasskeyButton({
  variant,
  onAdded,
}: AddPasskeyButtonProps): ReactNode {
  const repository = usePasskeyRepository();
  const showMessage = useSnackbar();
  const registration = useApiMutation({
    sendWrite: () => repository.addPasskey(),
    onSuccess: (passkey) => {
      if (!passkey) return;
      showMessage(formatMessage('passkeys.added'));
      onAdded?.();
    },
  });

  return (
    <AppButton
      variant={variant}
      label={formatMessage('passkeys.add')}
      isLoading={registration.isPending}
      onPress={registration.mutate}
    />
  );
}
