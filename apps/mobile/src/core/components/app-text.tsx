import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type TextVariant, type Tone, typography } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  /** `neutral` is secondary text. */
  readonly tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const color = tone ? tones[tone].text : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color, flexShrink: 1 }, style]}
    />
  );
}
