import {
  type LineExtent,
  MAX_TABLE_ROW_COUNT,
  MIN_ALIGNMENT_POINT_COUNT,
} from '@railhead/domain';
import { z } from 'zod';

import {
  chainageRangeSchema,
  idSchema,
  kmSchema,
  nameSchema,
} from '../common/index.ts';
import {
  alignmentPointSchema,
  gradientInputSchema,
  gradientSegmentSchema,
  stationInputSchema,
  stationSchema,
  tunnelInputSchema,
  tunnelSchema,
} from './tables.ts';

const MAX_TIME_ZONE_LENGTH = 64;
const TIME_ZONE_MESSAGE = 'Choose a time zone such as Asia/Shanghai.';

/** `Intl` also accepts UTC offsets, which do not follow daylight saving. */
function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const extentCheck = z.refine<LineExtent>((line) => line.startKm < line.endKm, {
  path: ['endKm'],
  error: 'The end chainage must be greater than the start chainage.',
});

function createTableSchema<Row>(
  rowSchema: z.ZodType<Row>
): z.ZodDefault<z.ZodType<Row[]>> {
  return z
    .array(rowSchema)
    .max(MAX_TABLE_ROW_COUNT)
    .nullable()
    .transform((rows) => rows ?? [])
    .default([]);
}

export const lineSchema = z.object({
  id: idSchema,
  name: z.string(),
  startKm: kmSchema,
  endKm: kmSchema,
  timeZone: z.string(),
  /** A deactivated line keeps its history and has no active users. */
  active: z.boolean(),
  /** Increases with each change to the line or its tables. */
  version: z.number().int(),
  alignment: z.array(alignmentPointSchema),
  stations: z.array(stationSchema),
  gradients: z.array(gradientSegmentSchema),
  tunnels: z.array(tunnelSchema),
});
export type Line = z.infer<typeof lineSchema>;

/** A line without its alignment, which can be several megabytes. */
export const lineSummarySchema = lineSchema.omit({ alignment: true }).extend({
  alignmentPointCount: z.number().int(),
  /** Null until the alignment has two points. */
  alignmentRange: chainageRangeSchema.nullable(),
});
export type LineSummary = z.infer<typeof lineSummarySchema>;

const lineFields = {
  name: nameSchema,
  startKm: kmSchema,
  endKm: kmSchema,
  timeZone: z
    .string(TIME_ZONE_MESSAGE)
    .max(MAX_TIME_ZONE_LENGTH, { error: TIME_ZONE_MESSAGE, abort: true })
    .refine(isIanaTimeZone, TIME_ZONE_MESSAGE),
};

/** The fields of a line, without its tables. */
export const lineDetailsSchema = z.object(lineFields).check(extentCheck);
export type LineDetails = z.infer<typeof lineDetailsSchema>;

export const createLineSchema = z
  .object({
    ...lineFields,
    alignment: createTableSchema(alignmentPointSchema).refine(
      ({ length }) => length === 0 || length >= MIN_ALIGNMENT_POINT_COUNT,
      'An alignment needs at least two points.'
    ),
    stations: createTableSchema(stationInputSchema),
    gradients: createTableSchema(gradientInputSchema),
    tunnels: createTableSchema(tunnelInputSchema),
  })
  .check(extentCheck);
export type CreateLine = z.infer<typeof createLineSchema>;

export const updateLineSchema = z
  .object({ ...lineFields, active: z.boolean() })
  .partial();
export type UpdateLine = z.infer<typeof updateLineSchema>;
