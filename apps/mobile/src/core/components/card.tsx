import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
