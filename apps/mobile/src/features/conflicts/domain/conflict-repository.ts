import type {
  Conflict,
  ConflictResolution,
  Page,
  PlanOccupancy,
  RunningPlan,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface TripDelay {
  readonly runningPlanId: string;
  readonly delayMinutes: number;
}

export interface ConflictRepository {
  listDayConflicts(date: string, cursor?: string): AppResult<Page<Conflict>>;
  listTripConflicts(runningPlanId: string): AppResult<readonly Conflict[]>;
  /** The trips that cross the work site of a construction plan. */
  listPlanConflicts(planId: string): AppResult<readonly Conflict[]>;
  listPlanOccupancies(date: string): AppResult<readonly PlanOccupancy[]>;
  getResolution(runningPlanId: string): AppResult<ConflictResolution>;
  applyResolution(
    delay: TripDelay,
    idempotencyKey: string
  ): AppResult<RunningPlan>;
}
