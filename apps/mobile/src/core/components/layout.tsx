import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../theme/theme';

interface LayoutProps extends ViewProps {
  readonly gap?: SpacingName;
  /** Takes the remaining space of the parent. */
  readonly fill?: boolean;
}

export function Column({
  gap,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { readonly wrap?: boolean }): ReactNode {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
