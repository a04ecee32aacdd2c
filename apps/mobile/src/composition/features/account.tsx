import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpAccountRepository } from '@/features/account/data/http-account-repository';
import { AccountRepositoryContext } from '@/features/account/presentation/account-repository-context';
import { HttpPasskeyRepository } from '@/features/passkeys/data/http-passkey-repository';
import { PasskeyOffer } from '@/features/passkeys/presentation/components/passkey-offer';
import { PasskeyRepositoryContext } from '@/features/passkeys/presentation/passkey-repository-context';

import type { FeatureWiring } from '../feature-wiring';

function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { api, passkeyAuthenticator } = useUserDependencies();
  const [repositories] = useState(() => ({
    account: new HttpAccountRepository(api),
    passkeys: new HttpPasskeyRepository(api, passkeyAuthenticator),
  }));
  return (
    <AccountRepositoryContext value={repositories.account}>
      <PasskeyRepositoryContext value={repositories.passkeys}>
        {children}
      </PasskeyRepositoryContext>
    </AccountRepositoryContext>
  );
}

export const accountWiring: readonly FeatureWiring[] = [
  { Provider: AccountProvider, Dialog: PasskeyOffer },
];
