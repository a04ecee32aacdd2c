import { z } from 'zod';

import {
  chainageRangeSchema,
  createTextSchema,
  idSchema,
  kmSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from '../common/index.ts';

export const alignmentPointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  km: kmSchema,
});

export const stationInputSchema = z.object({ name: nameSchema, km: kmSchema });
export const stationSchema = stationInputSchema.extend({
  id: idSchema,
  lineId: idSchema,
});
export type Station = z.infer<typeof stationSchema>;

export const gradientInputSchema = chainageRangeSchema.extend({
  /** Positive when the line rises in the up direction. */
  permille: z.number().min(-1000).max(1000),
});
export const gradientSegmentSchema = gradientInputSchema.extend({
  id: idSchema,
  lineId: idSchema,
});
export type GradientSegment = z.infer<typeof gradientSegmentSchema>;

export const tunnelInputSchema = chainageRangeSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH).nullish(),
});
export const tunnelSchema = chainageRangeSchema.extend({
  id: idSchema,
  lineId: idSchema,
  name: z.string().nullable(),
});
export type Tunnel = z.infer<typeof tunnelSchema>;

export const lineSchema = z.object({
  id: idSchema,
  name: z.string(),
  startKm: kmSchema,
  endKm: kmSchema,
  timeZone: z.string(),
  /** Increases with each change to the line or its tables. */
  version: z.number().int(),
  alignment: z.array(alignmentPointSchema),
  stations: z.array(stationSchema),
  gradients: z.array(gradientSegmentSchema),
  tunnels: z.array(tunnelSchema),
});
export type Line = z.infer<typeof lineSchema>;

export const createLineSchema = z.object({
  name: nameSchema,
  startKm: kmSchema,
  endKm: kmSchema,
  timeZone: nameSchema,
  alignment: z.array(alignmentPointSchema).default([]),
  stations: z.array(stationInputSchema).default([]),
  gradients: z.array(gradientInputSchema).default([]),
  tunnels: z.array(tunnelInputSchema).default([]),
});
export type CreateLine = z.infer<typeof createLineSchema>;
