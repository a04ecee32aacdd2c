import { clamp } from 'es-toolkit/math';

import { MS_PER_MINUTE, toIsoInstant } from '../common/index.ts';

/** From issue to the overdue alert, and between the terminal's announcements. */
export const ORDER_CONFIRMATION_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** In order of progress. */
export const RECEIPT_STATUSES = ['sent', 'delivered', 'confirmed'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

export interface ReceiptProgress {
  readonly status: ReceiptStatus;
  readonly deliveredAt: string | null;
  readonly confirmedAt: string | null;
}

interface ReceiptReport {
  readonly status: Exclude<ReceiptStatus, 'sent'>;
  /** From the clock of the terminal; clamped to `issuedAt` and `receivedAt`. */
  readonly occurredAt: string;
  readonly issuedAt: string;
  readonly receivedAt: string;
}

/** The progress after `report`, or null if the report does not advance the status. */
export function advanceReceipt(
  current: ReceiptProgress,
  report: ReceiptReport
): ReceiptProgress | null {
  const { status } = report;
  if (
    RECEIPT_STATUSES.indexOf(status) <= RECEIPT_STATUSES.indexOf(current.status)
  ) {
    return null;
  }

  const occurredMs = clamp(
    Date.parse(report.occurredAt),
    Date.parse(report.issuedAt),
    Date.parse(report.receivedAt)
  );
  const occurredAt = toIsoInstant(occurredMs);
  if (status === 'delivered') {
    return { status, deliveredAt: occurredAt, confirmedAt: null };
  }

  // A confirmation proves that the order was on the terminal by then.
  const deliveredMs = Math.min(
    Date.parse(current.deliveredAt ?? occurredAt),
    occurredMs
  );
  return {
    status,
    deliveredAt: toIsoInstant(deliveredMs),
    confirmedAt: occurredAt,
  };
}

interface ReceiptDeadline {
  readonly status: ReceiptStatus;
  readonly overdueAt: string | null;
  readonly overdueAcknowledgedAt: string | null;
}

export function isReceiptOverdue(receipt: ReceiptDeadline): boolean {
  return receipt.overdueAt !== null && receipt.status !== 'confirmed';
}

/** Overdue, and no dispatcher has acknowledged the alert. */
export function hasOverdueAlert(receipt: ReceiptDeadline): boolean {
  return isReceiptOverdue(receipt) && receipt.overdueAcknowledgedAt === null;
}
