import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/core/components';
import type { Tone } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

/** An alert does not scroll away, so it must leave room for the screen below it. */
export const MAX_ALERT_FONT_SCALE = 1.4;

/** Text on the solid colour of `tone`. */
export function AlertText({
  tone,
  style,
  ...textProps
}: ComponentProps<typeof AppText> & { readonly tone: Tone }): ReactNode {
  const color = useAppTheme().tones[tone].onSolid;
  return (
    <AppText
      {...textProps}
      maxFontSizeMultiplier={MAX_ALERT_FONT_SCALE}
      style={[{ color }, style]}
    />
  );
}
