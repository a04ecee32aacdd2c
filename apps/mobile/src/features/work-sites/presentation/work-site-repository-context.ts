import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { WorkSiteRepository } from '../domain/work-site-repository';

export const [WorkSiteRepositoryContext, useWorkSiteRepository] =
  createRequiredContext<WorkSiteRepository>('WorkSiteRepositoryContext');
