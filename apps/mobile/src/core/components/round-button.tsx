import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { iconSizes, opacities, radii, sizes, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

interface RoundButtonProps {
  readonly icon: LucideIcon;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly isTransparent?: boolean;
  readonly isDisabled?: boolean;
}

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  tone,
  isTransparent,
  isDisabled,
}: RoundButtonProps): ReactNode {
  const { colors, tones } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isTransparent && { backgroundColor: colors.surface },
        tone && { backgroundColor: tones[tone].tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={iconSizes.md} color={tone ? tones[tone].text : colors.text} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
