import type { PropsWithChildren, ReactNode } from 'react';

import { AppButton, Screen } from '@/core/components';
import type { AppResult } from '@/core/errors/app-error';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { FormActions } from './use-record-form';

/** An action on a stored record, offered beside Save. It asks first. */
interface RecordAction {
  readonly kind: 'delete' | 'deactivate' | 'reactivate';
  readonly recordName: string;
  /** What deleting or deactivating does. */
  readonly consequence: string;
  readonly sendWrite: (idempotencyKey: string) => AppResult<unknown>;
  /** Defaults to going back. */
  readonly leaveScreen?: () => void;
}

interface FormScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  readonly form: FormActions;
  readonly recordAction?: RecordAction;
}

export function RecordActionButton({
  form,
  action: { kind, recordName, consequence, sendWrite, leaveScreen },
}: {
  readonly form: FormActions;
  readonly action: RecordAction;
}): ReactNode {
  const requestConfirmation = useConfirmation();
  const write = useApiMutation({
    sendWrite: (_input: void, idempotencyKey) => sendWrite(idempotencyKey),
    onSuccess: () => form.closeForm(leaveScreen),
    onError: form.showError,
  });
  const label = formatMessage(`admin.${kind}`);
  const isDestructive = kind !== 'reactivate';

  const confirmAction = (): void =>
    requestConfirmation({
      title: formatMessage(`admin.${kind}.title`, { name: recordName }),
      message: isDestructive
        ? consequence
        : formatMessage('admin.reactivate.message'),
      confirmLabel: label,
      isDestructive,
      onConfirm: () => write.mutate(),
    });

  return (
    <AppButton
      variant={isDestructive ? 'dangerTint' : 'secondary'}
      label={label}
      isLoading={write.isPending}
      onPress={confirmAction}
    />
  );
}

export function FormScreen({
  form,
  recordAction,
  ...screenProps
}: FormScreenProps): ReactNode {
  return (
    <Screen
      {...screenProps}
      errorMessage={form.errorMessage}
      footer={
        <>
          {recordAction && (
            <RecordActionButton form={form} action={recordAction} />
          )}
          <AppButton
            label={formatMessage('common.save')}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    />
  );
}
