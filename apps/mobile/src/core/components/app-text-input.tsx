import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { sizes, typography } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** Themed editable text without a frame. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, tones, isDark } = useAppTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={tones.neutral.text}
      cursorColor={tones.primary.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
