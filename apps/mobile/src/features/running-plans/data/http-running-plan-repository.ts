import {
  createPageSchema,
  type CreateRunningPlan,
  type RunningPlan,
  runningPlanSchema,
  type RunningPlanVersion,
  runningPlanVersionSchema,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import { loadAllPages } from '@/core/api/load-all-pages';
import type { AppResult } from '@/core/errors/app-error';

import type {
  RunningPlanFilter,
  RunningPlanRepository,
  RunningPlanUpdate,
} from '../domain/running-plan-repository';

const planPageSchema = createPageSchema(runningPlanSchema);
const versionPageSchema = createPageSchema(runningPlanVersionSchema);

export class HttpRunningPlanRepository implements RunningPlanRepository {
  constructor(private readonly api: ApiClient) {}

  listPlans(filter: RunningPlanFilter): AppResult<readonly RunningPlan[]> {
    return loadAllPages((cursor) =>
      this.api.getJson('/running-plans', planPageSchema, { ...filter, cursor })
    );
  }

  getPlan(id: string): AppResult<RunningPlan> {
    return this.api.getJson(`/running-plans/${id}`, runningPlanSchema);
  }

  listVersions(id: string): AppResult<readonly RunningPlanVersion[]> {
    return loadAllPages((cursor) =>
      this.api.getJson(`/running-plans/${id}/versions`, versionPageSchema, {
        cursor,
      })
    );
  }

  exportTimetable(date: string): AppResult<string> {
    return this.api.getText('/running-plans/timetable.csv', { date });
  }

  createPlan(
    input: CreateRunningPlan,
    idempotencyKey: string
  ): AppResult<RunningPlan> {
    return this.api.sendRequest({
      method: 'POST',
      path: '/running-plans',
      body: input,
      responseSchema: runningPlanSchema,
      idempotencyKey,
    });
  }

  updatePlan(
    { id, ...changes }: RunningPlanUpdate,
    idempotencyKey: string
  ): AppResult<RunningPlan> {
    return this.api.sendRequest({
      method: 'PATCH',
      path: `/running-plans/${id}`,
      body: changes,
      responseSchema: runningPlanSchema,
      idempotencyKey,
    });
  }

  deletePlan(id: string, idempotencyKey: string): AppResult<RunningPlan> {
    return this.api.sendRequest({
      method: 'DELETE',
      path: `/running-plans/${id}`,
      responseSchema: runningPlanSchema,
      idempotencyKey,
    });
  }
}
