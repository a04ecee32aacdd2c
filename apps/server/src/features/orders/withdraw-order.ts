import type { DispatchOrder } from '@railhead/contracts';

import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { getLineOrder } from './load-orders.ts';
import { OrderReceiptEntity } from './order.entities.ts';
import { publishOrder } from './publish-order.ts';

/** Cancels the deadlines of an order that was just replaced or voided, and notifies its recipients. */
export async function withdrawOrder(
  transaction: LineTransaction,
  orderId: string
): Promise<DispatchOrder> {
  const { manager, lineId } = transaction;
  await manager.update(OrderReceiptEntity, { orderId }, { dueAt: null });
  const order = await getLineOrder(transaction, orderId);
  await publishOrder(transaction, 'order:changed', order);
  if (order.authorisesEntry) {
    transaction.publishEvent([getLineRoom(lineId)], 'line:changed', {});
  }
  return order;
}
