import { ENCOUNTER_TYPES, PLAN_TYPES } from '@railhead/domain';
import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  kmSchema,
  localDateSchema,
  occupancySchema,
  pageQuerySchema,
} from '../common/index.ts';

const conflictBaseSchema = z.object({
  km: kmSchema,
  time: instantSchema,
  runningPlanId: idSchema,
  trainId: idSchema,
  trainCode: z.string(),
});

export const conflictSchema = z.discriminatedUnion('kind', [
  conflictBaseSchema.extend({
    kind: z.literal('train_train'),
    /** In an `overtake`, the first train overtakes the other. */
    encounter: z.enum(ENCOUNTER_TYPES),
    otherRunningPlanId: idSchema,
    otherTrainId: idSchema,
    otherTrainCode: z.string(),
  }),
  conflictBaseSchema.extend({
    kind: z.literal('train_work_site'),
    planId: idSchema,
    unitName: z.string(),
  }),
  conflictBaseSchema.extend({
    kind: z.literal('train_zone'),
    zoneId: idSchema,
    hazardId: idSchema.nullable(),
  }),
]);
export type Conflict = z.infer<typeof conflictSchema>;

export const conflictQuerySchema = pageQuerySchema.extend({
  date: localDateSchema,
});
export type ConflictQuery = z.infer<typeof conflictQuerySchema>;

export const conflictResolutionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('available'),
    delayMinutes: z.number().int(),
    departureAt: instantSchema,
  }),
  z.object({
    /** The trip has no timed conflict, or no departure on its date clears them. */
    status: z.enum(['not_needed', 'unavailable']),
  }),
]);
export type ConflictResolution = z.infer<typeof conflictResolutionSchema>;

export const applyResolutionSchema = z.object({
  /** The proposed delay; refused when it is no longer the resolution. */
  delayMinutes: z.int32().positive(),
});
export type ApplyResolution = z.infer<typeof applyResolutionSchema>;

/** Where and when an approved construction plan occupies the line. */
export const planOccupancySchema = occupancySchema.extend({
  id: idSchema,
  type: z.enum(PLAN_TYPES),
  unitName: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
});
export type PlanOccupancy = z.infer<typeof planOccupancySchema>;
