import {
  type CloseHazard,
  closeHazardSchema,
  type Hazard,
} from '@railhead/contracts';
import { formatChainageRange } from '@railhead/domain';
import { noop } from 'es-toolkit/function';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, AppText, Notice } from '@/core/components';
import { TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { useHazardRepository } from '../../hazard-repository-context';

interface CloseHazardDialogProps {
  readonly hazard: Hazard;
  readonly onDismiss: () => void;
}

export function CloseHazardDialog({
  hazard: { id, zone },
  onDismiss,
}: CloseHazardDialogProps): ReactNode {
  const repository = useHazardRepository();
  const form = useAppForm(closeHazardSchema.unwrap(), { note: '' });
  const mutation = useApiMutation({
    sendWrite: (input: CloseHazard, key) =>
      repository.closeHazard(id, input, key),
    onSuccess: onDismiss,
    onError: noop,
  });

  return (
    <AppDialog
      hasUnsavedInput={form.formState.isDirty}
      title={formatMessage('hazard.close.title')}
      onDismiss={onDismiss}
      action={
        <AppButton
          variant="danger"
          label={formatMessage(
            zone ? 'hazard.close.confirmLift' : 'hazard.close.confirm'
          )}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit((input) => mutation.mutate(input))}
        />
      }
    >
      <AppText>
        {zone
          ? formatMessage('hazard.close.zoneMessage', {
              range: formatChainageRange(zone),
            })
          : formatMessage('hazard.close.message')}
      </AppText>
      <TextField
        multiline
        control={form.control}
        name="note"
        label={formatMessage('hazard.close.note')}
        placeholder={formatMessage('hazard.close.notePlaceholder')}
      />
      {mutation.error && (
        <Notice tone="danger" message={mutation.error.message} />
      )}
    </AppDialog>
  );
}
