import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { type AppTheme, fontFamilies } from './theme';

/** Maps our tokens to Paper's, so that no control shows Material's default purple. */
export function createPaperTheme({
  isDark,
  colors,
  tones,
}: AppTheme): MD3Theme {
  return {
    // Paper's Babel plugin cannot map `MD3DarkTheme`, which would bundle every component.
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.primary.text,
      onPrimary: colors.background,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.text,
      secondary: tones.neutral.text,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      error: tones.danger.solid,
      onError: tones.danger.onSolid,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: tones.neutral.text,
      surfaceDisabled: colors.surface,
      onSurfaceDisabled: tones.neutral.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: tones.primary.tint,
      outline: tones.neutral.text,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.background,
        level2: colors.background,
        level3: colors.background,
        level4: colors.background,
        level5: colors.background,
      },
    },
  };
}
