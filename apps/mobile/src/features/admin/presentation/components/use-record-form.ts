import { use } from 'react';
import type {
  Control,
  DefaultValues,
  FieldValues,
  UseFormSetValue,
} from 'react-hook-form';
import type { z } from 'zod';

import type { AppError, AppResult } from '@/core/errors/app-error';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { showFormError, useAppForm, useDiscardGuard } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { navigateBack } from '@/core/navigation/navigate-back';
import { ScreenKindContext } from '@/core/navigation/screen-kind';
import { useApiMutation } from '@/core/queries/use-api-mutation';

interface RecordFormOptions<Input, Output, Saved> {
  readonly schema: z.ZodType<Output, Input>;
  readonly defaultValues: DefaultValues<Input>;
  readonly saveRecord: (
    fields: Output,
    idempotencyKey: string
  ) => AppResult<Saved>;
  /** Replaces closing the form after a save. */
  readonly openSavedRecord?: (record: Saved) => void;
}

export interface FormActions {
  readonly isSaving: boolean;
  readonly errorMessage: string | undefined;
  readonly submitForm: () => void;
  readonly showError: (error: AppError) => void;
  /** Leaves the form without asking about unsaved changes. */
  readonly closeForm: (leaveScreen?: () => void) => void;
}

interface RecordForm<Input extends FieldValues, Output> extends FormActions {
  readonly control: Control<Input, unknown, Output>;
  readonly setValue: UseFormSetValue<Input>;
}

/** A form that saves one record and then closes; in a detail pane it stays open. */
export function useRecordForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Saved,
>({
  schema,
  defaultValues,
  saveRecord,
  openSavedRecord,
}: RecordFormOptions<Input, Output, Saved>): RecordForm<Input, Output> {
  const form = useAppForm(schema, defaultValues);
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const isPane = use(ScreenKindContext) === 'pane';
  const showMessage = useSnackbar();

  const showError = (error: AppError): void => showFormError(form, error);
  const closeForm = (leaveScreen = navigateBack): void => {
    releaseGuard();
    if (isPane) showMessage(formatMessage('admin.saved'));
    else leaveScreen();
  };
  const save = useApiMutation({
    sendWrite: saveRecord,
    onSuccess: (record) =>
      closeForm(openSavedRecord && (() => openSavedRecord(record))),
    onError: showError,
  });

  return {
    control: form.control,
    setValue: form.setValue,
    isSaving: save.isPending,
    errorMessage: form.formState.errors.root?.message,
    submitForm: form.handleSubmit((fields) => save.mutate(fields)),
    showError,
    closeForm,
  };
}
