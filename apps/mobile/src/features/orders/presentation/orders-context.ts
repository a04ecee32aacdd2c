import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { OrderRepository } from '../domain/order-repository';
import type { OrderInbox } from './stores/order-inbox';

export const [OrderRepositoryContext, useOrderRepository] =
  createRequiredContext<OrderRepository>('OrderRepositoryContext');

/** Provided for drivers only. */
export const [OrderInboxContext, useOrderInbox] =
  createRequiredContext<OrderInbox>('OrderInboxContext');
