import { ORDER_VALIDITIES } from '@railhead/domain';
import { z } from 'zod';

import { instantSchema } from '../common/index.ts';
import { dispatchOrderSchema } from './orders.ts';

export const orderDocumentSchema = z.object({
  order: dispatchOrderSchema,
  lineName: z.string(),
  timeZone: z.string(),
  /** A PNG data URI of the seal that the order was issued with. */
  sealImageUri: z.string().nullable(),
  /** The public page that the QR code of a paper copy opens. */
  verificationUrl: z.string(),
});
export type OrderDocument = z.infer<typeof orderDocumentSchema>;

export const orderVerificationSchema = z.object({
  number: z.string(),
  issuedAt: instantSchema,
  valid: z.boolean(),
  status: z.enum(ORDER_VALIDITIES),
});
export type OrderVerification = z.infer<typeof orderVerificationSchema>;
