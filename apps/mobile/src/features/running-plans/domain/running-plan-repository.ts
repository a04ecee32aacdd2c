import type {
  CreateRunningPlan,
  RunningPlan,
  RunningPlanVersion,
  UpdateRunningPlan,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface RunningPlanFilter {
  readonly date: string;
  readonly trainId?: string;
}

export type RunningPlanUpdate = UpdateRunningPlan & { readonly id: string };

export interface RunningPlanRepository {
  /** Includes the trips of earlier dates that run into `filter.date`. */
  listPlans(filter: RunningPlanFilter): AppResult<readonly RunningPlan[]>;
  getPlan(id: string): AppResult<RunningPlan>;
  listVersions(id: string): AppResult<readonly RunningPlanVersion[]>;
  exportTimetable(date: string): AppResult<string>;
  createPlan(
    input: CreateRunningPlan,
    idempotencyKey: string
  ): AppResult<RunningPlan>;
  updatePlan(
    update: RunningPlanUpdate,
    idempotencyKey: string
  ): AppResult<RunningPlan>;
  deletePlan(id: string, idempotencyKey: string): AppResult<RunningPlan>;
}
