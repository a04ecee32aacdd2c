import { Image } from 'expo-image';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Column, FormScrollView, Notice } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { sizes, spacing } from '@/core/theme/theme';
import { useSafeAreaPadding } from '@/core/theme/use-safe-area-padding';

import type { SignInRepository } from '../../../domain/sign-in-repository';
import { CodeStep } from './_code-step';
import { EmailStep } from './_email-step';

const LOGO_ASSET: number = require('../../../../../../assets/images/splash-icon.png');
const LOGO_SIZE_PX = 72;

/** `children` are the other ways to sign in, shown below the email form. */
export function SignInScreen({
  repository,
  children,
}: PropsWithChildren<{ readonly repository: SignInRepository }>): ReactNode {
  const signOutReason = useStore(
    useDependencies().sessionStore,
    ({ state }) => state.status === 'signedOut' && state.reason
  );
  const safeAreaPadding = useSafeAreaPadding();
  const [step, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <Column fill style={safeAreaPadding}>
      <FormScrollView contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Image
            source={LOGO_ASSET}
            accessibilityLabel=""
            style={styles.logo}
          />
          <AppText variant="headline" role="heading">
            {formatMessage('common.appName')}
          </AppText>
          <AppText tone="neutral">{formatMessage('signIn.tagline')}</AppText>
        </Column>
        {signOutReason ? (
          <Notice tone="warning" message={signOutReason} />
        ) : null}
        {step.isCodeSent ? (
          <CodeStep
            repository={repository}
            email={step.email}
            onChangeEmail={() => setStep({ ...step, isCodeSent: false })}
          />
        ) : (
          <Column gap="md">
            <EmailStep
              repository={repository}
              initialEmail={step.email}
              onCodeSent={(email) => setStep({ email, isCodeSent: true })}
            />
            {children}
          </Column>
        )}
      </FormScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE_PX, height: LOGO_SIZE_PX },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.xl,
    padding: spacing.xl,
  },
});
