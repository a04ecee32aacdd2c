export const PLAN_TYPES = ['daily', 'weekly'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const PLAN_STATUSES = [
  'draft',
  'submitted',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

interface CancellationState {
  readonly status: PlanStatus;
  readonly orderId: string | null;
  readonly cancellationAcknowledgedAt: string | null;
}

export function canEditPlan(status: PlanStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

/** A unit cancels before approval; a dispatcher cancels any plan that it can see. */
export function canCancelPlan(status: PlanStatus, role: string): boolean {
  if (status === 'cancelled') return false;
  if (role === 'unit') return status !== 'approved';
  return role === 'dispatcher' && status !== 'draft';
}

export function hasPlanEnded(
  plan: { readonly endAt: string },
  nowMs: number
): boolean {
  return Date.parse(plan.endAt) <= nowMs;
}

/** Only the cancellation of an approved plan needs the unit's acknowledgement. */
export function isCancellationUnacknowledged(plan: CancellationState): boolean {
  return (
    plan.status === 'cancelled' &&
    plan.orderId !== null &&
    plan.cancellationAcknowledgedAt === null
  );
}
