import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Column, Row } from '../components';
import { iconSizes, radii, sizes } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import type { BoundFieldProps } from './field-frame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactNode {
  const { tones } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  const Icon = isChecked ? SquareCheck : Square;
  const detail = fieldState.error?.message ?? hint;
  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => field.onChange(!isChecked)}
      style={styles.button}
    >
      <Row gap="md" style={styles.content}>
        <Icon
          size={iconSizes.lg}
          color={tones[isChecked ? 'primary' : 'neutral'].text}
        />
        <Column fill>
          <AppText>{label}</AppText>
          {detail ? (
            <AppText
              variant="detail"
              tone={fieldState.error ? 'danger' : 'neutral'}
            >
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.md },
  content: { minHeight: sizes.control },
});
