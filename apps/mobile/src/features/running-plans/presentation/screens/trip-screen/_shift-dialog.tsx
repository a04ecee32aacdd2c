import type { RunningPlan } from '@railhead/contracts';
import { shiftSchedule } from '@railhead/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { AppButton, AppDialog } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import {
  FormError,
  NumberField,
  SegmentedField,
  showFormError,
  useAppForm,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { RunningPlanUpdate } from '../../../domain/running-plan-repository';
import { useRunningPlanRepository } from '../../running-plan-queries';

const MAX_SHIFT_MINUTES = 1440;

const shiftSchema = z.object({
  sign: z.enum(['earlier', 'later']),
  minutes: z
    .int(formatMessage('trip.shift.minutesInvalid', { max: MAX_SHIFT_MINUTES }))
    .min(1)
    .max(MAX_SHIFT_MINUTES),
});

interface ShiftDialogProps {
  readonly plan: RunningPlan;
  readonly onDismiss: () => void;
}

export function ShiftDialog({ plan, onDismiss }: ShiftDialogProps): ReactNode {
  const repository = useRunningPlanRepository();
  const showMessage = useSnackbar();
  // A retry after a lost response must not shift the already shifted plan.
  const [basePlan] = useState(plan);
  const form = useAppForm(shiftSchema, { sign: 'later', minutes: 10 });
  const { mutate, isPending } = useApiMutation({
    sendWrite: (update: RunningPlanUpdate, key) =>
      repository.updatePlan(update, key),
    onSuccess: () => {
      showMessage(formatMessage('trip.shift.done'));
      onDismiss();
    },
    onError: (error) => showFormError(form, error),
  });
  const submitShift = form.handleSubmit(({ sign, minutes }) =>
    mutate({
      id: basePlan.id,
      version: basePlan.version,
      ...shiftSchedule(basePlan, sign === 'later' ? minutes : -minutes),
    })
  );

  return (
    <AppDialog
      hasUnsavedInput={form.formState.isDirty}
      title={formatMessage('trip.shift')}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('trip.shift.apply')}
          isLoading={isPending}
          onPress={submitShift}
        />
      }
    >
      <SegmentedField
        control={form.control}
        name="sign"
        label={formatMessage('trip.shift.direction')}
        options={shiftSchema.shape.sign.options.map((value) => ({
          value,
          label: formatMessage(`date.${value}`),
        }))}
      />
      <NumberField
        control={form.control}
        name="minutes"
        label={formatMessage('trip.shift.minutes')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <FormError control={form.control} />
    </AppDialog>
  );
}
