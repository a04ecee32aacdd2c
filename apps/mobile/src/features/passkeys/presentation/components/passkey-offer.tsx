import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppDialog, AppText } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';

import { AddPasskeyButton } from './add-passkey-button';

/** Shown after a user's first sign-in by code on this device. */
export function PasskeyOffer(): ReactNode {
  const { user, sessionStore, keyValueStorage, passkeyAuthenticator } =
    useUserDependencies();
  const isCodeSignIn = useStore(
    sessionStore,
    ({ state }) => state.status === 'signedIn' && state.origin === 'code'
  );
  const [isOpen, setIsOpen] = useState(false);
  const answeredKey = `passkey-offer-answered:${user.id}`;

  useEffect(() => {
    if (!isCodeSignIn || !passkeyAuthenticator.isSupported()) return;
    void keyValueStorage
      .readItem(answeredKey)
      .then((answer) => setIsOpen(answer === null));
  }, [isCodeSignIn, passkeyAuthenticator, keyValueStorage, answeredKey]);

  const closeOffer = (): void => {
    setIsOpen(false);
    void keyValueStorage.writeItem(answeredKey, 'true');
  };

  if (!isOpen) return null;
  return (
    <AppDialog
      title={formatMessage('passkeys.offerTitle')}
      dismissLabel={formatMessage('passkeys.notNow')}
      action={<AddPasskeyButton variant="primary" onAdded={closeOffer} />}
      onDismiss={closeOffer}
    >
      <AppText>{formatMessage('passkeys.description')}</AppText>
      <AppText variant="detail" tone="neutral">
        {formatMessage('passkeys.offerCaution')}
      </AppText>
    </AppDialog>
  );
}
