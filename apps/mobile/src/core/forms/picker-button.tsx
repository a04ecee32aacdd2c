import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../components';
import { formatMessage } from '../i18n/format-message';
import { iconSizes, radii } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { FieldBox, FieldFrame, type FieldTexts } from './field-frame';

interface PickerButtonProps extends FieldTexts {
  readonly valueText: string | undefined;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueText,
  icon: Icon,
  onPress,
  ...texts
}: PickerButtonProps): ReactNode {
  const { tones } = useAppTheme();
  const value = valueText ?? formatMessage('common.choose');

  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame {...texts}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={formatMessage('common.labelledValue', {
          label: texts.label,
          value,
        })}
        onPress={handlePress}
        style={styles.button}
      >
        <FieldBox hasError={Boolean(texts.errorMessage)}>
          <AppText
            tone={valueText ? undefined : 'neutral'}
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </AppText>
          <Icon size={iconSizes.md} color={tones.neutral.text} />
        </FieldBox>
      </TouchableRipple>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.lg },
  value: { flex: 1 },
});
