import {
  type ActualPoint,
  STOP_STATUSES,
  STOP_TIME_FIELDS,
} from '@railhead/domain';
import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  kmSchema,
  localDateSchema,
} from '../common/index.ts';
import {
  dateQuerySchema,
  runningPlanSchema,
  runningPlanVersionSchema,
} from '../running-plans/index.ts';

/** A deviation is a stop result whose status is `early`, `late` or `missed`. */
const stopResultSchema = z.object({
  runningPlanId: idSchema,
  trainId: idSchema,
  date: localDateSchema,
  stationId: idSchema,
  stationName: z.string(),
  km: kmSchema,
  status: z.enum(STOP_STATUSES),
  /** The time of the stop that `plannedTime` is. */
  field: z.enum(STOP_TIME_FIELDS),
  /** As entered in the plan. */
  plannedTime: z.string(),
  plannedAt: instantSchema,
  /** `HH:mm:ss` in the time zone of the line. */
  actualTime: z.string().nullable(),
  actualAt: instantSchema.nullable(),
  /** Positive when late; null when the stop is pending or missed. */
  minutes: z.number().int().nullable(),
  /** The actual time is interpolated between two fixes. */
  estimated: z.boolean(),
});
export type StopResult = z.infer<typeof stopResultSchema>;

const actualPointSchema: z.ZodType<ActualPoint> = z.object({
  timeMs: z.number(),
  km: z.number(),
  estimated: z.boolean(),
});

const tripComplianceSchema = z.object({
  plan: runningPlanSchema,
  stops: z.array(stopResultSchema),
});
export type TripCompliance = z.infer<typeof tripComplianceSchema>;

export const trainTrajectorySchema = z.object({
  trainId: idSchema,
  trainCode: z.string(),
  /** Simplified for drawing. */
  trajectory: z.array(actualPointSchema),
});
export type TrainTrajectory = z.infer<typeof trainTrajectorySchema>;

export const complianceQuerySchema = dateQuerySchema.extend({
  trainId: idSchema,
});
export type ComplianceQuery = z.infer<typeof complianceQuerySchema>;

export const complianceSchema = trainTrajectorySchema.extend({
  date: localDateSchema,
  trips: z.array(tripComplianceSchema),
  deviations: z.array(stopResultSchema),
  /** Plans of this train and date that were edited or deleted after departure. */
  replacedVersions: z.array(runningPlanVersionSchema),
});
export type Compliance = z.infer<typeof complianceSchema>;

export const trainSummarySchema = z.object({
  trainId: idSchema,
  trainCode: z.string(),
  tripCount: z.number().int(),
  onTimeCount: z.number().int(),
  pendingCount: z.number().int(),
  deviations: z.array(stopResultSchema),
});
export type TrainSummary = z.infer<typeof trainSummarySchema>;
