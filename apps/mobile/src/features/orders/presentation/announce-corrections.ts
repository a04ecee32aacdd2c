import type { ServerEvents } from '@railhead/contracts';

import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';

import {
  createOrderAnnouncement,
  createOrderNotification,
} from './order-speech';

/** Speaks each correction to the unit whose order it replaces. */
export function announceCorrections({
  socket,
  announcer,
}: Pick<UserDependencies, 'socket' | 'announcer'>): Unsubscribe {
  function handleNewOrder({ order }: ServerEvents['order:new']): void {
    if (order.supersedesNumber === null) return;
    announcer.addAnnouncement({
      ...createOrderAnnouncement(order),
      notification: createOrderNotification(order),
    });
  }

  socket.on('order:new', handleNewOrder);
  return () => void socket.off('order:new', handleNewOrder);
}
