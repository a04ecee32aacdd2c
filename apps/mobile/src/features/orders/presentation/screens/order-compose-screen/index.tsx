import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenLoader } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import { useOrder } from '../../order-queries';
import { OrderForm } from './_order-form';

/** The entry authorisation is not copied: continuing it must be a decision. */
function CorrectionForm({
  originalId,
}: {
  readonly originalId: string;
}): ReactNode {
  const query = useOrder(originalId);
  return (
    <ScreenLoader
      title={formatMessage('orderCompose.correctionTitle')}
      query={query}
    >
      {(original) => (
        <OrderForm
          original={original}
          initialValues={{
            trainIds: [],
            text: original.text,
            zoneId: original.zoneId,
            planId: original.planId,
            supersedesOrderId: originalId,
          }}
        />
      )}
    </ScreenLoader>
  );
}

export function OrderComposeScreen(): ReactNode {
  const {
    trainIds = '',
    text = '',
    zoneId,
    planId,
    supersedesOrderId,
  } = useLocalSearchParams<{
    trainIds?: string;
    text?: string;
    zoneId?: string;
    planId?: string;
    supersedesOrderId?: string;
  }>();
  const activeTrainIds = useLiveLine(({ trains }) =>
    trains.map((train) => train.id)
  );
  if (supersedesOrderId)
    return <CorrectionForm originalId={supersedesOrderId} />;
  return (
    <OrderForm
      initialValues={{
        trainIds: trainIds
          .split(',')
          .filter((id) => activeTrainIds.includes(id)),
        text,
        zoneId: zoneId || null,
        planId: planId || null,
      }}
    />
  );
}
