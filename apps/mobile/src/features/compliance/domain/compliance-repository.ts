import type {
  Compliance,
  ComplianceQuery,
  Page,
  TrainSummary,
  TrainTrajectory,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface ComplianceRepository {
  getCompliance(query: ComplianceQuery): AppResult<Compliance>;
  getDaySummary(date: string): AppResult<Page<TrainSummary>>;
  listTrajectories(date: string): AppResult<readonly TrainTrajectory[]>;
  exportDeviations(date: string): AppResult<string>;
}
