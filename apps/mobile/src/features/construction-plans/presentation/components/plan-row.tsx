import type { ConstructionPlan } from '@railhead/contracts';
import {
  formatChainageRange,
  isCancellationUnacknowledged,
  type PlanStatus,
} from '@railhead/domain';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { AppText, ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { OutboxStatusPill } from '@/core/outbox/outbox-status-pill';
import { useUser } from '@/core/session/use-user';
import type { Tone } from '@/core/theme/theme';

import type { UnsentPlan } from '../../domain/unsent-plans';
import { formatPeriod } from '../format-period';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'primary',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function PlanStatusPill({
  status,
}: {
  readonly status: PlanStatus;
}): ReactNode {
  return (
    <StatusPill
      label={formatMessage(`plans.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

function PlanDetails({
  plan,
}: {
  readonly plan: ConstructionPlan | UnsentPlan['input'];
}): ReactNode {
  const { timeZone } = useLine();
  return (
    <>
      <AppText variant="detail" numberOfLines={2}>
        {plan.content}
      </AppText>
      <AppText variant="detail" tone="neutral">
        {joinDetails(
          plan.type === 'weekly' && formatMessage('plan.type.weekly'),
          formatPeriod(plan, timeZone),
          formatMessage(`track.phrase.${plan.track}`)
        )}
      </AppText>
    </>
  );
}

interface PlanRowProps {
  readonly plan: ConstructionPlan;
  readonly isSelected?: boolean;
  /** Defaults to opening the plan's screen. */
  readonly onPress?: () => void;
}

export function PlanRow({
  plan,
  isSelected,
  onPress = () => router.push(`/plan/${plan.id}`),
}: PlanRowProps): ReactNode {
  const { role } = useUser();
  return (
    <ListRow
      icon={plan.type === 'weekly' ? CalendarRange : HardHat}
      tone={STATUS_TONES[plan.status]}
      title={formatChainageRange(plan)}
      status={<PlanStatusPill status={plan.status} />}
      isSelected={isSelected}
      onPress={onPress}
    >
      <PlanDetails plan={plan} />
      {role === 'dispatcher' && (
        <AppText variant="detail" tone="neutral" numberOfLines={1}>
          {plan.unitName}
        </AppText>
      )}
      {plan.status === 'rejected' && (
        <AppText variant="detail" tone="danger" numberOfLines={2}>
          {plan.rejectReason}
        </AppText>
      )}
      {isCancellationUnacknowledged(plan) && (
        <AppText variant="label" tone="warning">
          {formatMessage('plans.unacknowledged')}
        </AppText>
      )}
    </ListRow>
  );
}

export function UnsentPlanRow({
  unsentPlan: { firstItem, input },
}: {
  readonly unsentPlan: UnsentPlan;
}): ReactNode {
  const tone = firstItem.status === 'rejected' ? 'danger' : 'warning';
  return (
    <ListRow
      icon={CloudUpload}
      tone={tone}
      title={formatChainageRange(input)}
      status={<OutboxStatusPill status={firstItem.status} />}
      onPress={() => router.push(`/plan/edit?outboxItemId=${firstItem.id}`)}
    >
      <PlanDetails plan={input} />
      <AppText variant="detail" tone={tone}>
        {firstItem.errorMessage ?? formatMessage('plans.unsent.hint')}
      </AppText>
    </ListRow>
  );
}
