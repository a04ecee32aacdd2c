import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';

import { extractPhoneNumber } from '../../domain/phone-number';

export function PlanContact({
  contact,
}: {
  readonly contact: string | null;
}): ReactNode {
  const { system } = useDependencies();
  if (contact === null) return null;

  const phoneNumber = extractPhoneNumber(contact);
  return (
    <ListRow
      icon={Phone}
      tone="primary"
      title={contact}
      subtitle={joinDetails(
        formatMessage('plan.contact'),
        phoneNumber && formatMessage('plan.call')
      )}
      onPress={
        phoneNumber ? () => system.dialPhoneNumber(phoneNumber) : undefined
      }
    />
  );
}
