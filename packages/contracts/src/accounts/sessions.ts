import { z } from 'zod';

import type { ErrorResponse } from '../common/index.ts';
import { emailSchema, userSchema } from './users.ts';

export const requestCodeSchema = z.object({ email: emailSchema });
export type RequestCode = z.infer<typeof requestCodeSchema>;

export const createSessionSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'),
});
export type CreateSession = z.infer<typeof createSessionSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The server closes the socket after either event. */
export interface SessionEvents {
  /** The token is no longer valid; `message` gives the reason. */
  'session:ended': ErrorResponse;
  /** The role, line or unit changed: reload `GET /me`, then reconnect. */
  'session:changed': { readonly userId: string };
}
