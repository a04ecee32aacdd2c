import {
  type Conflict,
  type ConflictResolution,
  conflictResolutionSchema,
  conflictSchema,
  createPageSchema,
  type Page,
  type PlanOccupancy,
  planOccupancySchema,
  type RunningPlan,
  runningPlanSchema,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import { loadAllPages } from '@/core/api/load-all-pages';
import type { AppResult } from '@/core/errors/app-error';

import type {
  ConflictRepository,
  TripDelay,
} from '../domain/conflict-repository';

/** The diagram marks the conflicts of the first page, so the page is large. */
const DAY_PAGE_SIZE = 1000;

const conflictPageSchema = createPageSchema(conflictSchema);
const occupancyPageSchema = createPageSchema(planOccupancySchema);

export class HttpConflictRepository implements ConflictRepository {
  constructor(private readonly api: ApiClient) {}

  listDayConflicts(date: string, cursor?: string): AppResult<Page<Conflict>> {
    return this.api.getJson('/conflicts', conflictPageSchema, {
      date,
      cursor,
      limit: DAY_PAGE_SIZE,
    });
  }

  listTripConflicts(runningPlanId: string): AppResult<readonly Conflict[]> {
    return this.loadAllConflicts(`/running-plans/${runningPlanId}/conflicts`);
  }

  listPlanConflicts(planId: string): AppResult<readonly Conflict[]> {
    return this.loadAllConflicts(`/plans/${planId}/conflicts`);
  }

  listPlanOccupancies(date: string): AppResult<readonly PlanOccupancy[]> {
    return this.api
      .getJson('/plan-occupancies', occupancyPageSchema, { date })
      .map((page) => page.items);
  }

  getResolution(runningPlanId: string): AppResult<ConflictResolution> {
    return this.api.getJson(
      `/running-plans/${runningPlanId}/conflict-resolution`,
      conflictResolutionSchema
    );
  }

  applyResolution(
    { runningPlanId, delayMinutes }: TripDelay,
    idempotencyKey: string
  ): AppResult<RunningPlan> {
    return this.api.sendRequest({
      method: 'POST',
      path: `/running-plans/${runningPlanId}/conflict-resolution`,
      body: { delayMinutes },
      responseSchema: runningPlanSchema,
      idempotencyKey,
    });
  }

  private loadAllConflicts(path: string): AppResult<readonly Conflict[]> {
    return loadAllPages((cursor) =>
      this.api.getJson(path, conflictPageSchema, { cursor })
    );
  }
}
