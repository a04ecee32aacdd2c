import type { DispatchOrder } from '@railhead/contracts';
import { ORDER_CONFIRMATION_TIMEOUT_MS } from '@railhead/domain';
import { differenceBy } from 'es-toolkit/array';

import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';

import {
  createOrderAnnouncement,
  createOrderNotification,
} from './order-speech';
import type { OrderInbox } from './stores/order-inbox';

/**
 * Speaks the oldest order of `inbox` and repeats it until it leaves. An order
 * that arrives behind it gets only a tone and a notification.
 */
export function announceOrders(
  inbox: OrderInbox,
  { announcer, clock }: Pick<UserDependencies, 'announcer' | 'clock'>
): Unsubscribe {
  let cancelRepeat: Unsubscribe | undefined;

  function speakRepeatedly(order: DispatchOrder): void {
    const speakOrder = (): void =>
      announcer.addAnnouncement({
        ...createOrderAnnouncement(order),
        notification: createOrderNotification(order),
      });
    speakOrder();
    cancelRepeat = clock.scheduleInterval(
      speakOrder,
      ORDER_CONFIRMATION_TIMEOUT_MS
    );
  }

  const unsubscribe = inbox.store.subscribe(
    ({ orders }, { orders: previousOrders }) => {
      const [oldestOrder, ...waitingOrders] = orders;
      for (const { id } of differenceBy(
        previousOrders,
        orders,
        (order) => order.id
      )) {
        announcer.cancelAnnouncement(id);
      }
      if (oldestOrder?.id !== previousOrders[0]?.id) {
        cancelRepeat?.();
        if (oldestOrder) speakRepeatedly(oldestOrder);
      }
      for (const order of differenceBy(
        waitingOrders,
        previousOrders,
        ({ id }) => id
      )) {
        announcer.addAnnouncement({
          id: order.id,
          kind: 'order',
          notification: createOrderNotification(order),
        });
      }
    }
  );

  return () => {
    unsubscribe();
    cancelRepeat?.();
  };
}
