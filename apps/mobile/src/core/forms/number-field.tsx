import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatMessage } from '../i18n/format-message';
import type { BoundFieldProps } from './field-frame';
import { chainageCodec, decimalCodec, type NumberCodec } from './number-codecs';
import { LabelledInput, type LabelledInputProps } from './text-field';

type NumberFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  LabelledInputProps;

/** Edits a number as text. Text that is empty or does not parse sets the value to NaN. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  codec = decimalCodec,
  onChangeText,
  ...inputProps
}: NumberFieldProps<Values, Output> & {
  readonly codec?: NumberCodec;
}): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');

  // The typed text is shown for as long as it accounts for the form's value.
  const isTypedValue = Object.is(
    codec.parseText(typedText).unwrapOr(NaN),
    value
  );
  const formattedValue = Number.isFinite(value) ? codec.formatValue(value) : '';
  const text = isTypedValue ? typedText : formattedValue;
  const errorMessage =
    fieldState.error &&
    codec.parseText(text).match(() => fieldState.error?.message, formatMessage);

  const handleChangeText = (newText: string): void => {
    setTypedText(newText);
    onChange(codec.parseText(newText).unwrapOr(NaN));
    onChangeText?.(newText);
  };

  return (
    <LabelledInput
      keyboardType="decimal-pad"
      autoCorrect={false}
      {...inputProps}
      ref={ref}
      value={text}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={errorMessage}
    />
  );
}

/** Edits a value in km, in any spelling that `parseChainage` accepts. */
export function ChainageField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>
): ReactNode {
  return (
    <NumberField
      codec={chainageCodec}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      placeholder={formatMessage('form.chainagePlaceholder')}
      {...props}
    />
  );
}
