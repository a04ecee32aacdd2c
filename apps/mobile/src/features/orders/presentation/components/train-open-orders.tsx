import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText, Column, Section } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import { OrderRow } from './order-row';

/** The orders that the driver of `trainId` has not confirmed. */
export function TrainOpenOrders({
  trainId,
}: {
  readonly trainId: string;
}): ReactNode {
  const orders = useLiveLine((liveLine) => liveLine.orders)
    .map((order) => ({
      ...order,
      receipts: order.receipts.filter(
        (receipt) =>
          receipt.trainId === trainId && receipt.status !== 'confirmed'
      ),
    }))
    .filter((order) => order.receipts.length > 0);

  return (
    <Section title={formatMessage('orders.open')}>
      <Column>
        {orders.length === 0 && (
          <AppText variant="detail" tone="neutral">
            {formatMessage('orders.noneOpen')}
          </AppText>
        )}
        {orders.map((order) => (
          <OrderRow
            key={order.id}
            order={order}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        ))}
      </Column>
    </Section>
  );
}
