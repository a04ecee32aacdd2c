import { approvePlanSchema, type ConstructionPlan } from '@railhead/contracts';
import { generateConstructionOrderText } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppButton, AppDialog } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { FormError, showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';

import { usePlanDecision } from '../../plan-queries';

const ORDER_TEXT_LINE_COUNT = 10;

interface ApproveDialogProps {
  readonly plan: ConstructionPlan;
  readonly onDismiss: () => void;
}

export function ApproveDialog({
  plan,
  onDismiss,
}: ApproveDialogProps): ReactNode {
  const showMessage = useSnackbar();
  const form = useAppForm(approvePlanSchema.unwrap(), {
    orderText: generateConstructionOrderText(plan, useLine().timeZone),
  });
  const decision = usePlanDecision({
    onSuccess: () => {
      showMessage(formatMessage('plan.approve.done'));
      onDismiss();
    },
    onError: (error) => showFormError(form, error),
  });
  const approvePlan = form.handleSubmit((body) =>
    decision.mutate({ planId: plan.id, action: 'approve', body })
  );

  return (
    <AppDialog
      title={formatMessage('plan.approve.title')}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('plan.approve.confirm')}
          isLoading={decision.isPending}
          onPress={approvePlan}
        />
      }
    >
      <FormError control={form.control} />
      <TextField
        multiline
        numberOfLines={ORDER_TEXT_LINE_COUNT}
        control={form.control}
        name="orderText"
        label={formatMessage('plan.approve.text')}
        hint={formatMessage('plan.approve.hint')}
      />
    </AppDialog>
  );
}
