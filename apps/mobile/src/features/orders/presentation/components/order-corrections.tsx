import { getOrderValidity, MS_PER_MINUTE } from '@railhead/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppButton, AppText, Notice } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useNowMs } from '@/core/time/use-now-ms';

import { useOrders } from '../order-queries';

/** A unit's valid corrections, because its crew may hold the original on paper. */
export function OrderCorrections(): ReactNode {
  const nowMs = useNowMs(MS_PER_MINUTE);
  const { data: orders = [] } = useOrders();

  return orders.map(
    (order) =>
      order.supersedesNumber !== null &&
      getOrderValidity(order, nowMs) === 'valid' && (
        <Notice
          key={order.id}
          tone="warning"
          message={formatMessage('orders.corrected', {
            number: order.supersedesNumber,
          })}
        >
          <AppText variant="detail" numberOfLines={3}>
            {order.text}
          </AppText>
          <AppButton
            variant="text"
            label={formatMessage('orders.openCorrection')}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        </Notice>
      )
  );
}
