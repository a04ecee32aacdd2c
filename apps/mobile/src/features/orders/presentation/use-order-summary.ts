import type { DispatchOrder } from '@railhead/contracts';
import { MS_PER_MINUTE } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { useNowMs } from '@/core/time/use-now-ms';

import {
  CONFIRMATION_ITEM_KIND,
  isConfirmationQueued,
} from '../domain/queued-confirmations';
import { type StatusSummary, summarizeOrder } from './order-status';

/** The status of `order`, including a confirmation that is still in this device's outbox. */
export function useOrderSummary(order: DispatchOrder): StatusSummary {
  const outboxItems = useOutboxItems(CONFIRMATION_ITEM_KIND);
  const nowMs = useNowMs(MS_PER_MINUTE);
  if (!order.replacedBy && isConfirmationQueued(order, outboxItems)) {
    return { label: formatMessage('receipt.queued'), tone: 'warning' };
  }
  return summarizeOrder(order, nowMs);
}
