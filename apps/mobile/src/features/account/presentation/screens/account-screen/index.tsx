import type { ReactNode } from 'react';

import { Column, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { PasskeySection } from '@/features/passkeys/presentation/components/passkey-section';

import { ContactRow } from './_contact-row';
import { ProfileCard } from './_profile-card';
import { SignOutButton } from './_sign-out-button';
import { UnsentItemsRow } from './_unsent-items-row';

export function AccountScreen(): ReactNode {
  return (
    <Screen title={formatMessage('common.account')} footer={<SignOutButton />}>
      <ProfileCard />
      <Column>
        <ContactRow />
        <UnsentItemsRow />
      </Column>
      <PasskeySection />
    </Screen>
  );
}
