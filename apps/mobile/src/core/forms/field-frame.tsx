import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '../components';
import { useScreenReaderMessage } from '../feedback/use-screen-reader-message';
import { radii, sizes, spacing } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

export interface FieldTexts {
  readonly label: string;
  readonly hint?: string;
  readonly errorMessage?: string;
}

/** The props of a field that is bound to a form value. */
export interface BoundFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<FieldTexts, 'errorMessage'> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldTexts>): ReactNode {
  useScreenReaderMessage(errorMessage);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="detail" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="detail" tone="neutral">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  readonly hasError: boolean;
  readonly isFocused?: boolean;
}

export function FieldBox({
  hasError,
  isFocused,
  children,
}: FieldBoxProps): ReactNode {
  const { colors, tones } = useAppTheme();
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: colors.surface },
        isFocused && { borderColor: tones.primary.text },
        hasError && { borderColor: tones.danger.text },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
  },
});
