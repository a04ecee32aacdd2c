import { z } from 'zod';

/** The write of this `Idempotency-Key` was applied, and its stored response has expired. */
export const ALREADY_APPLIED_CODE = 'already_applied';

const fieldErrorSchema = z.object({
  /** Dot-separated path into the request, such as `stops.2.arr`. */
  path: z.string(),
  message: z.string(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorResponseSchema = z.object({
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  fieldErrors: z.array(fieldErrorSchema).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The reply to a client event, sent after the commit. */
export type Acknowledgement<Payload = object> =
  ({ readonly ok: true } & Payload) | ({ readonly ok: false } & ErrorResponse);
