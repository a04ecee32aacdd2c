import { TRACKS } from '@railhead/domain';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Option, SegmentedControl } from '../components';
import { formatMessage } from '../i18n/format-message';
import { type BoundFieldProps, FieldFrame } from './field-frame';

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: BoundFieldProps<Values, Output> & {
  readonly options: readonly Option<string>[];
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function TrackField<Values extends FieldValues, Output>(
  props: Omit<BoundFieldProps<Values, Output>, 'label'>
): ReactNode {
  const options = TRACKS.map((value) => ({
    value,
    label: formatMessage(`track.${value}`),
  }));
  return (
    <SegmentedField
      {...props}
      label={formatMessage('track.label')}
      options={options}
    />
  );
}
