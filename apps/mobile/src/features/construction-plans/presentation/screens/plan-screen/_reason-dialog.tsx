import {
  type CancelPlan,
  cancelPlanSchema,
  rejectPlanSchema,
} from '@railhead/contracts';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, AppText, Notice } from '@/core/components';
import { showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';

import { usePlanDecision } from '../../use-plans';

const SCHEMAS = { reject: rejectPlanSchema, cancel: cancelPlanSchema.unwrap() };

interface ReasonDialogProps {
  readonly planId: string;
  readonly action: keyof typeof SCHEMAS;
  readonly message: string;
  readonly onClose: () => void;
}

export function ReasonDialog({
  planId,
  action,
  message,
  onClose,
}: ReasonDialogProps): ReactNode {
  const form = useAppForm<CancelPlan, CancelPlan>(SCHEMAS[action], {
    reason: '',
  });
  const decision = usePlanDecision({
    onSuccess: onClose,
    onError: (error) => showFormError(form, error),
  });
  const sendDecision = form.handleSubmit((body) =>
    decision.mutate({ planId, action, body })
  );
  const errorMessage = form.formState.errors.root?.message;

  return (
    <AppDialog
      title={formatMessage(`plan.${action}.title`)}
      dismissLabel={
        action === 'cancel' ? formatMessage('plan.cancel.dismiss') : undefined
      }
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onClose}
      action={
        <AppButton
          variant="danger"
          label={formatMessage(`plan.${action}.confirm`)}
          isLoading={decision.isPending}
          onPress={sendDecision}
        />
      }
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <AppText tone="neutral">{message}</AppText>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={formatMessage('plan.reason')}
      />
    </AppDialog>
  );
}
