import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import type { ReactNode } from 'react';

import { AppButton, AppText } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useTimeFormatter } from '@/core/time/use-line-time';

import type { TripDelay } from '../../domain/conflict-repository';
import { CONFLICT_EVENTS, useConflictRepository } from '../conflict-queries';

export interface TripReference {
  readonly runningPlanId: string;
  readonly trainCode: string;
}

/** Offers the smallest later departure that clears the timed conflicts of a trip. */
export function ResolutionButton({
  runningPlanId,
  trainCode,
}: TripReference): ReactNode {
  const repository = useConflictRepository();
  const formatLineTime = useTimeFormatter();
  const showMessage = useSnackbar();
  const { data: resolution, error } = useApiQuery({
    queryKey: ['conflict-resolution', runningPlanId],
    loadData: () => repository.getResolution(runningPlanId),
    refreshOn: CONFLICT_EVENTS,
  });
  const { mutate: applyResolution, isPending } = useApiMutation({
    sendWrite: (delay: TripDelay, key) =>
      repository.applyResolution(delay, key),
    onSuccess: (plan, { delayMinutes }) =>
      showMessage(
        formatMessage('conflict.resolved', {
          train: plan.trainCode,
          minutes: delayMinutes,
        })
      ),
  });

  if (resolution?.status === 'available') {
    const { delayMinutes, departureAt } = resolution;
    return (
      <AppButton
        icon={ClockArrowUp}
        label={formatMessage('conflict.resolve', {
          train: trainCode,
          time: formatLineTime(departureAt, 'time'),
          minutes: delayMinutes,
        })}
        isLoading={isPending}
        onPress={() => applyResolution({ runningPlanId, delayMinutes })}
      />
    );
  }
  const message =
    resolution?.status === 'unavailable'
      ? formatMessage('conflict.noResolution', { train: trainCode })
      : error?.message;
  return message ? (
    <AppText variant="detail" tone="neutral">
      {message}
    </AppText>
  ) : null;
}
