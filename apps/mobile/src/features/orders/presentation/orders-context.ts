import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { OrderRepository } from '../domain/order-repository';
import type { OrderInbox } from './stores/order-inbox';

export const [OrderRepositoryProvider, useOrderRepository] =
  createRequiredContext<OrderRepository>('OrderRepositoryProvider');

/** Provided for drivers only. */
export const [OrderInboxProvider, useOrderInbox] =
  createRequiredContext<OrderInbox>('OrderInboxProvider');
