import type { ReactNode } from 'react';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { AppFrame } from '@/core/navigation/app-frame';
import { HttpSignInRepository } from '@/features/sign-in/data/http-sign-in-repository';
import { SignInScreen } from '@/features/sign-in/presentation/screens/sign-in-screen';

export function SignInRoute(): ReactNode {
  const { publicApi, SignInFooter } = useDependencies();
  return (
    <AppFrame>
      <SignInScreen repository={new HttpSignInRepository(publicApi)}>
        {SignInFooter && <SignInFooter />}
      </SignInScreen>
    </AppFrame>
  );
}
