import type { DispatchOrder } from '@railhead/contracts';
import { formatChainageRange } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';

import type { StatusSummary } from './order-status';

/** Describes the earlier order, the zone and the plan that `order` refers to. */
export function listOrderLinks({
  supersedesNumber,
  zoneLimits,
  planLimits,
  authorisesEntry,
}: DispatchOrder): StatusSummary[] {
  const links: StatusSummary[] = [];
  if (supersedesNumber) {
    links.push({
      tone: 'warning',
      label: formatMessage('orders.replaces', { number: supersedesNumber }),
    });
  }
  if (zoneLimits) {
    links.push({
      tone: 'danger',
      label: formatMessage('orders.zone', {
        range: formatChainageRange(zoneLimits),
      }),
    });
  }
  if (planLimits) {
    links.push({
      tone: 'warning',
      label: formatMessage(authorisesEntry ? 'orders.entry' : 'orders.plan', {
        range: formatChainageRange(planLimits),
      }),
    });
  }
  return links;
}
