import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useLineDate } from '@/core/time/use-line-time';

import { toPlanQuery } from '../../domain/plan-filter';
import { usePlanRepository } from '../plan-queries';

/** Counts the unit's rejected plans for today and later. */
export function RejectedPlansBadge(): ReactNode {
  const repository = usePlanRepository();
  const query = toPlanQuery(
    { period: 'upcoming', date: useLineDate(), status: 'rejected' },
    useLine().timeZone
  );
  const { data } = useApiQuery({
    queryKey: ['plans', 'rejected', query],
    loadData: () => repository.listPlans(query),
    refreshOn: ['plan:changed'],
  });
  return <CountBadge count={data?.items.length ?? 0} tone="warning" />;
}
