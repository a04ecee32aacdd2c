import { z } from 'zod';

import {
  BYTES_PER_MB,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  kmSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  trackSchema,
} from '../common/index.ts';
import { protectionZoneSchema } from '../zones/index.ts';

export const MAX_HAZARD_PHOTO_COUNT = 5;
export const MAX_HAZARD_PHOTO_SIZE_BYTES = 10 * BYTES_PER_MB;
const MAX_HAZARD_TEXT_LENGTH = 2000;

export const HAZARD_RISKS = ['low', 'medium', 'high'] as const;
const riskSchema = z.enum(HAZARD_RISKS, 'Choose a risk level.');
export type HazardRisk = z.infer<typeof riskSchema>;

const statusSchema = z.enum(['open', 'zoned', 'closed']);
export type HazardStatus = z.infer<typeof statusSchema>;

export const hazardSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  reporterId: idSchema,
  reporterName: z.string(),
  /** `radio` when a dispatcher entered the report for a caller. */
  source: z.enum(['inspector', 'radio']),
  callerName: z.string().nullable(),
  km: kmSchema,
  track: trackSchema,
  risk: riskSchema,
  /** Differs from `risk` once a dispatcher has raised it. */
  reportedRisk: riskSchema,
  description: z.string(),
  /** Photo ids, in order of arrival. */
  photos: z.array(idSchema),
  status: statusSchema,
  /** The time of the report on the reporting device. */
  createdAt: instantSchema,
  receivedAt: instantSchema,
  closedAt: instantSchema.nullable(),
  closedByName: z.string().nullable(),
  closeNote: z.string().nullable(),
  zone: protectionZoneSchema.nullable(),
});
export type Hazard = z.infer<typeof hazardSchema>;

export const createHazardSchema = z.object({
  id: idSchema.optional(),
  km: kmSchema,
  track: trackSchema,
  risk: riskSchema,
  description: createRequiredTextSchema(MAX_HAZARD_TEXT_LENGTH),
  callerName: createTextSchema(MAX_NAME_LENGTH).optional(),
  createdAt: instantSchema.optional(),
});
export type CreateHazard = z.infer<typeof createHazardSchema>;

export const hazardQuerySchema = pageQuerySchema.extend({
  /** `unresolved` selects both `open` and `zoned`. */
  status: z.enum([...statusSchema.options, 'unresolved']).optional(),
  reporterId: idSchema.optional(),
});
export type HazardQuery = z.infer<typeof hazardQuerySchema>;

export const photoQuerySchema = z.object({
  rendition: z.enum(['image', 'thumbnail']).default('image'),
});
export type PhotoQuery = z.infer<typeof photoQuerySchema>;

/** An omitted bound keeps its value. */
export const confirmZoneSchema = z
  .object({ fromKm: kmSchema.optional(), toKm: kmSchema.optional() })
  .default({});
export type ConfirmZone = z.infer<typeof confirmZoneSchema>;

export const closeHazardSchema = z
  .object({ note: createTextSchema(MAX_HAZARD_TEXT_LENGTH).optional() })
  .default({});
export type CloseHazard = z.infer<typeof closeHazardSchema>;

/** A train whose terminal has not stored the current version of a zone. */
export const unwarnedTrainSchema = z.object({
  trainId: idSchema,
  code: z.string(),
  driverName: z.string().nullable(),
  /** 0 inside the zone; null when the train has no position. */
  distanceM: z.number().nullable(),
});
export type UnwarnedTrain = z.infer<typeof unwarnedTrainSchema>;

export interface HazardChanges {
  'hazard:changed': { readonly hazardId: string };
}
