import type { ReactNode } from 'react';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { AppFrame } from '@/core/navigation/app-frame';
import { HttpPasskeyRepository } from '@/features/passkeys/data/http-passkey-repository';
import { PasskeySignInButton } from '@/features/passkeys/presentation/components/passkey-sign-in-button';
import { HttpSignInRepository } from '@/features/sign-in/data/http-sign-in-repository';
import { SignInScreen } from '@/features/sign-in/presentation/screens/sign-in-screen';

export function SignInRoute(): ReactNode {
  const { publicApi, passkeyAuthenticator, SignInFooter } = useDependencies();
  return (
    <AppFrame>
      <SignInScreen repository={new HttpSignInRepository(publicApi)}>
        <PasskeySignInButton
          repository={
            new HttpPasskeyRepository(publicApi, passkeyAuthenticator)
          }
        />
        {SignInFooter && <SignInFooter />}
      </SignInScreen>
    </AppFrame>
  );
}
