import {
  createPageSchema,
  type DispatchOrder,
  dispatchOrderSchema,
  instantSchema,
  type OrderDocument,
  orderDocumentSchema,
  type Page,
} from '@railhead/contracts';
import { isOrderWithdrawn } from '@railhead/domain';
import { z } from 'zod';

import type { KeyValueStorage } from '@/core/adapters/storage';
import { readCachedJson } from '@/core/storage/read-cached-json';

import type { LoadedOrderDocument } from '../domain/order-repository';

export const orderPageSchema = createPageSchema(dispatchOrderSchema);
const cachedDocumentSchema = orderDocumentSchema
  .omit({ sealImageUri: true })
  .extend({ cachedAt: instantSchema });

/** One user's offline copies. A seal is stored once for all the documents that carry it. */
export class OrderCache {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  writeRegister(page: Page<DispatchOrder>): Promise<void> {
    return this.writeEntry('register', page);
  }

  readRegister(): Promise<Page<DispatchOrder> | null> {
    return this.readEntry('register', orderPageSchema);
  }

  async writeDocument(
    { sealImageUri, ...document }: OrderDocument,
    cachedAt: string
  ): Promise<void> {
    const { id, sealVersion } = document.order;
    if (sealImageUri)
      await this.writeEntry(`seal-${sealVersion}`, sealImageUri);
    await this.writeEntry(id, { ...document, cachedAt });
  }

  async readDocument(orderId: string): Promise<LoadedOrderDocument | null> {
    const document = await this.readEntry(orderId, cachedDocumentSchema);
    const order = await this.readOrder(orderId);
    if (!document || !order) return null;

    const sealImageUri = await this.readEntry(
      `seal-${order.sealVersion}`,
      z.string()
    );
    if (order.sealApplied && !sealImageUri) return null;
    return { ...document, order, sealImageUri };
  }

  /** Voiding and correction are final, so a copy that records either is the newer one. */
  async readOrder(orderId: string): Promise<DispatchOrder | null> {
    const documentOrder = (await this.readEntry(orderId, cachedDocumentSchema))
      ?.order;
    if (documentOrder && isOrderWithdrawn(documentOrder)) return documentOrder;
    const register = await this.readRegister();
    return (
      register?.items.find(({ id }) => id === orderId) ?? documentOrder ?? null
    );
  }

  private writeEntry(name: string, value: unknown): Promise<void> {
    return this.storage.writeItem(this.getKey(name), JSON.stringify(value));
  }

  private readEntry<Value>(
    name: string,
    schema: z.ZodType<Value>
  ): Promise<Value | null> {
    return readCachedJson(this.storage, this.getKey(name), schema);
  }

  private getKey(name: string): string {
    return `${this.keyPrefix}:${name}`;
  }
}
