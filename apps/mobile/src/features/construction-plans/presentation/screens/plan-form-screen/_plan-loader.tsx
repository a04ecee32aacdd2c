import type { PlanDetail } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { usePlanDetail } from '../../use-plans';

interface PlanLoaderProps {
  readonly planId: string;
  /** Renders a whole screen. */
  readonly children: (plan: PlanDetail) => ReactNode;
}

export function PlanLoader({
  planId,
  children: renderScreen,
}: PlanLoaderProps): ReactNode {
  const query = usePlanDetail(planId);
  if (query.data) return renderScreen(query.data);
  return (
    <Screen title={formatMessage('plan.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
