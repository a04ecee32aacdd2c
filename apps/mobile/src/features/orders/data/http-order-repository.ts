import {
  type CreateOrder,
  type DispatchOrder,
  dispatchOrderSchema,
  orderDocumentSchema,
  type Page,
} from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { HttpStatusCode } from 'axios';
import { err, ok, ResultAsync } from 'neverthrow';

import type { ApiClient } from '@/core/api/api-client';
import {
  ApiError,
  type AppError,
  type AppResult,
} from '@/core/errors/app-error';

import type {
  LoadedOrderDocument,
  OrderListQuery,
  OrderRepository,
} from '../domain/order-repository';
import { type OrderCache, orderPageSchema } from './order-cache';

interface HttpOrderRepositoryOptions {
  readonly api: ApiClient;
  readonly cache: OrderCache;
  readonly getServerNowMs: () => number;
}

/** A refusal stands. Any other failure yields the offline copy, if there is one. */
function recoverFromCache<Value>(
  error: AppError,
  readCopy: () => Promise<Value | null>
): AppResult<Value> {
  const isRefusal =
    error instanceof ApiError &&
    error.status < HttpStatusCode.InternalServerError;
  return ResultAsync.fromSafePromise(readCopy()).andThen((copy) =>
    copy === null || isRefusal ? err(error) : ok(copy)
  );
}

export class HttpOrderRepository implements OrderRepository {
  constructor(private readonly options: HttpOrderRepositoryOptions) {}

  createOrder(input: CreateOrder): AppResult<DispatchOrder> {
    return this.options.api.sendRequest({
      method: 'POST',
      path: '/orders',
      body: input,
      responseSchema: dispatchOrderSchema,
    });
  }

  listOrders(query: OrderListQuery): AppResult<Page<DispatchOrder>> {
    const { api, cache } = this.options;
    const result = api.getJson('/orders', orderPageSchema, query);
    if (Object.values(query).some(Boolean)) return result;
    return result
      .andTee((page) => cache.writeRegister(page))
      .orElse((error) => recoverFromCache(error, () => cache.readRegister()));
  }

  getOrder(orderId: string): AppResult<DispatchOrder> {
    const { api, cache } = this.options;
    return api
      .getJson(`/orders/${orderId}`, dispatchOrderSchema)
      .orElse((error) =>
        recoverFromCache(error, () => cache.readOrder(orderId))
      );
  }

  getDocument(orderId: string): AppResult<LoadedOrderDocument> {
    const { api, cache, getServerNowMs } = this.options;
    return api
      .getJson(`/orders/${orderId}/document`, orderDocumentSchema)
      .andTee((document) =>
        cache.writeDocument(document, toIsoInstant(getServerNowMs()))
      )
      .orElse((error) =>
        recoverFromCache(error, () => cache.readDocument(orderId))
      );
  }
}
