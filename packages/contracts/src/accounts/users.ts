import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  pageQuerySchema,
} from '../common/index.ts';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';

export const ROLES = [
  'dispatcher',
  'unit',
  'inspector',
  'driver',
  'admin',
] as const;
export const roleSchema = z.enum(ROLES, 'Choose a role.');
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema.nullable(),
  lineId: idSchema.nullable(),
  unitId: idSchema.nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const createUserSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  role: roleSchema.nullish(),
  lineId: idSchema.nullish(),
  unitId: idSchema.nullish(),
});
export type CreateUser = z.infer<typeof createUserSchema>;

export const updateUserSchema = createUserSchema
  .extend({ active: z.boolean() })
  .partial();
export type UpdateUser = z.infer<typeof updateUserSchema>;

export const userQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
  role: roleSchema.optional(),
  lineId: idSchema.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const updateProfileSchema = z.object({ name: nameSchema });
export type UpdateProfile = z.infer<typeof updateProfileSchema>;

const phoneSchema = z
  .string()
  .normalize('NFKC')
  // Phone contact apps wrap a copied number in invisible direction marks.
  .overwrite((text) => text.replace(/\p{Cf}/gu, '').replace(/\p{Pd}/gu, '-'))
  .trim()
  .regex(
    /^(?=.*\d)[\d +()./-]{3,30}$/,
    'Enter a phone number such as +44 20 7946 0000.'
  );

export const contactSchema = z.object({ contactPhone: phoneSchema.nullable() });
export type Contact = z.infer<typeof contactSchema>;
