import { RECEIPT_STATUSES } from '@railhead/domain';
import { z } from 'zod';

import { idSchema, instantSchema } from '../common/index.ts';

export const orderReceiptSchema = z.object({
  orderId: idSchema,
  trainId: idSchema,
  /** The code of the train when the order was issued. */
  trainCode: z.string(),
  status: z.enum(RECEIPT_STATUSES),
  deliveredAt: instantSchema.nullable(),
  confirmedAt: instantSchema.nullable(),
  confirmedBy: idSchema.nullable(),
  confirmerName: z.string().nullable(),
  /** Set when the confirmation deadline passed without a confirmation. */
  overdueAt: instantSchema.nullable(),
  /** Set when a dispatcher acknowledged the overdue alert. */
  overdueAcknowledgedAt: instantSchema.nullable(),
});
export type OrderReceipt = z.infer<typeof orderReceiptSchema>;

export const orderReferenceSchema = z.object({ orderId: idSchema });
export type OrderReference = z.infer<typeof orderReferenceSchema>;

export const createReceiptSchema = orderReferenceSchema.extend({
  trainId: idSchema,
  status: z.enum(['delivered', 'confirmed'], 'Choose delivered or confirmed.'),
  occurredAt: instantSchema.optional(),
});
export type CreateReceipt = z.infer<typeof createReceiptSchema>;
