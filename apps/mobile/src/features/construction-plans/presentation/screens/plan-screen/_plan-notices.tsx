import type { PlanDetail } from '@railhead/contracts';
import { hasPlanEnded, isCancellationUnacknowledged } from '@railhead/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useTimedValue } from '@/core/time/use-now-ms';

import { UnsentPlanRow } from '../../components/plan-row';
import { useUnsentPlans } from '../../plan-queries';

export function PlanNotices({
  plan,
}: {
  readonly plan: PlanDetail;
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  const hasEnded = useTimedValue((nowMs) => hasPlanEnded(plan, nowMs));
  const unsentPlan = useUnsentPlans().find(({ planId }) => planId === plan.id);
  return (
    <>
      {unsentPlan && <UnsentPlanRow unsentPlan={unsentPlan} />}
      {plan.rejectReason !== null && plan.status !== 'cancelled' && (
        <Notice
          tone="danger"
          message={formatMessage('plan.rejectReason', {
            reason: plan.rejectReason,
          })}
        />
      )}
      {plan.status === 'submitted' && hasEnded && (
        <Notice tone="warning" message={formatMessage('plan.ended')} />
      )}
      {plan.status === 'approved' && plan.type === 'weekly' && (
        <Notice tone="neutral" message={formatMessage('plan.weeklyNotice')} />
      )}
      {isCancellationUnacknowledged(plan) && (
        <Notice
          tone="warning"
          message={formatMessage('plan.cancellation.pending')}
        />
      )}
      {plan.cancellationAcknowledgedAt !== null && (
        <Notice
          tone="primary"
          message={formatMessage('plan.cancellation.acknowledged', {
            time: formatLineTime(plan.cancellationAcknowledgedAt, 'dateTime'),
          })}
        />
      )}
    </>
  );
}
