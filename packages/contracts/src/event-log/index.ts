import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  localDateSchema,
  pageQuerySchema,
} from '../common/index.ts';

export const eventLogEntrySchema = z.object({
  id: z.number().int(),
  occurredAt: instantSchema,
  /** Null when the server itself recorded the event. */
  actorName: z.string().nullable(),
  /** `<record>.<event>`, such as `order.issued`. */
  action: z.string(),
  subjectId: idSchema,
  trainIds: z.array(idSchema),
  summary: z.string(),
});
export type EventLogEntry = z.infer<typeof eventLogEntrySchema>;

export const eventLogFilterSchema = z.object({
  /** Defaults to the current date of the line. */
  date: localDateSchema.optional(),
  trainId: idSchema.optional(),
});
export type EventLogFilter = z.infer<typeof eventLogFilterSchema>;

export const eventLogQuerySchema = pageQuerySchema.extend(
  eventLogFilterSchema.shape
);
export type EventLogQuery = z.infer<typeof eventLogQuerySchema>;
