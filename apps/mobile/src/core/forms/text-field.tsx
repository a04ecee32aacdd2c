import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AppTextInput,
  type AppTextInputProps,
} from '../components/app-text-input';
import { sizes, spacing, typography } from '../theme/theme';
import {
  type BoundFieldProps,
  FieldBox,
  FieldFrame,
  type FieldTexts,
} from './field-frame';

export interface LabelledInputProps extends FieldTexts, AppTextInputProps {
  /** A unit or a button inside the field, after the text. */
  readonly trailing?: ReactNode;
}

export function LabelledInput({
  label,
  hint,
  errorMessage,
  trailing,
  onBlur,
  ...inputProps
}: LabelledInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <FieldBox hasError={Boolean(errorMessage)} isFocused={isFocused}>
        <AppTextInput
          aria-label={label}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & LabelledInputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledInput
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 2.5 * sizes.touchTarget,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
