import { LINE_TABLES, type LineTable, type TableRow } from '@railhead/domain';
import { z } from 'zod';

import {
  chainageRangeSchema,
  createTextSchema,
  idSchema,
  kmSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  normalizedTextSchema,
} from '../common/index.ts';

const MAX_PERMILLE = 1000;
const PERMILLE_MESSAGE = `Enter a gradient from -${MAX_PERMILLE} to ${MAX_PERMILLE} ‰.`;

const storedRowFields = { id: idSchema, lineId: idSchema };

function createDegreesSchema(name: string, maxDegrees: number): z.ZodNumber {
  const message = `Enter a ${name} in degrees, from -${maxDegrees} to ${maxDegrees}.`;
  return z.number(message).min(-maxDegrees, message).max(maxDegrees, message);
}

export const alignmentPointSchema = z.object({
  lat: createDegreesSchema('latitude', 90),
  lon: createDegreesSchema('longitude', 180),
  km: kmSchema,
});

export const stationInputSchema = z.object({ name: nameSchema, km: kmSchema });
export const stationSchema = stationInputSchema.extend(storedRowFields);
export type Station = z.infer<typeof stationSchema>;

export const gradientInputSchema = chainageRangeSchema.extend({
  /** Positive when the line rises in the up direction. */
  permille: z
    .number(PERMILLE_MESSAGE)
    .min(-MAX_PERMILLE, PERMILLE_MESSAGE)
    .max(MAX_PERMILLE, PERMILLE_MESSAGE),
});
export const gradientSegmentSchema =
  gradientInputSchema.extend(storedRowFields);
export type GradientSegment = z.infer<typeof gradientSegmentSchema>;

export const tunnelInputSchema = chainageRangeSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH, normalizedTextSchema)
    .nullable()
    .overwrite((name) => name || null)
    .default(null),
});
export const tunnelSchema = tunnelInputSchema.extend(storedRowFields);
export type Tunnel = z.infer<typeof tunnelSchema>;

export const TABLE_ROW_SCHEMAS: {
  readonly [Table in LineTable]: z.ZodType<
    TableRow<Table>,
    Record<string, unknown>
  >;
} = {
  alignment: alignmentPointSchema,
  stations: stationInputSchema,
  gradients: gradientInputSchema,
  tunnels: tunnelInputSchema,
};

const lineTableSchema = z.enum(
  LINE_TABLES,
  'Choose alignment, stations, gradients or tunnels.'
);

/** The path parameters of a table; `id` is the line's. */
export const tablePathSchema = z.object({
  id: idSchema,
  table: lineTableSchema,
});
export type TablePath = z.infer<typeof tablePathSchema>;

export const rowPathSchema = tablePathSchema.extend({
  /** The id of the row, or the km of an alignment point. */
  rowKey: z.string(),
});
export type RowPath = z.infer<typeof rowPathSchema>;
