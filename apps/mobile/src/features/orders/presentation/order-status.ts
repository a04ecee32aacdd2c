import type { DispatchOrder, OrderReceipt } from '@railhead/contracts';
import { getOrderValidity, isReceiptOverdue } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import type { Tone } from '@/core/theme/theme';

export interface StatusSummary {
  readonly label: string;
  readonly tone: Tone;
}

/** The most urgent state among `receipts`. */
export function summarizeReceipts(
  receipts: readonly OrderReceipt[]
): StatusSummary {
  if (receipts.some(isReceiptOverdue)) {
    return { label: formatMessage('receipt.overdue'), tone: 'danger' };
  }
  if (receipts.some(({ status }) => status === 'sent')) {
    return { label: formatMessage('receipt.undelivered'), tone: 'warning' };
  }
  const totalCount = receipts.length;
  const confirmedCount = receipts.filter(
    ({ status }) => status === 'confirmed'
  ).length;
  if (confirmedCount === totalCount) {
    return { label: formatMessage('receipt.confirmed'), tone: 'primary' };
  }
  const messageId =
    confirmedCount === 0 ? 'receipt.delivered' : 'receipt.confirmedCount';
  return {
    label: formatMessage(messageId, { confirmedCount, totalCount }),
    tone: 'warning',
  };
}

export function summarizeOrder(
  order: DispatchOrder,
  nowMs: number
): StatusSummary {
  const validity = getOrderValidity(order, nowMs);
  const isValid = validity === 'valid';
  if (isValid && order.receipts.length > 0)
    return summarizeReceipts(order.receipts);
  return {
    label: formatMessage(`orders.validity.${validity}`),
    tone: isValid ? 'primary' : 'neutral',
  };
}
