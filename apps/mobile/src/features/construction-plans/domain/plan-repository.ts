import type {
  ApprovePlan,
  CancelPlan,
  ConstructionPlan,
  Page,
  PendingPlanCount,
  PlanDetail,
  PlanOverlaps,
  PlanQuery,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface PlanDecision {
  readonly planId: string;
  readonly action: 'approve' | 'reject' | 'cancel' | 'acknowledge-cancellation';
  readonly body?: ApprovePlan | CancelPlan;
}

/** Reads and decisions, which need a connection. A plan is saved through `enqueuePlan`. */
export interface PlanRepository {
  listPlans(query: Partial<PlanQuery>): AppResult<Page<ConstructionPlan>>;
  getPlan(planId: string): AppResult<PlanDetail>;
  listOverlaps(planId: string): AppResult<PlanOverlaps>;
  countPendingPlans(): AppResult<PendingPlanCount>;
  listUnacknowledgedCancellations(): AppResult<readonly ConstructionPlan[]>;
  sendDecision(
    decision: PlanDecision,
    idempotencyKey: string
  ): AppResult<ConstructionPlan>;
}
