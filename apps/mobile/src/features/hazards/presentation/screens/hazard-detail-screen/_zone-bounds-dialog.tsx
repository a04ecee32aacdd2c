import type { Hazard } from '@railhead/contracts';
import { type ChainageRange, formatChainage } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, AppText } from '@/core/components';
import {
  ChainageField,
  FormError,
  showFormError,
  useAppForm,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { createBoundsFormSchema } from '../../../domain/hazard-forms';
import { useHazardRepository } from '../../hazard-repository-context';

interface ZoneBoundsDialogProps {
  readonly hazard: Hazard;
  readonly bounds: ChainageRange;
  readonly onDismiss: () => void;
}

export function ZoneBoundsDialog({
  hazard,
  bounds: { fromKm, toKm },
  onDismiss,
}: ZoneBoundsDialogProps): ReactNode {
  const repository = useHazardRepository();
  const form = useAppForm(createBoundsFormSchema(hazard.km, useLine()), {
    fromKm,
    toKm,
  });
  const mutation = useApiMutation({
    sendWrite: (bounds: ChainageRange, key) =>
      repository.confirmZone(hazard.id, bounds, key),
    onSuccess: onDismiss,
    onError: (error) => showFormError(form, error),
  });

  return (
    <AppDialog
      hasUnsavedInput={form.formState.isDirty}
      title={formatMessage('hazard.zone.adjust')}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('hazard.zone.saveBounds')}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit((bounds) => mutation.mutate(bounds))}
        />
      }
    >
      <AppText tone="neutral">
        {formatMessage('hazard.zone.adjustHint', {
          chainage: formatChainage(hazard.km),
        })}
      </AppText>
      <ChainageField
        control={form.control}
        name="fromKm"
        label={formatMessage('hazard.zone.from')}
      />
      <ChainageField
        control={form.control}
        name="toKm"
        label={formatMessage('hazard.zone.to')}
      />
      <FormError control={form.control} />
    </AppDialog>
  );
}
