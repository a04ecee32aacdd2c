import type { TrainPosition } from '@railhead/domain';
import { z } from 'zod';

import {
  chainageRangeSchema,
  createRequiredTextSchema,
  directionSchema,
  idSchema,
  instantSchema,
  kmSchema,
  normalizedTextSchema,
  pageQuerySchema,
  trackSchema,
} from '../common/index.ts';

const MAX_TRAIN_CODE_LENGTH = 40;
const MAX_TRAIN_LENGTH_M = 5000;
const LENGTH_MESSAGE = `Enter a length from 0 to ${MAX_TRAIN_LENGTH_M} m.`;

export const trainSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  code: z.string(),
  driverUserId: idSchema.nullable(),
  driverName: z.string().nullable(),
  track: trackSchema,
  lengthM: z.number(),
  /** The side of the locomotive that its wagons are on. */
  wagonSide: directionSchema,
  active: z.boolean(),
});
export type Train = z.infer<typeof trainSchema>;

/** The fields of a train that its dispatcher sets. */
export const trainSettingsSchema = z.object({
  track: trackSchema,
  lengthM: z
    .number(LENGTH_MESSAGE)
    .min(0, LENGTH_MESSAGE)
    .max(MAX_TRAIN_LENGTH_M, LENGTH_MESSAGE),
  wagonSide: directionSchema,
});
export type TrainSettings = z.infer<typeof trainSettingsSchema>;

export const updateTrainSettingsSchema = trainSettingsSchema.partial();
export type UpdateTrainSettings = z.infer<typeof updateTrainSettingsSchema>;

export const createTrainSchema = updateTrainSettingsSchema.extend({
  lineId: idSchema,
  code: createRequiredTextSchema(MAX_TRAIN_CODE_LENGTH, normalizedTextSchema),
  driverUserId: idSchema.nullish(),
});
export type CreateTrain = z.infer<typeof createTrainSchema>;

/** A train never changes its line, because its history belongs to that line. */
export const updateTrainSchema = createTrainSchema
  .pick({ code: true, driverUserId: true })
  .extend({ active: z.boolean() })
  .partial();
export type UpdateTrain = z.infer<typeof updateTrainSchema>;

export const trainQuerySchema = pageQuerySchema.extend({
  lineId: idSchema.optional(),
});
export type TrainQuery = z.infer<typeof trainQuerySchema>;

export const trainPositionSchema: z.ZodType<TrainPosition> = z.object({
  trainId: idSchema,
  time: instantSchema,
  receivedAt: instantSchema,
  km: kmSchema,
  lastKnownAt: instantSchema,
  speedKmh: z.number().nullable(),
  direction: directionSchema.nullable(),
  gradient: z.number().nullable(),
  inTunnel: z.boolean(),
  tunnel: chainageRangeSchema.nullable(),
  lastSpeedKmh: z.number(),
  velocityKmh: z.number(),
  reversing: z.boolean(),
});

export interface TrainChanges {
  'train:changed': { readonly train: Train };
}
