import type { TimeRange } from '../common/index.ts';

export const ORDER_VALIDITIES = [
  'valid',
  'replaced',
  'void',
  'expired',
] as const;
export type OrderValidity = (typeof ORDER_VALIDITIES)[number];

interface OrderLifecycle {
  readonly voidedAt: string | null;
  readonly replacedBy: object | null;
  readonly period: TimeRange | null;
}

export function getOrderValidity(
  order: OrderLifecycle,
  nowMs: number
): OrderValidity {
  if (order.voidedAt) return 'void';
  if (order.replacedBy) return 'replaced';
  if (order.period && Date.parse(order.period.endAt) <= nowMs) return 'expired';
  return 'valid';
}

/** Replaced or voided; neither can be reversed. */
export function isOrderWithdrawn(order: OrderLifecycle): boolean {
  return order.voidedAt !== null || order.replacedBy !== null;
}
