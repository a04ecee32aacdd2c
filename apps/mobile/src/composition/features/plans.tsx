import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpPlanRepository } from '@/features/construction-plans/data/http-plan-repository';
import { CancellationAlert } from '@/features/construction-plans/presentation/components/cancellation-alert';
import { PendingPlansBadge } from '@/features/construction-plans/presentation/components/pending-plans-badge';
import { PlanRepositoryContext } from '@/features/construction-plans/presentation/use-plans';
import { useSentPlanFeedback } from '@/features/construction-plans/presentation/use-sent-plan-feedback';
import { HttpWorkSiteRepository } from '@/features/work-sites/data/http-work-site-repository';
import { WorkSiteRepositoryContext } from '@/features/work-sites/presentation/work-site-repository-context';

import type { FeatureWiring } from '../feature-wiring';

function PlansProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useUserDependencies();
  const [planRepository] = useState(() => new HttpPlanRepository(api));
  const [workSiteRepository] = useState(() => new HttpWorkSiteRepository(api));
  useSentPlanFeedback();
  return (
    <PlanRepositoryContext value={planRepository}>
      <WorkSiteRepositoryContext value={workSiteRepository}>
        {children}
      </WorkSiteRepositoryContext>
    </PlanRepositoryContext>
  );
}

export const plansWiring: readonly FeatureWiring[] = [
  { roles: ['dispatcher', 'unit'], Provider: PlansProvider },
  { roles: ['dispatcher'], tabBadges: { plans: PendingPlansBadge } },
  { roles: ['unit'], Banner: CancellationAlert },
];
