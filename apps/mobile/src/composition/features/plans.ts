import { type PropsWithChildren, type ReactNode } from 'react';

import { HttpPlanRepository } from '@/features/construction-plans/data/http-plan-repository';
import { CancellationAlert } from '@/features/construction-plans/presentation/components/cancellation-alert';
import { PendingPlansBadge } from '@/features/construction-plans/presentation/components/pending-plans-badge';
import { RejectedPlansBadge } from '@/features/construction-plans/presentation/components/rejected-plans-badge';
import { PlanRepositoryContext } from '@/features/construction-plans/presentation/plan-queries';
import { useSentPlanFeedback } from '@/features/construction-plans/presentation/use-sent-plan-feedback';
import { HttpWorkSiteRepository } from '@/features/work-sites/data/http-work-site-repository';
import { WorkSiteRepositoryContext } from '@/features/work-sites/presentation/work-site-repository-context';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

function SentPlanFeedback({ children }: PropsWithChildren): ReactNode {
  useSentPlanFeedback();
  return children;
}

export const plansWiring: readonly FeatureWiring[] = [
  {
    roles: ['dispatcher', 'unit'],
    Provider: createProvider(
      PlanRepositoryContext,
      ({ api }) => new HttpPlanRepository(api)
    ),
  },
  {
    roles: ['dispatcher', 'unit'],
    Provider: createProvider(
      WorkSiteRepositoryContext,
      ({ api }) => new HttpWorkSiteRepository(api)
    ),
  },
  { roles: ['dispatcher', 'unit'], Provider: SentPlanFeedback },
  { roles: ['dispatcher'], tabBadges: { plans: PendingPlansBadge } },
  {
    roles: ['unit'],
    Banner: CancellationAlert,
    tabBadges: { plans: RejectedPlansBadge },
  },
];
