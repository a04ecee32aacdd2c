import { memoize } from 'es-toolkit/function';
import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type AppTheme, lightTheme } from './theme';

export const AppThemeContext = createContext(lightTheme);

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

/** Returns a hook that yields the styles of the current theme, built once for each theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: AppTheme) => Styles): () => Styles {
  const getStyles = memoize(buildStyles);
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
