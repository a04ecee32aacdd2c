import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpComplianceRepository } from '@/features/compliance/data/http-compliance-repository';
import { ComplianceRepositoryProvider } from '@/features/compliance/presentation/compliance-queries';
import { HttpConflictRepository } from '@/features/conflicts/data/http-conflict-repository';
import { ConflictRepositoryProvider } from '@/features/conflicts/presentation/conflict-queries';
import { HttpRunningPlanRepository } from '@/features/running-plans/data/http-running-plan-repository';
import { RunningPlanRepositoryProvider } from '@/features/running-plans/presentation/running-plan-queries';

import type { FeatureWiring } from '../feature-wiring';

function RunningProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useUserDependencies();
  const [repositories] = useState(() => ({
    runningPlans: new HttpRunningPlanRepository(api),
    conflicts: new HttpConflictRepository(api),
    compliance: new HttpComplianceRepository(api),
  }));
  return (
    <RunningPlanRepositoryProvider value={repositories.runningPlans}>
      <ConflictRepositoryProvider value={repositories.conflicts}>
        <ComplianceRepositoryProvider value={repositories.compliance}>
          {children}
        </ComplianceRepositoryProvider>
      </ConflictRepositoryProvider>
    </RunningPlanRepositoryProvider>
  );
}

export const runningWiring: readonly FeatureWiring[] = [
  { roles: ['dispatcher', 'inspector', 'driver'], Provider: RunningProvider },
];
