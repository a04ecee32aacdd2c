import { z } from 'zod';

import { idSchema, nameSchema } from '../common/index.ts';

export const unitSchema = z.object({
  id: idSchema,
  name: z.string(),
  active: z.boolean(),
});
export type Unit = z.infer<typeof unitSchema>;

export const createUnitSchema = z.object({ name: nameSchema });
export type CreateUnit = z.infer<typeof createUnitSchema>;

export const updateUnitSchema = createUnitSchema
  .extend({ active: z.boolean() })
  .partial();
export type UpdateUnit = z.infer<typeof updateUnitSchema>;
