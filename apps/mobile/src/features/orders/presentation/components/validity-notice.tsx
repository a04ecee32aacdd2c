import type { DispatchOrder } from '@railhead/contracts';
import { getOrderValidity } from '@railhead/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppButton, Notice } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useTimedValue } from '@/core/time/use-now-ms';

/** States why `order` is no longer valid; empty while it is. */
export function ValidityNotice({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  const isExpired = useTimedValue(
    (nowMs) => getOrderValidity(order, nowMs) === 'expired'
  );
  const { voidedAt, replacedBy } = order;

  if (voidedAt) {
    return (
      <Notice
        tone="danger"
        message={formatMessage('orders.voidNotice', {
          time: formatLineTime(voidedAt, 'dateTime'),
        })}
      />
    );
  }
  if (replacedBy) {
    return (
      <Notice
        tone="warning"
        message={formatMessage('orders.replacedBy', {
          number: replacedBy.number,
        })}
      >
        <AppButton
          variant="text"
          label={formatMessage('orders.openCorrection')}
          onPress={() => router.push(`/order/${replacedBy.id}`)}
        />
      </Notice>
    );
  }
  return (
    isExpired && (
      <Notice tone="neutral" message={formatMessage('orders.expiredNotice')} />
    )
  );
}
