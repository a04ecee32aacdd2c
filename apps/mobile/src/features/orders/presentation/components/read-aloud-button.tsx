import type { DispatchOrder } from '@railhead/contracts';
import { isOrderWithdrawn } from '@railhead/domain';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { RoundButton } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';

import { createOrderAnnouncement } from '../order-speech';

/** Absent for a replaced or void order, which must not be heard as valid. */
export function ReadAloudButton({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const { announcer } = useUserDependencies();
  if (isOrderWithdrawn(order)) return null;
  return (
    <RoundButton
      icon={Volume2}
      label={formatMessage('orders.readAloud')}
      onPress={() => announcer.addAnnouncement(createOrderAnnouncement(order))}
    />
  );
}
