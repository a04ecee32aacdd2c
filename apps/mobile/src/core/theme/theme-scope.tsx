import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { createPaperTheme } from './paper-theme';
import type { AppTheme } from './theme';
import { AppThemeContext } from './use-app-theme';

/** Applies `theme` to our components and to Paper's. */
export function ThemeScope({
  theme,
  children,
}: PropsWithChildren<{ readonly theme: AppTheme }>): ReactNode {
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <AppThemeContext value={theme}>
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </AppThemeContext>
  );
}
