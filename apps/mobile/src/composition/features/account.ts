import { HttpAccountRepository } from '@/features/account/data/http-account-repository';
import { AccountRepositoryContext } from '@/features/account/presentation/account-repository-context';
import { HttpPasskeyRepository } from '@/features/passkeys/data/http-passkey-repository';
import { PasskeyOffer } from '@/features/passkeys/presentation/components/passkey-offer';
import { PasskeyRepositoryContext } from '@/features/passkeys/presentation/passkey-repository-context';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

export const accountWiring: readonly FeatureWiring[] = [
  {
    Provider: createProvider(
      AccountRepositoryContext,
      ({ api }) => new HttpAccountRepository(api)
    ),
  },
  {
    Provider: createProvider(
      PasskeyRepositoryContext,
      ({ api, passkeyAuthenticator }) =>
        new HttpPasskeyRepository(api, passkeyAuthenticator)
    ),
    Dialog: PasskeyOffer,
  },
];
