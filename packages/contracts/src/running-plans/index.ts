import { MAX_DAY_OFFSET } from '@railhead/domain';
import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  kmSchema,
  localDateSchema,
  pageQuerySchema,
} from '../common/index.ts';
import { trainSchema } from '../trains/index.ts';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 300;

const STOP_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/;

/** Prefixes `message` with the row of the stop, counted from 1. */
function createRowError(message: string): { error: z.core.$ZodErrorMap } {
  return {
    error: ({ path }) => {
      const rowIndex = path?.find((key) => typeof key === 'number') ?? 0;
      return `Row ${rowIndex + 1}: ${message}`;
    },
  };
}

const stopTimeSchema = z
  .string(createRowError('Enter a time such as 08:30 or 08:30:15.'))
  .regex(STOP_TIME_PATTERN)
  .nullable()
  .default(null);

const dayOffsetSchema = z
  .int(createRowError(`The day offset must be from 0 to ${MAX_DAY_OFFSET}.`))
  .min(0)
  .max(MAX_DAY_OFFSET)
  .nullable()
  .transform((dayOffset) => dayOffset ?? 0)
  .pipe(z.int())
  .default(0);

const runningStopSchema = z.object(
  {
    stationId: z.uuid(createRowError('Choose a station.')).toLowerCase(),
    arr: stopTimeSchema,
    dep: stopTimeSchema,
    arrDayOffset: dayOffsetSchema,
    depDayOffset: dayOffsetSchema,
  },
  createRowError('Enter a station and its times.')
);

const locatedStopSchema = runningStopSchema.extend({
  stationName: z.string(),
  km: kmSchema,
});

/** The rules that need the stations of the line are in `validateStops`. */
export const createRunningPlanSchema = z.object({
  trainId: z.uuid('Choose a train.').toLowerCase(),
  date: localDateSchema,
  stops: z
    .array(runningStopSchema)
    .min(MIN_STOP_COUNT, 'A trip needs at least two stops.')
    .max(MAX_STOP_COUNT, `A trip can have at most ${MAX_STOP_COUNT} stops.`),
});
export type CreateRunningPlan = z.infer<typeof createRunningPlanSchema>;

export const updateRunningPlanSchema = createRunningPlanSchema
  .extend({
    /** The version that was edited; the update is refused if it is outdated. */
    version: z.int32(),
  })
  .partial();
export type UpdateRunningPlan = z.infer<typeof updateRunningPlanSchema>;

export const runningPlanSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  trainId: idSchema,
  trainCode: z.string(),
  /** The present settings of the train. */
  ...trainSchema.pick({ track: true, lengthM: true, wagonSide: true }).shape,
  date: localDateSchema,
  stops: z.array(locatedStopSchema),
  /** Starts at 1 and increases with each edit. */
  version: z.number().int(),
  updatedAt: instantSchema,
});
export type RunningPlan = z.infer<typeof runningPlanSchema>;

/** A version of a plan that an edit or a deletion replaced. */
export const runningPlanVersionSchema = runningPlanSchema
  .pick({ trainId: true, date: true, stops: true, version: true })
  .extend({
    runningPlanId: idSchema,
    replacedAt: instantSchema,
    replacedByName: z.string(),
    /** The planned departure of this version had passed when it was replaced. */
    tripStarted: z.boolean(),
  });
export type RunningPlanVersion = z.infer<typeof runningPlanVersionSchema>;

export const dateQuerySchema = z.object({ date: localDateSchema });
export type DateQuery = z.infer<typeof dateQuerySchema>;

export const runningPlanQuerySchema = pageQuerySchema.extend({
  /** Also matches a trip of an earlier date that runs into this one. */
  date: localDateSchema.optional(),
  trainId: idSchema.optional(),
});
export type RunningPlanQuery = z.infer<typeof runningPlanQuerySchema>;

export interface RunningPlanChanges {
  'running-plan:changed': { readonly runningPlanId: string };
}
