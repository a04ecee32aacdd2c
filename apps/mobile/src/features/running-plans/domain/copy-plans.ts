import type { RunningPlan } from '@railhead/contracts';
import { okAsync } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';

import type { RunningPlanRepository } from './running-plan-repository';

export interface PlanCopy {
  readonly plans: readonly RunningPlan[];
  readonly date: string;
}

/** Each plan has its own key, so a retry after a failure copies only the rest. */
export function copyPlans(
  repository: RunningPlanRepository,
  { plans, date }: PlanCopy,
  idempotencyKey: string
): AppResult<unknown> {
  return plans.reduce<AppResult<unknown>>(
    (previous, { id, trainId, stops }) =>
      previous.andThen(() =>
        repository.createPlan(
          { trainId, date, stops },
          `${idempotencyKey}:${id}`
        )
      ),
    okAsync()
  );
}
