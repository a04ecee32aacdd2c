import type { HeadcountReport, WorkSite } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface WorkSiteReport extends HeadcountReport {
  readonly workSiteId: string;
  readonly action: 'check-in' | 'line-clear';
}

/** Reports are never queued: the crew must know at once whether the server has them. */
export interface WorkSiteRepository {
  getWorkSite(id: string): AppResult<WorkSite>;
  sendReport(
    report: WorkSiteReport,
    idempotencyKey: string
  ): AppResult<WorkSite>;
}
