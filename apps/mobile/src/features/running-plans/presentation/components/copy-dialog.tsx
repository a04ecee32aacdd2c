import type { RunningPlan } from '@railhead/contracts';
import { addLocalDays } from '@railhead/domain';
import { type ReactNode, useState } from 'react';

import { AppButton, AppDialog } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { DateTimeInput } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { formatLocalDate } from '@/core/i18n/format-time';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { copyPlans, type PlanCopy } from '../../domain/copy-plans';
import { useRunningPlanRepository } from '../running-plan-queries';

interface CopyDialogProps {
  readonly plans: readonly RunningPlan[];
  readonly sourceDate: string;
  readonly onDismiss: () => void;
}

export function CopyDialog({
  plans,
  sourceDate,
  onDismiss,
}: CopyDialogProps): ReactNode {
  const repository = useRunningPlanRepository();
  const showMessage = useSnackbar();
  const [date, setDate] = useState(addLocalDays(sourceDate, 1));
  const count = plans.length;
  const isSourceDate = date === sourceDate;
  const { mutate, isPending, error } = useApiMutation({
    sendWrite: (copy: PlanCopy, key) => copyPlans(repository, copy, key),
    onSuccess: () => {
      showMessage(
        formatMessage('trip.copy.done', { count, date: formatLocalDate(date) })
      );
      onDismiss();
    },
  });

  return (
    <AppDialog
      title={formatMessage('trip.copy.title', { count })}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('trip.copy.apply')}
          isDisabled={isSourceDate}
          isLoading={isPending}
          onPress={() => mutate({ plans, date })}
        />
      }
    >
      <DateTimeInput
        mode="date"
        label={formatMessage('date.label')}
        value={date}
        onChange={setDate}
        errorMessage={
          isSourceDate ? formatMessage('trip.copy.sameDate') : error?.message
        }
      />
    </AppDialog>
  );
}
