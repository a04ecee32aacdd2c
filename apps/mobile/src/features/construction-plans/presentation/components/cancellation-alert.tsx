import type { ConstructionPlan } from '@railhead/contracts';
import { expandSpeechText, formatChainageRange } from '@railhead/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Notice } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiQuery } from '@/core/queries/use-api-query';
import { spacing } from '@/core/theme/theme';

import { formatLimits } from '../format-period';
import { usePlanDecision, usePlanRepository } from '../plan-queries';

function useCancellationAnnouncement(plan: ConstructionPlan): void {
  const { announcer } = useUserDependencies();
  const id = `plan-cancellation:${plan.id}`;
  const text = formatMessage('plan.cancellation.speech', {
    limits: formatChainageRange(plan),
  });

  useEffect(() => {
    announcer.addAnnouncement({
      id,
      // The lowest priority, so that a train warning interrupts it.
      kind: 'order',
      speechText: expandSpeechText(text),
      notification: {
        title: formatMessage('plan.cancellation.title'),
        body: text,
      },
    });
    return () => announcer.cancelAnnouncement(id);
  }, [announcer, id, text]);
}

interface CancellationNoticeProps {
  readonly plan: ConstructionPlan;
  readonly remainingCount: number;
}

function CancellationNotice({
  plan,
  remainingCount,
}: CancellationNoticeProps): ReactNode {
  const { timeZone } = useLine();
  const decision = usePlanDecision();
  useCancellationAnnouncement(plan);

  return (
    <Column style={styles.banner}>
      <Notice tone="danger" message={formatMessage('plan.cancellation.title')}>
        <AppText variant="detail">{formatLimits(plan, timeZone)}</AppText>
        {plan.cancelReason !== null && (
          <AppText variant="label" numberOfLines={2}>
            {plan.cancelReason}
          </AppText>
        )}
        <AppButton
          variant="danger"
          label={joinDetails(
            formatMessage('plan.cancellation.acknowledge'),
            remainingCount > 0 &&
              formatMessage('plan.cancellation.more', { count: remainingCount })
          )}
          isLoading={decision.isPending}
          onPress={() =>
            decision.mutate({
              planId: plan.id,
              action: 'acknowledge-cancellation',
            })
          }
        />
      </Notice>
    </Column>
  );
}

/** Shows a unit its unacknowledged cancellations one at a time, earliest start first. */
export function CancellationAlert(): ReactNode {
  const repository = usePlanRepository();
  const { data: plans = [] } = useApiQuery({
    queryKey: ['plans', 'cancellations'],
    loadData: () => repository.listUnacknowledgedCancellations(),
    refreshOn: ['plan:changed'],
  });
  const [plan] = plans;
  if (!plan) return null;
  return (
    <CancellationNotice
      key={plan.id}
      plan={plan}
      remainingCount={plans.length - 1}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
