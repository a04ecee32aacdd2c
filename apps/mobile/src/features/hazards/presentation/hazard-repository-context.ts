import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { HazardRepository } from '../domain/hazard-repository';

export const [HazardRepositoryContext, useHazardRepository] =
  createRequiredContext<HazardRepository>('HazardRepositoryContext');
