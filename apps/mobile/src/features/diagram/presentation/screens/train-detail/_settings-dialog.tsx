import {
  type Train,
  type TrainSettings,
  trainSettingsSchema,
} from '@railhead/contracts';
import { DIRECTIONS } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppButton, AppDialog } from '@/core/components';
import {
  FormError,
  NumberField,
  SegmentedField,
  showFormError,
  TrackField,
  useAppForm,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { useTrainRepository } from '../../train-repository-context';

export function SettingsDialog({
  train,
  onDismiss,
}: {
  readonly train: Train;
  readonly onDismiss: () => void;
}): ReactNode {
  const repository = useTrainRepository();
  const form = useAppForm(trainSettingsSchema, train);
  const update = useApiMutation({
    sendWrite: (settings: TrainSettings) =>
      repository.updateSettings(train.id, settings),
    onSuccess: onDismiss,
    onError: (error) => showFormError(form, error),
  });

  return (
    <AppDialog
      hasUnsavedInput={form.formState.isDirty}
      title={formatMessage('train.settings')}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('common.save')}
          isLoading={update.isPending}
          onPress={form.handleSubmit((settings) => update.mutate(settings))}
        />
      }
    >
      <TrackField control={form.control} name="track" />
      <NumberField
        control={form.control}
        name="lengthM"
        label={formatMessage('train.length')}
      />
      <SegmentedField
        control={form.control}
        name="wagonSide"
        label={formatMessage('train.wagonSide')}
        hint={formatMessage('train.wagonSideHint')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: formatMessage(`direction.${value}`),
        }))}
      />
      <FormError control={form.control} />
    </AppDialog>
  );
}
