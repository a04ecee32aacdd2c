import {
  type Compliance,
  type ComplianceQuery,
  complianceSchema,
  createPageSchema,
  type Page,
  type TrainSummary,
  trainSummarySchema,
  type TrainTrajectory,
  trainTrajectorySchema,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { ComplianceRepository } from '../domain/compliance-repository';

const summaryPageSchema = createPageSchema(trainSummarySchema);
const trajectoryPageSchema = createPageSchema(trainTrajectorySchema);

export class HttpComplianceRepository implements ComplianceRepository {
  constructor(private readonly api: ApiClient) {}

  getCompliance(query: ComplianceQuery): AppResult<Compliance> {
    return this.api.getJson('/compliance', complianceSchema, query);
  }

  getDaySummary(date: string): AppResult<Page<TrainSummary>> {
    return this.api.getJson('/compliance/summary', summaryPageSchema, { date });
  }

  listTrajectories(date: string): AppResult<readonly TrainTrajectory[]> {
    return this.api
      .getJson('/compliance/trajectories', trajectoryPageSchema, { date })
      .map((page) => page.items);
  }

  exportDeviations(date: string): AppResult<string> {
    return this.api.getText('/compliance/deviations.csv', { date });
  }
}
