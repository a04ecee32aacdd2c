import type { TableRow } from '@railhead/domain';
import { z } from 'zod';

import { BYTES_PER_MB } from '../common/index.ts';
import { TABLE_ROW_SCHEMAS } from '../lines/index.ts';

export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * BYTES_PER_MB;

export const importQuerySchema = z.object({
  /** An index into the `choices` of an earlier preview of the same file. */
  choiceIndex: z.coerce.number().int().min(0).optional(),
  /** Measures an alignment without km from its last point. */
  reverse: z.stringbool().optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const importPreviewQuerySchema = importQuerySchema.extend({
  /** Limits `rows` to this many evenly spaced ones, with the first and last. */
  sampleSize: z.coerce.number().int().min(2).optional(),
});
export type ImportPreviewQuery = z.infer<typeof importPreviewQuerySchema>;

const importErrorSchema = z.object({
  /** Counted from 1, as a spreadsheet shows it; null for the whole file. */
  row: z.number().int().nullable(),
  /** The header as the file spells it. */
  column: z.string().nullable(),
  /** Includes the row and column. */
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const tableRowSchema: z.ZodType<TableRow> = z.union(
  Object.values(TABLE_ROW_SCHEMAS)
);

export const importPreviewSchema = z.object({
  /** The rows that could be read, in the order of the file. */
  rows: z.array(tableRowSchema),
  rowCount: z.number().int(),
  /** The first errors. A file with any error cannot be applied. */
  errors: z.array(importErrorSchema),
  errorCount: z.number().int(),
  /** The separate lines or sheets of the file; empty when it has only one. */
  choices: z.array(z.object({ name: z.string(), rowCount: z.number().int() })),
  /** The file has no km, so the alignment was measured from the line's start. */
  isMeasured: z.boolean(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
