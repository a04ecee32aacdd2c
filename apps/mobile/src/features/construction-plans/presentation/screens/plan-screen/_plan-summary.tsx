import type { PlanDetail } from '@railhead/contracts';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Card,
  Column,
  DetailRow,
  ListRow,
  Row,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';

import { PlanContact } from '../../components/plan-contact';
import { PlanStatusPill } from '../../components/plan-row';
import { formatPeriod } from '../../format-period';

export function PlanSummary({
  plan,
}: {
  readonly plan: PlanDetail;
}): ReactNode {
  const { timeZone } = useLine();
  const { weeklyPlan, orderNumber } = plan;
  return (
    <Column gap="xs">
      <Card>
        <Row wrap>
          <PlanStatusPill status={plan.status} />
          {orderNumber !== null && (
            <StatusPill
              tone="neutral"
              label={joinDetails(
                formatMessage('plan.order', { number: orderNumber }),
                plan.status === 'cancelled' && formatMessage('plan.order.void')
              )}
            />
          )}
        </Row>
        <Column gap="xxs">
          <AppText variant="strong">{formatOccupancy(plan)}</AppText>
          <AppText>{formatPeriod(plan, timeZone)}</AppText>
        </Column>
        <Divider />
        <AppText selectable>{plan.content}</AppText>
        <DetailRow
          label={formatMessage('plan.headcount')}
          value={formatMessage('quantity.people', { count: plan.headcount })}
        />
        <DetailRow
          label={formatMessage('plan.machinery')}
          value={plan.machinery || formatMessage('plan.none')}
        />
      </Card>
      <PlanContact contact={plan.contact} />
      {weeklyPlan && (
        <ListRow
          icon={CalendarRange}
          title={formatMessage('plan.title.weekly')}
          subtitle={formatPeriod(weeklyPlan, timeZone)}
          status={<PlanStatusPill status={weeklyPlan.status} />}
          onPress={() => router.push(`/plan/${weeklyPlan.id}`)}
        />
      )}
    </Column>
  );
}
