import { z } from 'zod';

import {
  type Acknowledgement,
  idSchema,
  instantSchema,
} from '../common/index.ts';

export const orderReceiptSchema = z.object({
  orderId: idSchema,
  trainId: idSchema,
  status: z.enum(['sent', 'delivered', 'confirmed']),
  deliveredAt: instantSchema.nullable(),
  confirmedAt: instantSchema.nullable(),
  confirmedBy: idSchema.nullable(),
  /** Set when the confirmation deadline passed without a confirmation. */
  overdueAt: instantSchema.nullable(),
});
export type OrderReceipt = z.infer<typeof orderReceiptSchema>;

export const dispatchOrderSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  number: z.string(),
  kind: z.enum(['construction', 'running']),
  text: z.string(),
  issuedBy: idSchema,
  issuedAt: instantSchema,
  planId: idSchema.nullable(),
  zoneId: idSchema.nullable(),
  unitId: idSchema.nullable(),
  sealApplied: z.boolean(),
  /** The order authorises its recipients to enter the work site of `planId`. */
  authorisesEntry: z.boolean(),
  supersedesOrderId: idSchema.nullable(),
  replacedBy: z.object({ id: idSchema, number: z.string() }).nullable(),
  voidedAt: instantSchema.nullable(),
  receipts: z.array(orderReceiptSchema),
});
export type DispatchOrder = z.infer<typeof dispatchOrderSchema>;

export const orderReferenceSchema = z.object({ orderId: idSchema });
export type OrderReference = z.infer<typeof orderReferenceSchema>;

export interface OrderChanges {
  'order:new': { readonly order: DispatchOrder };
  /** The order was replaced or voided. */
  'order:changed': { readonly order: DispatchOrder };
  'order:status': { readonly receipt: OrderReceipt };
  'order:overdue': { readonly receipt: OrderReceipt };
}

type ReceiptEvent = (
  reference: OrderReference,
  acknowledge: (reply: Acknowledgement) => void
) => void;

export interface OrderClientEvents {
  'order:delivered': ReceiptEvent;
  'order:confirm': ReceiptEvent;
}
