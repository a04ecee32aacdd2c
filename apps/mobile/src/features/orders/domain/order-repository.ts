import type {
  CreateOrder,
  DispatchOrder,
  OrderDocument,
  OrderQuery,
  Page,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export type OrderListQuery = Pick<
  OrderQuery,
  'search' | 'kind' | 'status' | 'cursor'
>;

export interface LoadedOrderDocument extends OrderDocument {
  /** Set on an offline copy: when the server last reported the status. */
  readonly cachedAt?: string;
}

/** When the server is unreachable, each read falls back to the copy on the device. */
export interface OrderRepository {
  createOrder(input: CreateOrder): AppResult<DispatchOrder>;
  /** Only the first unfiltered page is available offline. */
  listOrders(query: OrderListQuery): AppResult<Page<DispatchOrder>>;
  getOrder(orderId: string): AppResult<DispatchOrder>;
  getDocument(orderId: string): AppResult<LoadedOrderDocument>;
}
