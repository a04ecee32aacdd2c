import { approvePlanSchema, type ConstructionPlan } from '@railhead/contracts';
import { generateConstructionOrderText } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, Notice } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';

import { usePlanDecision } from '../../use-plans';

const ORDER_TEXT_LINE_COUNT = 10;

interface ApproveDialogProps {
  readonly plan: ConstructionPlan;
  readonly onClose: () => void;
}

export function ApproveDialog({
  plan,
  onClose,
}: ApproveDialogProps): ReactNode {
  const showMessage = useSnackbar();
  const form = useAppForm(approvePlanSchema.unwrap(), {
    orderText: generateConstructionOrderText(plan, useLine().timeZone),
  });
  const decision = usePlanDecision({
    onSuccess: () => {
      showMessage(formatMessage('plan.approve.done'));
      onClose();
    },
    onError: (error) => showFormError(form, error),
  });
  const approvePlan = form.handleSubmit((body) =>
    decision.mutate({ planId: plan.id, action: 'approve', body })
  );
  const errorMessage = form.formState.errors.root?.message;

  return (
    <AppDialog
      title={formatMessage('plan.approve.title')}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onClose}
      action={
        <AppButton
          label={formatMessage('plan.approve.confirm')}
          isLoading={decision.isPending}
          onPress={approvePlan}
        />
      }
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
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
