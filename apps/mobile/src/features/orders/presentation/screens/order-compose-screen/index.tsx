import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import { useOrder } from '../../use-order-queries';
import { OrderForm } from './_order-form';

/** The entry authorisation is not copied: continuing it must be a decision. */
function CorrectionForm({
  originalId,
}: {
  readonly originalId: string;
}): ReactNode {
  const query = useOrder(originalId);
  if (!query.data) {
    return (
      <Screen title={formatMessage('orderCompose.correctionTitle')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { text, zoneId, planId } = query.data;
  return (
    <OrderForm
      original={query.data}
      initialValues={{
        trainIds: [],
        text,
        zoneId,
        planId,
        supersedesOrderId: originalId,
      }}
    />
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
