import type { TrainPosition } from '@railhead/domain';
import { z } from 'zod';

import {
  chainageRangeSchema,
  directionSchema,
  idSchema,
  instantSchema,
  kmSchema,
  trackSchema,
} from '../common/index.ts';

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
  reversing: z.boolean(),
});

export interface TrainChanges {
  'train:changed': { readonly train: Train };
}
