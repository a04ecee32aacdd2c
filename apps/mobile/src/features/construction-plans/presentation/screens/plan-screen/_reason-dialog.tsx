import {
  type CancelPlan,
  cancelPlanSchema,
  rejectPlanSchema,
} from '@railhead/contracts';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, AppText } from '@/core/components';
import { FormError, showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';

import { usePlanDecision } from '../../plan-queries';

const SCHEMAS = { reject: rejectPlanSchema, cancel: cancelPlanSchema.unwrap() };

interface ReasonDialogProps {
  readonly planId: string;
  readonly action: keyof typeof SCHEMAS;
  readonly message: string;
  readonly onDismiss: () => void;
}

export function ReasonDialog({
  planId,
  action,
  message,
  onDismiss,
}: ReasonDialogProps): ReactNode {
  const form = useAppForm<CancelPlan, CancelPlan>(SCHEMAS[action], {
    reason: '',
  });
  const decision = usePlanDecision({
    onSuccess: onDismiss,
    onError: (error) => showFormError(form, error),
  });
  const sendDecision = form.handleSubmit((body) =>
    decision.mutate({ planId, action, body })
  );

  return (
    <AppDialog
      title={formatMessage(`plan.${action}.title`)}
      dismissLabel={
        action === 'cancel' ? formatMessage('plan.cancel.dismiss') : undefined
      }
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      action={
        <AppButton
          variant="danger"
          label={formatMessage(`plan.${action}.confirm`)}
          isLoading={decision.isPending}
          onPress={sendDecision}
        />
      }
    >
      <FormError control={form.control} />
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
