import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';
import { PlanConflicts } from '@/features/conflicts/presentation/components/plan-conflicts';

import { PlanHistory } from '../../components/plan-history';
import { usePlanDetail } from '../../plan-queries';
import { OverlapSection } from './_overlap-section';
import { PlanNotices } from './_plan-notices';
import { PlanSummary } from './_plan-summary';
import { PrimaryActions } from './_primary-actions';
import { SecondaryActions } from './_secondary-actions';

/** A unit's view of its plan, and the dispatcher's Plan Review. */
export function PlanView({ planId }: { readonly planId: string }): ReactNode {
  const { role } = useUser();
  const query = usePlanDetail(planId);
  const { data } = query;
  const isReviewable =
    role === 'dispatcher' &&
    (data?.status === 'submitted' || data?.status === 'approved');

  return (
    <Screen
      title={formatMessage(data ? `plan.title.${data.type}` : 'plan.title')}
      subtitle={data?.unitName}
      footer={data && <PrimaryActions plan={data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(plan) => (
          <>
            <PlanNotices plan={plan} />
            <PlanSummary plan={plan} />
            {isReviewable && (
              <>
                <OverlapSection plan={plan} />
                <PlanConflicts planId={plan.id} type={plan.type} />
              </>
            )}
            <PlanHistory entries={plan.history} />
            <SecondaryActions plan={plan} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanView planId={id} />;
}
