import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';
import { useApiQuery } from '@/core/queries/use-api-query';

import { usePlanRepository } from '../plan-queries';

export function PendingPlansBadge(): ReactNode {
  const repository = usePlanRepository();
  const { data } = useApiQuery({
    queryKey: ['plans', 'pending-count'],
    loadData: () => repository.countPendingPlans(),
    refreshOn: ['plan:changed'],
  });
  return <CountBadge count={data?.count ?? 0} tone="warning" />;
}
