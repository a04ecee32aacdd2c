import type { DispatchOrder } from '@railhead/contracts';
import { formatChainageRange } from '@railhead/domain';
import type { ReactNode } from 'react';

import { Row, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

/** Pills for the order, zone and plan that `order` refers to. */
export function OrderLinks({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const { supersedesNumber, zoneLimits, planLimits, authorisesEntry } = order;
  if (!supersedesNumber && !zoneLimits && !planLimits) return null;
  return (
    <Row wrap>
      {supersedesNumber ? (
        <StatusPill
          tone="neutral"
          label={formatMessage('orders.replaces', { number: supersedesNumber })}
        />
      ) : null}
      {zoneLimits && (
        <StatusPill
          tone="danger"
          label={formatMessage('orders.zone', {
            range: formatChainageRange(zoneLimits),
          })}
        />
      )}
      {planLimits && (
        <StatusPill
          tone="warning"
          label={formatMessage(
            authorisesEntry ? 'orders.entry' : 'orders.plan',
            { range: formatChainageRange(planLimits) }
          )}
        />
      )}
    </Row>
  );
}
