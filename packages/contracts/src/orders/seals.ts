import { z } from 'zod';

import { BYTES_PER_MB, idSchema, instantSchema } from '../common/index.ts';

export const MAX_SEAL_SIZE_BYTES = 10 * BYTES_PER_MB;

export const sealSchema = z.object({
  id: idSchema,
  /** Counts uploads from 1. New orders carry the highest version. */
  version: z.number().int(),
  uploadedBy: idSchema,
  uploaderName: z.string(),
  uploadedAt: instantSchema,
  /** A PNG data URI. */
  imageUri: z.string(),
});
export type Seal = z.infer<typeof sealSchema>;

/** `seal` is null until the first upload. */
export const currentSealSchema = z.object({ seal: sealSchema.nullable() });
export type CurrentSeal = z.infer<typeof currentSealSchema>;
