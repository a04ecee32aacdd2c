import { type WorkSite, workSiteSchema } from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type {
  WorkSiteReport,
  WorkSiteRepository,
} from '../domain/work-site-repository';

export class HttpWorkSiteRepository implements WorkSiteRepository {
  constructor(private readonly api: ApiClient) {}

  getWorkSite(id: string): AppResult<WorkSite> {
    return this.api.getJson(`/work-sites/${id}`, workSiteSchema);
  }

  sendReport(
    { workSiteId, action, ...body }: WorkSiteReport,
    idempotencyKey: string
  ): AppResult<WorkSite> {
    return this.api.sendRequest({
      method: 'POST',
      path: `/work-sites/${workSiteId}/${action}`,
      body,
      idempotencyKey,
      responseSchema: workSiteSchema,
    });
  }
}
