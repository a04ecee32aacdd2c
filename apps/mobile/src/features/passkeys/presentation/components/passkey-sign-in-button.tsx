import { noop } from 'es-toolkit/function';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { AppButton, Notice } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { PasskeyRepository } from '../../domain/passkey-repository';

export function PasskeySignInButton({
  repository,
}: {
  readonly repository: PasskeyRepository;
}): ReactNode {
  const { passkeyAuthenticator, sessionStore } = useDependencies();
  const signIn = useApiMutation({
    sendWrite: () => repository.createSession(),
    onSuccess: (session) => {
      if (session)
        void sessionStore.getState().startSession(session, 'passkey');
    },
    onError: noop,
  });

  if (!passkeyAuthenticator.isSupported()) return null;
  return (
    <>
      <AppButton
        variant="secondary"
        icon={KeyRound}
        label={formatMessage('passkeys.signIn')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
    </>
  );
}
