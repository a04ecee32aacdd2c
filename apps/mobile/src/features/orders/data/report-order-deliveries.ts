import type { OrderReceipt } from '@railhead/contracts';

import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/core/realtime/app-socket';

import { getReceiptKey } from '../domain/queued-confirmations';

/**
 * Reports each order as delivered once it is on disk. A report that fails is
 * repeated at the next change of the line, which each heartbeat causes.
 */
export function reportOrderDeliveries({
  socket,
  lineSynchronizer,
}: Pick<UserDependencies, 'socket' | 'lineSynchronizer'>): Unsubscribe {
  const reportedKeys = new Set<string>();

  function reportDelivery(receipt: OrderReceipt): void {
    const key = getReceiptKey(receipt);
    if (receipt.status !== 'sent' || reportedKeys.has(key)) return;
    reportedKeys.add(key);
    socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('order:delivered', { orderId: receipt.orderId }, (error, reply) => {
        if (error || !reply.ok) reportedKeys.delete(key);
      });
  }

  function reportStoredOrders(): void {
    const { storedLine, connection } = lineSynchronizer.store.getState();
    if (connection !== 'live') return;
    storedLine?.orders
      .flatMap((order) => order.receipts)
      .forEach(reportDelivery);
  }

  reportStoredOrders();
  return lineSynchronizer.store.subscribe(reportStoredOrders);
}
