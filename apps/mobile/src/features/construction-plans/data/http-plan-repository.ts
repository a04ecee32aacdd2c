import {
  type ConstructionPlan,
  constructionPlanSchema,
  createPageSchema,
  type Page,
  type PendingPlanCount,
  pendingPlanCountSchema,
  type PlanDetail,
  planDetailSchema,
  type PlanOverlaps,
  planOverlapsSchema,
  type PlanQuery,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import { loadAllPages } from '@/core/api/load-all-pages';
import type { AppResult } from '@/core/errors/app-error';

import type { PlanDecision, PlanRepository } from '../domain/plan-repository';

const planPageSchema = createPageSchema(constructionPlanSchema);

export class HttpPlanRepository implements PlanRepository {
  constructor(private readonly api: ApiClient) {}

  listPlans(query: Partial<PlanQuery>): AppResult<Page<ConstructionPlan>> {
    return this.api.getJson('/plans', planPageSchema, query);
  }

  getPlan(planId: string): AppResult<PlanDetail> {
    return this.api.getJson(`/plans/${planId}`, planDetailSchema);
  }

  listOverlaps(planId: string): AppResult<PlanOverlaps> {
    return this.api.getJson(`/plans/${planId}/overlaps`, planOverlapsSchema);
  }

  countPendingPlans(): AppResult<PendingPlanCount> {
    return this.api.getJson('/plans/pending-count', pendingPlanCountSchema);
  }

  listUnacknowledgedCancellations(): AppResult<readonly ConstructionPlan[]> {
    return loadAllPages((cursor) =>
      this.api.getJson('/plans/unacknowledged-cancellations', planPageSchema, {
        cursor,
      })
    );
  }

  sendDecision(
    { planId, action, body }: PlanDecision,
    idempotencyKey: string
  ): AppResult<ConstructionPlan> {
    return this.api.sendRequest({
      method: 'POST',
      path: `/plans/${planId}/${action}`,
      body,
      idempotencyKey,
      responseSchema: constructionPlanSchema,
    });
  }
}
