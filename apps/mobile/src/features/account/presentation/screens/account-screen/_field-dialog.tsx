import type { ReactNode } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { AppButton, AppDialog } from '@/core/components';
import type { AppResult } from '@/core/errors/app-error';
import { FormError, showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

interface FieldDialogProps<Input extends FieldValues, Output> extends Pick<
  TextInputProps,
  'inputMode' | 'autoComplete'
> {
  readonly title: string;
  readonly label: string;
  readonly hint: string;
  readonly name: FieldPath<Input>;
  readonly schema: z.ZodType<Output, Input>;
  readonly defaultValues: DefaultValues<Input>;
  readonly saveValues: (values: Output) => AppResult<unknown>;
  readonly onDismiss: () => void;
}

/** A dialog that edits and saves one text field. */
export function FieldDialog<
  Input extends FieldValues,
  Output extends FieldValues,
>({
  title,
  schema,
  defaultValues,
  saveValues,
  onDismiss,
  ...fieldProps
}: FieldDialogProps<Input, Output>): ReactNode {
  const form = useAppForm(schema, defaultValues);
  const update = useApiMutation({
    sendWrite: saveValues,
    onSuccess: onDismiss,
    onError: (error) => showFormError(form, error),
  });
  const submitForm = form.handleSubmit((values) => update.mutate(values));

  return (
    <AppDialog
      hasUnsavedInput={form.formState.isDirty}
      title={title}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('common.save')}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        control={form.control}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
    </AppDialog>
  );
}
