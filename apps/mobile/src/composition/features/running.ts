import type { Role } from '@railhead/contracts';

import { HttpComplianceRepository } from '@/features/compliance/data/http-compliance-repository';
import { ComplianceRepositoryContext } from '@/features/compliance/presentation/compliance-queries';
import { HttpConflictRepository } from '@/features/conflicts/data/http-conflict-repository';
import { ConflictRepositoryContext } from '@/features/conflicts/presentation/conflict-queries';
import { HttpRunningPlanRepository } from '@/features/running-plans/data/http-running-plan-repository';
import { RunningPlanRepositoryContext } from '@/features/running-plans/presentation/running-plan-queries';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

const RUNNING_ROLES: readonly Role[] = ['dispatcher', 'inspector', 'driver'];

export const runningWiring: readonly FeatureWiring[] = [
  {
    roles: RUNNING_ROLES,
    Provider: createProvider(
      RunningPlanRepositoryContext,
      ({ api }) => new HttpRunningPlanRepository(api)
    ),
  },
  {
    roles: RUNNING_ROLES,
    Provider: createProvider(
      ConflictRepositoryContext,
      ({ api }) => new HttpConflictRepository(api)
    ),
  },
  {
    roles: RUNNING_ROLES,
    Provider: createProvider(
      ComplianceRepositoryContext,
      ({ api }) => new HttpComplianceRepository(api)
    ),
  },
];
