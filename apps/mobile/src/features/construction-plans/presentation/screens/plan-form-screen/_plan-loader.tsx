import type { PlanDetail } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { ScreenLoader } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { usePlanDetail } from '../../plan-queries';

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
  return (
    <ScreenLoader title={formatMessage('plan.title')} query={query}>
      {renderScreen}
    </ScreenLoader>
  );
}
