import { z } from 'zod';

export const OUTBOX_FORMAT_VERSION = 1;

/** The stored format; see docs/rules/outbox.md before changing it. */
export const outboxItemSchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  /** Also the `Idempotency-Key` of the request. */
  id: z.string(),
  sequence: z.int(),
  /** The user's line when the item was queued. */
  lineId: z.string().nullable(),
  /** Lets a feature find its items, such as `hazard`. */
  kind: z.string(),
  /** The record that the request changes. Requests for one record are sent in order. */
  recordId: z.string(),
  title: z.string(),
  /** Shown in red for as long as the item is unsent. */
  warning: z.string().optional(),
  /** The route that edits a rejected item; it receives `outboxItemId`. */
  editPath: z.string().optional(),
  request: z.object({
    method: z.enum(['POST', 'PUT', 'PATCH']),
    path: z.string(),
    body: z.unknown().optional(),
  }),
  /** Set for an upload. The content is in the attachment storage under `id`. */
  attachment: z.object({ name: z.string(), mimeType: z.string() }).optional(),
  queuedAt: z.string(),
  /** `failing` is still retried; `rejected` waits for the user. */
  status: z.enum(['queued', 'failing', 'rejected']),
  errorMessage: z.string().nullable(),
});
export type OutboxItem = Readonly<z.infer<typeof outboxItemSchema>>;

/** Whether `item` must wait for `other`. Nothing waits for an upload. */
export function dependsOnItem(item: OutboxItem, other: OutboxItem): boolean {
  return (
    other.recordId === item.recordId &&
    other.sequence < item.sequence &&
    other.attachment === undefined
  );
}
