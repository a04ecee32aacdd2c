import type { DispatchOrder } from '@railhead/contracts';

import {
  type ApiQuery,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from '@/core/queries/use-api-query';

import type {
  LoadedOrderDocument,
  OrderListQuery,
} from '../domain/order-repository';
import { useOrderRepository } from './orders-context';

const ORDER_EVENTS = [
  'order:new',
  'order:changed',
  'order:status',
  'order:overdue',
] as const;

export function useOrders(
  filter: Omit<OrderListQuery, 'cursor'> = {}
): PagedQuery<DispatchOrder> {
  const repository = useOrderRepository();
  return usePagedQuery({
    queryKey: ['orders', 'register', filter],
    loadPage: (cursor) => repository.listOrders({ ...filter, cursor }),
    keepsPreviousItems: filter.search !== undefined,
    refreshOn: ORDER_EVENTS,
  });
}

export function useOrder(orderId: string): ApiQuery<DispatchOrder> {
  const repository = useOrderRepository();
  return useApiQuery({
    queryKey: ['orders', orderId],
    loadData: () => repository.getOrder(orderId),
    refreshOn: ORDER_EVENTS,
  });
}

export function useOrderDocument(
  orderId: string
): ApiQuery<LoadedOrderDocument> {
  const repository = useOrderRepository();
  return useApiQuery({
    queryKey: ['order-documents', orderId],
    loadData: () => repository.getDocument(orderId),
    refreshOn: ['order:changed'],
  });
}
