import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError, type AppError } from '../errors/app-error';

function isFieldPath<Values extends FieldValues>(
  values: Values,
  path: string
): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}

/** Shows a refusal beside the fields that it names, or else as `formState.errors.root`. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: AppError
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  if (fieldErrors.length === 0)
    form.setError('root', { message: error.message });
  for (const { path, message } of fieldErrors) {
    form.setError(
      isFieldPath(form.getValues(), path) ? path : 'root',
      { message },
      { shouldFocus: true }
    );
  }
}
