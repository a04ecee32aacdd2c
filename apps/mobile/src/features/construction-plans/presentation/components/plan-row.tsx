import type { ConstructionPlan } from '@railhead/contracts';
import {
  isCancellationUnacknowledged,
  type PlanStatus,
} from '@railhead/domain';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, ListRow, Row, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { OutboxStatusPill } from '@/core/outbox/outbox-status-pill';
import { useUser } from '@/core/session/use-user';
import { spacing, type Tone } from '@/core/theme/theme';

import type { UnsentPlan } from '../../domain/unsent-plans';
import { formatLimits } from '../format-period';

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
  const { timeZone } = useLine();
  const { role } = useUser();
  return (
    <ListRow
      icon={plan.type === 'weekly' ? CalendarRange : HardHat}
      tone={STATUS_TONES[plan.status]}
      title={plan.content}
      subtitle={formatLimits(plan, timeZone)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row style={styles.statusRow}>
        <Column>
          <PlanStatusPill status={plan.status} />
        </Column>
        <AppText variant="detail" tone="neutral" numberOfLines={2}>
          {joinDetails(
            plan.type === 'weekly' && formatMessage('plan.type.weekly'),
            role === 'dispatcher' && plan.unitName
          )}
        </AppText>
      </Row>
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
  const { timeZone } = useLine();
  const tone = firstItem.status === 'rejected' ? 'danger' : 'warning';
  return (
    <ListRow
      icon={CloudUpload}
      tone={tone}
      title={input.content}
      subtitle={formatLimits(input, timeZone)}
      onPress={() => router.push(`/plan/edit?outboxItemId=${firstItem.id}`)}
    >
      <Row style={styles.statusRow}>
        <OutboxStatusPill status={firstItem.status} />
      </Row>
      <AppText variant="detail" tone={tone}>
        {firstItem.errorMessage ?? formatMessage('plans.unsent.hint')}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  statusRow: { marginVertical: spacing.xxs },
});
