import {
  chainageRangeSchema,
  createHazardSchema,
  kmSchema,
} from '@railhead/contracts';
import {
  type ChainageRange,
  findHazardChainageError,
  findZoneBoundsError,
  type LineExtent,
} from '@railhead/domain';
import { z } from 'zod';

import type { ReportPhoto } from './report-hazard';

const reportFormSchema = createHazardSchema
  .omit({ id: true, createdAt: true })
  .extend({ photos: z.array(z.custom<ReportPhoto>()) });
export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function createReportFormSchema(
  line: LineExtent
): z.ZodType<ReportFormValues, ReportFormValues> {
  return reportFormSchema.extend({
    km: kmSchema.superRefine((km, context) => {
      const message = findHazardChainageError(km, line);
      if (message) context.addIssue(message);
    }),
  });
}

export function createBoundsFormSchema(
  hazardKm: number,
  line: LineExtent
): z.ZodType<ChainageRange, ChainageRange> {
  return chainageRangeSchema.superRefine((bounds, context) => {
    const error = findZoneBoundsError(bounds, hazardKm, line);
    if (error)
      context.addIssue({
        code: 'custom',
        path: [error.field],
        message: error.message,
      });
  });
}
