import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '../components';

interface FormErrorProps<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
}

/** The error that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: FormErrorProps<Values, Output>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
