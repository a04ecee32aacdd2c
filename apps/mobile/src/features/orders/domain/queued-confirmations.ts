import type {
  CreateReceipt,
  DispatchOrder,
  OrderReceipt,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';
import type { Outbox } from '@/core/outbox/outbox';
import type { OutboxItem } from '@/core/outbox/outbox-item';

export const CONFIRMATION_ITEM_KIND = 'order-confirmation';

/** Includes the train, because a driver can move to another recipient of the same order. */
export function getReceiptKey({ orderId, trainId }: OrderReceipt): string {
  return `${orderId}:${trainId}`;
}

/** A confirmation that the server refused does not count. */
export function isConfirmationQueued(
  order: DispatchOrder,
  items: readonly OutboxItem[]
): boolean {
  const receiptKeys = order.receipts.map(getReceiptKey);
  return items.some(
    ({ recordId, status }) =>
      status !== 'rejected' && receiptKeys.includes(recordId)
  );
}

/** `order` is the terminal's copy, whose only receipt is that of its own train. */
export function enqueueConfirmation(
  outbox: Outbox,
  order: DispatchOrder,
  occurredAt: string
): AppResult<OutboxItem> {
  const [receipt] = order.receipts;
  if (!receipt)
    throw new Error(`order.receipts is empty for order ${order.id}`);

  const recordId = getReceiptKey(receipt);
  const body: CreateReceipt = {
    orderId: order.id,
    trainId: receipt.trainId,
    status: 'confirmed',
    occurredAt,
  };
  return outbox.enqueueItem({
    kind: CONFIRMATION_ITEM_KIND,
    recordId,
    title: formatMessage('receipt.outboxTitle', { number: order.number }),
    request: { method: 'POST', path: '/receipts', body },
    replacesItemId: outbox.store
      .getState()
      .items.find((item) => item.recordId === recordId)?.id,
  });
}
