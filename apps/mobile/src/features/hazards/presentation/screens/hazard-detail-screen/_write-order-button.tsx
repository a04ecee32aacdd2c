import type { ProtectionZone } from '@railhead/contracts';
import { isTrainAffected } from '@railhead/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppButton } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { resolveLiveOccupancy } from '@/features/alarms/domain/live-occupancy';
import { formatTemplate } from '@/features/orders/presentation/order-templates';

interface WriteOrderButtonProps {
  readonly zone: ProtectionZone;
  readonly variant?: 'secondary';
}

/** Starts an order to the trains that `zone` affects; for a lifted zone, one that reopens the line. */
export function WriteOrderButton({
  zone,
  variant,
}: WriteOrderButtonProps): ReactNode {
  const { lineSynchronizer } = useUserDependencies();
  const liveLine = useLiveLine((current) => current);

  const composeOrder = (): void => {
    const { trains } = resolveLiveOccupancy(
      liveLine,
      lineSynchronizer.getServerNowMs()
    );
    const trainIds = trains
      .filter((train) => isTrainAffected(train, zone))
      .map((train) => train.id);
    router.push({
      pathname: '/order/new',
      params: {
        zoneId: zone.id,
        trainIds: trainIds.join(','),
        text: zone.active ? '' : formatTemplate('reopened', zone),
      },
    });
  };

  return (
    <AppButton
      variant={variant}
      label={formatMessage('hazard.zone.writeOrder')}
      onPress={composeOrder}
    />
  );
}
